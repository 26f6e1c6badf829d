import { i18n } from '@lingui/core';
import type { Instant } from '@workforce/core/dates';
import {
  type AnyRequest,
  type Decision,
  lacksComment,
  type PendingApprovals,
  type PendingStep,
} from '@workforce/core/requests';
import { type ReactNode, useState } from 'react';
import { send } from '../api/client';
import { useConfig, useRead } from '../api/reads';
import { optionsFrom } from '../form/field';
import { FormPanel } from '../form/form';
import { choice, note } from '../form/inputs';
import { formatDate, formatMoment, formatNumber, localName } from '../locales/format';
import { DataTable } from '../ui/data-table';
import { type Fact, Facts } from '../ui/facts';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { SubmittedAnswers } from './forms/answers-view';
import { requestLabels } from './labels';

function subjectOf(request: AnyRequest): string {
  if (request.kind === 'leave') return localName(request);
  return request.kind === 'correction' ? formatDate(request.date) : request.title;
}

function factsOf(request: AnyRequest, zone: string): Fact[] {
  const moment = (at: Instant | null): string | null => at && formatMoment(at, zone);
  switch (request.kind) {
    case 'leave':
      return [
        [i18n._('First day'), formatDate(request.start)],
        [i18n._('Last day'), formatDate(request.end)],
        [i18n._('Leave days'), formatNumber(request.days)],
        [i18n._('Reason'), request.reason],
      ];
    case 'correction':
      return [
        [i18n._('Recorded clock-in'), moment(request.recordedIn)],
        [i18n._('Proposed clock-in'), moment(request.proposedIn)],
        [i18n._('Recorded clock-out'), moment(request.recordedOut)],
        [i18n._('Proposed clock-out'), moment(request.proposedOut)],
        [i18n._('Reason'), request.reason],
      ];
    case 'other':
      return [[i18n._('Notes'), request.note]];
    case 'form':
      return [];
  }
}

function DecisionPanel({ step, onClose }: { step: PendingStep; onClose: () => void }): ReactNode {
  const { timezone } = useConfig().org;
  const { request } = step;
  return (
    <FormPanel<{ decision: Decision; comment: string }>
      title={request.userName}
      onClose={onClose}
      initial={{ decision: 'approved', comment: '' }}
      fields={[
        {
          name: 'decision',
          label: i18n._('Decision'),
          input: choice(optionsFrom({ approved: i18n._('Approve'), rejected: i18n._('Reject') })),
          problem: (values) =>
            lacksComment(values) ? i18n._('Say in the comment why you reject this.') : null,
        },
        { name: 'comment', label: i18n._('Comment'), optional: true, input: note },
      ]}
      action={i18n._('Send decision')}
      submit={(values, id) => send('POST', `/admin/approvals/${step.id}/decision`, { id, ...values })}
    >
      <Facts facts={[[requestLabels()[request.kind], subjectOf(request)], ...factsOf(request, timezone)]} />
      {request.kind === 'form' && <SubmittedAnswers assignmentId={request.id} />}
    </FormPanel>
  );
}

export function RequestsPage(): ReactNode {
  const { timezone } = useConfig().org;
  const read = useRead<PendingApprovals>('/admin/approvals');
  const [open, setOpen] = useState<PendingStep | null>(null);
  return (
    <Page
      title={i18n._('Requests')}
      about={i18n._(
        'These have no chain, or nobody in their chain can decide them, so they wait for an admin.',
      )}
    >
      <Loaded read={read}>
        {({ pending }) => (
          <DataTable
            rows={pending}
            empty={i18n._('Nothing waits for you.')}
            searchText={({ request }) => request.userName}
            onOpen={setOpen}
            columns={[
              [i18n._('Person'), ({ request }) => request.userName],
              [i18n._('Request'), ({ request }) => requestLabels()[request.kind]],
              [i18n._('Subject'), ({ request }) => subjectOf(request)],
              [i18n._('Time'), ({ request }) => formatMoment(request.createdAt, timezone)],
            ]}
          />
        )}
      </Loaded>
      {open && <DecisionPanel step={open} onClose={() => setOpen(null)} />}
    </Page>
  );
}
