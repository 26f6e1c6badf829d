import { i18n } from '@lingui/core';
import { SimpleGrid, Text } from '@mantine/core';
import { addDays } from '@workforce/core/dates';
import type { Selfie, SelfieList, Verdict, VerdictReply } from '@workforce/core/selfies';
import { type ReactNode, useState } from 'react';
import { RefusedCall, send, withQuery } from '../../api/client';
import { useConfig, useRead, useToday } from '../../api/reads';
import { optionsFrom } from '../../form/field';
import { FormPanel } from '../../form/form';
import { choice, note } from '../../form/inputs';
import { PersonControl } from '../../form/people-inputs';
import { formatMoment, formatNumber } from '../../locales/format';
import { DataTable } from '../../ui/data-table';
import { Facts } from '../../ui/facts';
import { RangeFilter, useRange } from '../../ui/filters';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Page } from '../../ui/page';
import { Photo } from '../../ui/photo';
import { Tag } from '../../ui/tag';
import { warningTags } from '../labels';

const verdictLabels = (): Record<Verdict, string> => ({
  accepted: i18n._('Accepted'),
  disputed: i18n._('Disputed'),
});

function reviewTag({ review }: Selfie): ReactNode {
  if (!review) return <Tag tone="pending">{i18n._('Pending')}</Tag>;
  return <Tag tone={review.verdict === 'accepted' ? 'good' : 'bad'}>{verdictLabels()[review.verdict]}</Tag>;
}

function ReviewPanel({ selfie, onClose }: { selfie: Selfie; onClose: () => void }): ReactNode {
  const { punchId, person, fileId, reference, review } = selfie;
  const photos = [
    [i18n._('This selfie'), fileId],
    [i18n._('Last accepted'), reference?.fileId],
  ] as const;

  async function save({ verdict, reason }: { verdict: Verdict; reason: string }, id: string): Promise<void> {
    const body = {
      id,
      punchIds: [punchId],
      verdict,
      reason: verdict === 'disputed' ? reason : null,
      revise: review !== null,
    };
    const [skipped] = (await send<VerdictReply>('POST', '/selfies/verdicts', body)).skipped;
    if (skipped)
      throw new RefusedCall({ code: skipped.code, message: 'Nobody reviews their own selfie.' }, 409);
  }

  return (
    <FormPanel
      title={person.name}
      onClose={onClose}
      initial={{ verdict: review?.verdict ?? 'accepted', reason: review?.reason ?? '' }}
      fields={[
        { name: 'verdict', label: i18n._('Verdict'), input: choice(optionsFrom(verdictLabels())) },
        {
          name: 'reason',
          label: i18n._('Reason'),
          input: note,
          shownIf: ({ verdict }) => verdict === 'disputed',
        },
      ]}
      submit={save}
    >
      <SimpleGrid cols={2}>
        {photos.map(([label, id]) => (
          <div key={label}>
            <Text size="sm" fw={600}>
              {label}
            </Text>
            {id ? <Photo id={id} label={label} /> : <Text c="dimmed">{i18n._('No selfie')}</Text>}
          </div>
        ))}
      </SimpleGrid>
      <Facts facts={[[i18n._('Reviewed by'), review?.reviewer.name]]} />
    </FormPanel>
  );
}

export function SelfiesPage(): ReactNode {
  const { org, sites } = useConfig();
  const today = useToday();
  const { range, filter } = useRange({ from: addDays(today, -6), to: today });
  const [userId, setUserId] = useState<string | null>(null);
  const [status, setStatus] = useState('');
  const [open, setOpen] = useState<Selfie | null>(null);
  const read = useRead<SelfieList>(withQuery('/admin/selfies', { ...range, userId, status }));
  const statuses = choice(optionsFrom({ '': i18n._('All'), pending: i18n._('Pending'), ...verdictLabels() }));
  return (
    <Page
      title={i18n._('Selfies')}
      about={i18n._('Supervisors review these in the app, and you can too. Flagged ones come first.')}
    >
      <RangeFilter {...filter}>
        <PersonControl label={i18n._('Person')} value={userId} onChange={setUserId} />
        {statuses.control({ label: i18n._('Status'), value: status, onChange: setStatus })}
      </RangeFilter>
      <Loaded read={read}>
        {({ selfies, total }) => (
          <>
            {total > selfies.length && (
              <Notice tone="pending">
                {i18n._('Showing {count} of {total}. Narrow the filters to see the rest.', {
                  count: formatNumber(selfies.length),
                  total: formatNumber(total),
                })}
              </Notice>
            )}
            <DataTable
              rows={selfies}
              empty={i18n._('No selfies on these dates.')}
              onOpen={setOpen}
              columns={[
                [i18n._('Person'), ({ person }) => person.name],
                [
                  i18n._('Photo'),
                  ({ fileId, person }) =>
                    fileId && <Photo id={fileId} label={person.name} size="thumbnail" />,
                ],
                [i18n._('Time'), ({ at }) => formatMoment(at, org.timezone)],
                [i18n._('Site'), ({ siteId }) => sites.find(({ id }) => id === siteId)?.name],
                [i18n._('Status'), reviewTag],
                [i18n._('Flags'), ({ flags }) => warningTags(flags)],
              ]}
            />
          </>
        )}
      </Loaded>
      {open && <ReviewPanel selfie={open} onClose={() => setOpen(null)} />}
    </Page>
  );
}
