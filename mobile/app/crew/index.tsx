import { i18n } from '@lingui/core';
import { useFocusEffect } from '@react-navigation/native';
import { monthOf } from '@workforce/core/dates';
import { type ReactElement, useCallback, useState } from 'react';
import { ManualPunchSheet, type PunchStart } from '@/app/audit/_components/manual-punch-sheet';
import { Input } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Segmented, UnderlineFilter } from '@/components/ui/choices';
import { Figures } from '@/components/ui/figures';
import { Card } from '@/components/ui/layout';
import { ListScreen } from '@/components/ui/list-screen';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { tones } from '@/constants/theme';
import { attendancePath } from '@/hooks/api/attendance';
import { useReads } from '@/hooks/api/reads';
import { useToday } from '@/hooks/auth/use-account';
import { formatNumber } from '@/utils/format';
import { matchingName } from '@workforce/core/name-search';
import { CrewMap } from './_components/crew-map';
import { MemberRow } from './_components/member-row';
import { PunchBar } from './_components/punch-bar';
import { ResultSheet, SurpriseNotices } from './_components/results';
import { SelectAll } from './_components/select-box';
import { type CrewFilter, filterLabel, FILTERS, passes, STATUSES, statusLook } from './looks';
import { type Member, useCrew } from './use-crew';

/** Up to this size, everyone's month is read ahead, so that their days open offline. */
const READ_AHEAD_CREW = 25;
const NOBODY: ReadonlySet<string> = new Set();

function Counts({ members }: { members: Member[] }): ReactElement {
  const figures = STATUSES.map((status) => {
    const { label, tone } = statusLook(status);
    return {
      label,
      colour: tones[tone].text,
      value: formatNumber(members.filter((each) => each.status === status).length),
    };
  });
  return (
    <Card>
      <Figures figures={figures} />
    </Card>
  );
}

export function CrewScreen(): ReactElement {
  const { members, read } = useCrew();
  const today = useToday();
  const [view, setView] = useState<'list' | 'map'>('list');
  const [filter, setFilter] = useState<CrewFilter>('all');
  const [search, setSearch] = useState('');
  const [selected, setSelected] = useState(NOBODY);
  const [manual, setManual] = useState<PunchStart | null>(null);
  const [resultId, setResultId] = useState<string | null>(null);
  useReads(
    members.length <= READ_AHEAD_CREW ? members.map(({ id }) => attendancePath(monthOf(today), id)) : [],
  );
  // The screen stays mounted, and a selection left from this morning must not be punched tonight.
  useFocusEffect(useCallback(() => () => setSelected(NOBODY), []));

  const toggle = useCallback((id: string) => {
    setSelected(
      (before) => new Set(before.has(id) ? [...before].filter((each) => each !== id) : [...before, id]),
    );
  }, []);
  const found = matchingName(members, search);
  const listed = found.filter((member) => passes(member, filter));
  const chosen = members.filter(({ id }) => selected.has(id));

  function selectListed(checked: boolean): void {
    const ids = new Set(listed.map(({ id }) => id));
    setSelected(new Set([...[...selected].filter((id) => !ids.has(id)), ...(checked ? ids : [])]));
  }

  function showResult(itemId: string): void {
    setSelected(NOBODY);
    setResultId(itemId);
  }

  function openManual(): void {
    const [only] = chosen.length === 1 ? chosen : [];
    setManual(
      only ? { person: { id: only.id, name: only.name }, kind: only.clock === 'out' ? 'in' : 'out' } : {},
    );
  }

  const views = [
    { value: 'list', label: i18n._('List') },
    { value: 'map', label: i18n._('Map') },
  ] as const;
  const screen: ScreenProps = {
    back: true,
    title: i18n._('Crew'),
    read,
    action: (
      <Button
        compact
        variant="onDark"
        icon="create-outline"
        label={i18n._('Manual punch')}
        onPress={openManual}
      />
    ),
    top: <Segmented options={views} value={view} onChange={setView} />,
  };
  const overview = members.length > 0 && (
    <>
      <Counts members={members} />
      <Input
        label={i18n._('Search by name')}
        placeholder={i18n._('Search by name')}
        value={search}
        onChangeText={setSearch}
      />
    </>
  );
  const filters = FILTERS.map((value) => ({
    value,
    label: `${filterLabel(value)} (${formatNumber(found.filter((member) => passes(member, value)).length)})`,
  }));
  const empty =
    members.length > 0
      ? { title: i18n._('Nobody matches.') }
      : {
          title: i18n._('Nobody reports to you yet'),
          detail: i18n._('Your administrator sets who is in your crew.'),
        };

  return (
    <>
      {view === 'map' ? (
        <Screen {...screen}>
          {overview}
          {read.state === 'ready' && <CrewMap members={found} />}
        </Screen>
      ) : (
        <ListScreen
          {...screen}
          items={listed}
          keyOf={({ id }) => id}
          renderItem={(member) => (
            <MemberRow member={member} today={today} selected={selected.has(member.id)} onToggle={toggle} />
          )}
          empty={{ icon: 'people-outline', ...empty }}
          footer={
            chosen.length > 0 && (
              <PunchBar chosen={chosen} onClear={() => setSelected(NOBODY)} onPunched={showResult} />
            )
          }
        >
          <SurpriseNotices />
          {overview}
          {members.length > 0 && <UnderlineFilter options={filters} value={filter} onChange={setFilter} />}
          {listed.length > 1 && (
            <SelectAll
              count={listed.length}
              checked={listed.every(({ id }) => selected.has(id))}
              onChange={selectListed}
            />
          )}
        </ListScreen>
      )}
      {manual && <ManualPunchSheet start={manual} onClose={() => setManual(null)} />}
      {resultId && <ResultSheet itemId={resultId} onClose={() => setResultId(null)} />}
    </>
  );
}
