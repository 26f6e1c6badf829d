import { i18n } from '@lingui/core';
import type { PendingApprovals, PendingStep, RequestKind } from '@workforce/core/requests';
import { type ReactElement, useState } from 'react';
import { type Option, UnderlineFilter } from '@/components/ui/choices';
import { Card } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/list-screen';
import { useRead } from '@/hooks/api/reads';
import { isItemOf, useUnreflected } from '@/hooks/api/writes';
import { DecisionSheet } from './_components/decision-sheet';
import { RequestRow } from './_components/request-row';
import { decisionWrite } from './writes';

export const APPROVALS_PATH = '/approvals';

type Filter = RequestKind | 'all';

const filters = (): Option<Filter>[] => [
  { value: 'all', label: i18n._('All') },
  { value: 'leave', label: i18n._('Leave') },
  { value: 'correction', label: i18n._('Corrections') },
  { value: 'form', label: i18n._('Forms') },
  { value: 'other', label: i18n._('Other') },
];

export function ApprovalsScreen(): ReactElement {
  const read = useRead<PendingApprovals>(APPROVALS_PATH);
  const decided = new Set(
    useUnreflected(read).flatMap((item) => (isItemOf(decisionWrite, item) ? item.local.id : [])),
  );
  const [filter, setFilter] = useState<Filter>('all');
  const [opened, setOpened] = useState<PendingStep | null>(null);
  const steps = (read.data?.pending ?? []).filter(
    ({ id, requestKind }) => !decided.has(id) && (filter === 'all' || filter === requestKind),
  );
  return (
    <>
      <ListScreen
        back
        title={i18n._('Approvals')}
        read={read}
        items={steps}
        keyOf={({ id }) => id}
        renderItem={(step) => (
          <Card>
            <RequestRow request={step.request} onPress={() => setOpened(step)} />
          </Card>
        )}
        empty={{
          icon: 'checkmark-done-outline',
          title: i18n._('Nothing to approve'),
          detail: i18n._('A request appears here when it reaches your level.'),
        }}
      >
        <UnderlineFilter options={filters()} value={filter} onChange={setFilter} />
      </ListScreen>
      {opened && <DecisionSheet step={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
