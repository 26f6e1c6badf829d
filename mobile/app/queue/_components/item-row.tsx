import { i18n } from '@lingui/core';
import type { ReactElement } from 'react';
import { queuedLook } from '@/components/attendance/looks';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Slot } from '@/components/ui/slot';
import { useAccount, useConfig } from '@/hooks/auth/use-account';
import { useFeatures, useProblemText } from '@/hooks/use-features';
import type { OutboxItem } from '@/offline/outbox';
import { joinFacts } from '@/utils/format';

function useDescribeItem(): (item: OutboxItem) => { icon: IconName; title: string; detail?: string } {
  const config = useConfig();
  const writes = useFeatures().flatMap((feature) => feature.writes ?? []);
  return (item) => {
    const write = writes.find(({ op }) => op === item.op);
    return write
      ? { icon: write.icon, ...write.describe(item, config) }
      : { icon: 'document-outline', title: item.op };
  };
}

export function ItemRow({ item }: { item: OutboxItem }): ReactElement {
  return <Row {...useDescribeItem()(item)} pill={queuedLook()} />;
}

export function RejectedItem({ item }: { item: OutboxItem & { state: 'rejected' } }): ReactElement {
  const { outbox } = useAccount();
  const { title, detail } = useDescribeItem()(item);
  const reason = useProblemText()(item.answer);
  return (
    <Notice tone="bad" title={i18n._('Rejected: {reason}', { reason })} detail={joinFacts(title, detail)}>
      <Slot name="rejectedItem" given={{ item }} />
      <Button
        compact
        variant="light"
        label={i18n._('Dismiss')}
        onPress={() => void outbox.dismiss(item.id)}
      />
    </Notice>
  );
}
