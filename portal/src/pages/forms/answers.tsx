import { i18n } from '@lingui/core';
import { Button, Group } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { inChunks } from '@workforce/core/collections';
import type { FormsReply, FormTemplate } from '@workforce/core/forms';
import { LIMITS } from '@workforce/core/limits';
import { type ReactNode, useState } from 'react';
import { send, withQuery } from '../../api/client';
import { useConfig, useList, useNameOf } from '../../api/reads';
import { DeleteButton } from '../../form/delete-button';
import { optionsFrom } from '../../form/field';
import { FormPanel } from '../../form/form';
import { choice } from '../../form/inputs';
import { people, PersonControl } from '../../form/people-inputs';
import { formatMoment } from '../../locales/format';
import { DataTable, ONE_PAGE } from '../../ui/data-table';
import { Facts } from '../../ui/facts';
import { Loaded } from '../../ui/loaded';
import { Page } from '../../ui/page';
import { Panel } from '../../ui/panel';
import { ShowOlder } from '../../ui/show-older';
import { Tag } from '../../ui/tag';
import { AnswersView, type AssignedForm, titleOf, withTemplates } from './answers-view';

const ASSIGNMENTS = '/admin/form-assignments';

/** The server skips someone who already has the form to do, so an interrupted save can be repeated. */
async function assign({ templateId, userIds }: { templateId: string; userIds: string[] }): Promise<void> {
  for (const some of inChunks(userIds, LIMITS.peoplePerCall))
    await send('POST', ASSIGNMENTS, { templateId, userIds: some });
}

function statusTag({ status, approval }: AssignedForm): ReactNode {
  if (status !== 'submitted') return <Tag>{i18n._('To do')}</Tag>;
  if (approval === 'rejected') return <Tag tone="bad">{i18n._('Rejected')}</Tag>;
  if (approval === 'pending') return <Tag tone="pending">{i18n._('Awaiting approval')}</Tag>;
  return <Tag tone="good">{approval === 'approved' ? i18n._('Approved') : i18n._('Answered')}</Tag>;
}

export function AnswersPage(): ReactNode {
  const { timezone } = useConfig().org;
  const nameOf = useNameOf();
  const templates =
    useList<FormTemplate>('form-templates').data?.map((each) => ({ value: each.id, label: titleOf(each) })) ??
    [];
  const [query, setQuery] = useState({ templateId: '', status: '', userId: null as string | null });
  const [open, setOpen] = useState<AssignedForm | null>(null);
  const [assigning, setAssigning] = useState(false);
  const read = useInfiniteQuery({
    queryKey: [ASSIGNMENTS, query],
    queryFn: ({ pageParam }) =>
      send<FormsReply & { nextOffset: number | null }>(
        'GET',
        withQuery(ASSIGNMENTS, { ...query, offset: pageParam }),
      ),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
  });
  const all = { value: '', label: i18n._('All') };
  const statuses = optionsFrom({ todo: i18n._('To do'), submitted: i18n._('Answered') });
  const assignButton = (
    <Button disabled={templates.length === 0} onClick={() => setAssigning(true)}>
      {i18n._('Assign a form')}
    </Button>
  );

  return (
    <Page
      title={i18n._('Form answers')}
      about={i18n._('Who has been given which form, and what they answered.')}
      actions={assignButton}
    >
      <Group gap="xs">
        {choice([all, ...templates]).control({
          label: i18n._('Form'),
          value: query.templateId,
          onChange: (templateId) => setQuery({ ...query, templateId }),
        })}
        {choice([all, ...statuses]).control({
          label: i18n._('Status'),
          value: query.status,
          onChange: (status) => setQuery({ ...query, status }),
        })}
        <PersonControl
          label={i18n._('Person')}
          value={query.userId}
          onChange={(userId) => setQuery({ ...query, userId })}
        />
      </Group>
      <Loaded read={read}>
        {({ pages }) => (
          <DataTable
            rows={pages.flatMap(withTemplates)}
            pageSize={ONE_PAGE}
            empty={i18n._('No forms here. Add one under Form templates, then assign it.')}
            onOpen={setOpen}
            columns={[
              [i18n._('Person'), (form) => nameOf(form.userId)],
              [i18n._('Form'), (form) => titleOf(form.template)],
              [i18n._('Status'), statusTag],
              [i18n._('Time'), (form) => formatMoment(form.updatedAt, timezone)],
            ]}
          />
        )}
      </Loaded>
      <ShowOlder read={read} />
      {open && (
        <Panel title={titleOf(open.template)} onClose={() => setOpen(null)}>
          <Facts
            facts={[
              [i18n._('Person'), nameOf(open.userId)],
              [i18n._('Status'), statusTag(open)],
            ]}
          />
          {open.status === 'submitted' ? (
            <AnswersView form={open} />
          ) : (
            <DeleteButton
              url={`${ASSIGNMENTS}/${open.id}`}
              name={titleOf(open.template)}
              onDeleted={() => setOpen(null)}
            />
          )}
        </Panel>
      )}
      {assigning && (
        <FormPanel<{ templateId: string; userIds: string[] }>
          title={i18n._('Assign a form')}
          onClose={() => setAssigning(false)}
          initial={{ templateId: query.templateId || (templates[0]?.value ?? ''), userIds: [] }}
          fields={[
            { name: 'templateId', label: i18n._('Form'), input: choice(templates) },
            { name: 'userIds', label: i18n._('People'), input: people },
          ]}
          action={i18n._('Assign')}
          submit={assign}
        />
      )}
    </Page>
  );
}
