import { i18n } from '@lingui/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { AuditAction, AuditEntry, AuditPage } from '@workforce/core/audit';
import { monthOf } from '@workforce/core/dates';
import type { Punch } from '@workforce/core/punch';
import { type ReactNode, useState } from 'react';
import { send, withQuery } from '../../api/client';
import { useConfig, useToday } from '../../api/reads';
import { PersonControl } from '../../form/people-inputs';
import { formatMoment } from '../../locales/format';
import { DataTable, ONE_PAGE } from '../../ui/data-table';
import { Download } from '../../ui/download';
import { RangeFilter, useRange } from '../../ui/filters';
import { Loaded } from '../../ui/loaded';
import { Page } from '../../ui/page';
import { ShowOlder } from '../../ui/show-older';
import { Tag } from '../../ui/tag';
import { punchLabels } from '../labels';

function actionTag({ action }: AuditEntry): ReactNode {
  const labels: Record<AuditAction, string> = {
    create: i18n._('Added'),
    edit: i18n._('Changed'),
    delete: i18n._('Voided'),
  };
  return <Tag tone={action === 'delete' ? 'bad' : 'pending'}>{labels[action]}</Tag>;
}

export function AuditTrailPage(): ReactNode {
  const { timezone } = useConfig().org;
  const today = useToday();
  const { range, filter } = useRange({ from: monthOf(today, -1).from, to: today });
  const [userId, setUserId] = useState<string | null>(null);
  const query = { ...range, userId };
  const read = useInfiniteQuery({
    queryKey: ['/audit', query],
    queryFn: ({ pageParam }) => send<AuditPage>('GET', withQuery('/audit', { ...query, before: pageParam })),
    initialPageParam: null as number | null,
    getNextPageParam: ({ next }) => next,
  });
  const punchText = (punch: Punch | null): string =>
    punch ? `${punchLabels()[punch.kind]} ${formatMoment(punch.at, timezone)}` : '';

  return (
    <Page
      title={i18n._('Audit trail')}
      about={i18n._(
        'Every punch that someone entered, changed or voided for another person. Entries cannot be deleted.',
      )}
      actions={
        <Download url={withQuery('/admin/audit.csv', query)} name="audit-trail.csv">
          {i18n._('Download CSV')}
        </Download>
      }
    >
      <RangeFilter {...filter}>
        <PersonControl label={i18n._('Person')} value={userId} onChange={setUserId} />
      </RangeFilter>
      <Loaded read={read}>
        {({ pages }) => (
          <DataTable
            rows={pages.flatMap(({ entries }) => entries)}
            pageSize={ONE_PAGE}
            empty={i18n._('No entries on these dates.')}
            columns={[
              [i18n._('Person'), (entry) => entry.userName],
              [i18n._('Action'), actionTag],
              [i18n._('Before'), (entry) => punchText(entry.before)],
              [i18n._('After'), (entry) => (entry.action === 'delete' ? '' : punchText(entry.after))],
              [i18n._('Reason'), (entry) => entry.reason],
              [i18n._('Entered by'), (entry) => entry.actorName],
              [i18n._('Stored'), (entry) => formatMoment(entry.at, timezone)],
            ]}
          />
        )}
      </Loaded>
      <ShowOlder read={read} />
    </Page>
  );
}
