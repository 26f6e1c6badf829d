import { i18n } from '@lingui/core';
import { SECOND_MS } from '@workforce/core/dates';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/list-screen';
import { Notice } from '@/components/ui/notice';
import { useOutboxItems } from '@/hooks/api/writes';
import { useAccount } from '@/hooks/auth/use-account';
import { useNow } from '@/hooks/use-now';
import type { OutboxItem } from '@/offline/outbox';
import { usePhoneState } from '@/store';
import { formatDuration, formatNumber } from '@/utils/format';
import { problemText } from '@/utils/problem-text';
import { ItemRow, RejectedItem } from './_components/item-row';

function WhyWaiting({ head }: { head: OutboxItem }): ReactElement {
  const { nextTryAt, connected } = usePhoneState(({ sync }) => sync);
  const now = useNow(SECOND_MS);
  if (nextTryAt === null) return <Notice tone="pending" title={i18n._('Sending…')} />;
  const seconds = Math.max(1, Math.ceil((nextTryAt - now) / SECOND_MS));
  const wait =
    seconds < 60
      ? i18n._('{seconds}s', { seconds: formatNumber(seconds) })
      : formatDuration(Math.ceil(seconds / 60));
  return (
    <Notice
      tone="pending"
      icon="cloud-offline"
      title={connected ? problemText(head.lastError ?? 'phone_storage') : i18n._('The phone is offline.')}
      detail={
        connected
          ? i18n._('Everything here is safe on this phone. Next try in {wait}.', { wait })
          : i18n._(
              'Everything here is safe on this phone. Open the app when you have signal, and it is sent.',
            )
      }
    />
  );
}

export function QueueScreen(): ReactElement {
  const { drainer } = useAccount();
  const sending = usePhoneState(({ sync }) => sync.sending);
  const items = useOutboxItems();
  const queued = items.filter(({ state }) => state === 'queued');
  const [head] = queued;
  return (
    <ListScreen
      back
      title={i18n._('Sync')}
      items={[...items.filter(({ state }) => state === 'rejected'), ...queued]}
      keyOf={({ id }) => id}
      renderItem={(item) =>
        item.state === 'rejected' ? (
          <RejectedItem item={item} />
        ) : (
          <Card>
            <ItemRow item={item} />
          </Card>
        )
      }
      empty={{
        icon: 'cloud-done-outline',
        tone: 'good',
        title: i18n._('Everything is synced'),
        detail: i18n._('What you do with no signal waits here, and is sent by itself.'),
      }}
      footer={
        head && (
          <Button
            icon="sync"
            label={i18n._('Sync now')}
            busy={sending}
            onPress={() => void drainer.drain()}
          />
        )
      }
    >
      {head && <WhyWaiting head={head} />}
    </ListScreen>
  );
}
