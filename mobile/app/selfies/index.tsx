import { i18n } from '@lingui/core';
import { inChunks } from '@workforce/core/collections';
import { isFlagged, type Selfie } from '@workforce/core/selfies';
import { dateInZone } from '@workforce/core/zone';
import { type ReactElement, useState } from 'react';
import { QueueButton } from '@/app/queue/_components/queue-button';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/choices';
import { Inline } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/list-screen';
import { Notice } from '@/components/ui/notice';
import { SideBySide } from '@/components/ui/side-by-side';
import { Caption, Heading } from '@/components/ui/text';
import { useConfig } from '@/hooks/auth/use-account';
import { useLargeText } from '@/hooks/use-large-text';
import { useNavigator } from '@/hooks/use-routes';
import { formatNumber, joinFacts } from '@/utils/format';
import { CloserLook } from './_components/closer-look';
import { DisputeSheet } from './_components/dispute-sheet';
import { ReviewCard } from './_components/review-card';
import { GridRow } from './_components/review-grid';
import { useAccepting } from './use-accepting';
import { PENDING_PATH, useSelfies } from './use-selfies';

const idOf = ({ punchId }: Selfie): string => punchId;

export function SelfiesScreen(): ReactElement {
  const { org } = useConfig();
  const navigator = useNavigator();
  const columns = useLargeText() ? 1 : 2;
  const { selfies, read } = useSelfies(PENDING_PATH);
  const { accept, problem } = useAccepting();
  const [view, setView] = useState<'cards' | 'grid'>('cards');
  const [picked, setPicked] = useState<ReadonlySet<string>>(new Set());
  const [openId, setOpenId] = useState<string | null>(null);
  const [disputed, setDisputed] = useState<Selfie | null>(null);

  const waiting = selfies.filter(({ review }) => !review);
  const unflagged = waiting.filter((selfie) => !isFlagged(selfie));
  const chosen = waiting.filter(({ punchId }) => picked.has(punchId));
  const opened = waiting.find(({ punchId }) => punchId === openId);
  const notListed = (read.data?.total ?? 0) - selfies.length;
  const flagged = waiting.length - unflagged.length;
  const inGrid = view === 'grid' && waiting.length > 0;

  function toggle(punchId: string): void {
    const next = new Set(picked);
    if (!next.delete(punchId)) next.add(punchId);
    setPicked(next);
  }

  function openDay({ person, at }: Selfie): void {
    setOpenId(null);
    navigator.navigate('day', { person, date: dateInZone(Date.parse(at), org.timezone) });
  }

  function renderRow(row: readonly Selfie[]): ReactElement {
    const [selfie] = row;
    if (inGrid || !selfie)
      return <GridRow selfies={row} columns={columns} picked={picked} onToggle={toggle} />;
    return (
      <ReviewCard
        selfie={selfie}
        onOpen={() => setOpenId(selfie.punchId)}
        onAccept={() => accept(row)}
        onDispute={() => setDisputed(selfie)}
      />
    );
  }

  const gridActions = inGrid && (
    <SideBySide>
      <Button
        variant="secondary"
        label={chosen.length > 0 ? i18n._('Clear') : i18n._('Select unflagged')}
        disabled={chosen.length + unflagged.length === 0}
        onPress={() => setPicked(new Set(chosen.length > 0 ? [] : unflagged.map(idOf)))}
      />
      <Button
        icon="checkmark-done"
        label={i18n._('Accept ({count})', { count: formatNumber(chosen.length) })}
        disabled={chosen.length === 0}
        onPress={() => accept(chosen)}
      />
    </SideBySide>
  );

  return (
    <>
      <ListScreen
        back
        title={i18n._('Selfies')}
        action={<QueueButton />}
        read={read}
        top={
          <Segmented
            value={view}
            onChange={setView}
            options={[
              { value: 'cards', label: i18n._('One by one') },
              { value: 'grid', label: i18n._('Grid') },
            ]}
          />
        }
        items={inChunks(waiting, inGrid ? columns : 1)}
        keyOf={(row) => row.map(idOf).join()}
        renderItem={renderRow}
        empty={
          notListed > 0
            ? {
                icon: 'cloud-upload-outline',
                title: i18n._('More selfies come once these verdicts are sent'),
              }
            : { icon: 'checkmark-done', tone: 'good', title: i18n._('No selfies to review') }
        }
        footer={
          (problem || gridActions) && (
            <>
              {problem && <Notice tone="bad" title={problem} />}
              {gridActions}
            </>
          )
        }
      >
        {waiting.length > 0 && (
          <Inline spread wrap>
            <Heading>
              {joinFacts(
                i18n._('Waiting: {count}', { count: formatNumber(waiting.length + notListed) }),
                flagged > 0 && i18n._('Flagged: {count}', { count: formatNumber(flagged) }),
              )}
            </Heading>
            {inGrid && <Caption>{i18n._('New, then last accepted')}</Caption>}
          </Inline>
        )}
      </ListScreen>
      {opened && (
        <CloserLook selfie={opened} onClose={() => setOpenId(null)}>
          <Button
            variant="secondary"
            icon="calendar-outline"
            label={i18n._('Day detail')}
            onPress={() => openDay(opened)}
          />
        </CloserLook>
      )}
      {disputed && <DisputeSheet selfie={disputed} onClose={() => setDisputed(null)} />}
    </>
  );
}
