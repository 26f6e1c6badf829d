import { i18n } from '@lingui/core';
import type { WriteBody } from '@workforce/core/api';
import type { UnseenChanges } from '@workforce/core/audit';
import type { ReactElement } from 'react';
import { ActionButton, useAction } from '@/components/form/submit';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { newId } from '@/device/ids';
import { useCount, useRead } from '@/hooks/api/reads';
import { isItemOf, useEnqueue, useUnreflected, type Write } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import { useNavigator } from '@/hooks/use-routes';
import { formatDate, formatNumber, isolate, joinFacts } from '@/utils/format';
import { punchDate, summaryOf } from '../entry-text';

export const seenWrite: Write<WriteBody & { seq: number }> = {
  op: 'audit-seen',
  icon: 'eye-outline',
  path: () => '/audit/seen',
  describe: () => ({ title: i18n._('Changes to your hours marked as seen') }),
};

export function ChangesNotice(): ReactElement | null {
  const { org, user } = useConfig();
  const navigator = useNavigator();
  const enqueue = useEnqueue();
  const read = useRead<UnseenChanges>(useCount('hoursChanged') > 0 ? '/audit/unseen' : null);
  const unreflected = useUnreflected(read);
  const { count = 0, entries = [] } = read.data ?? {};
  const seq = entries[0]?.seq ?? 0;
  const acknowledge = useAction(() => enqueue(seenWrite, { payload: { id: newId(), seq }, local: null }));
  if (count === 0 || unreflected.some((item) => isItemOf(seenWrite, item) && item.payload.seq >= seq))
    return null;

  const lines = entries.map((entry) => {
    const date = punchDate(entry.after, org.timezone);
    return joinFacts(formatDate(date), summaryOf(entry, date, org.timezone).title, isolate(entry.actorName));
  });
  return (
    <Notice tone="pending" icon="create" title={i18n._('Your hours were changed')} detail={lines.join('\n')}>
      <Button
        compact
        variant="light"
        label={
          count > entries.length
            ? i18n._('See all changes ({count})', { count: formatNumber(count) })
            : i18n._('See why')
        }
        onPress={() => navigator.navigate('audit', { filter: { userId: user.id } })}
      />
      <ActionButton compact variant="light" label={i18n._('Mark as seen')} action={acknowledge} />
    </Notice>
  );
}
