import { i18n } from '@lingui/core';
import type { IsoDate } from '@workforce/core/dates';
import { dateInZone } from '@workforce/core/zone';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { flagTag, planText, queuedLook } from '@/components/attendance/looks';
import { Button } from '@/components/ui/button';
import { Card, Inline, Stack } from '@/components/ui/layout';
import type { PillProps } from '@/components/ui/pill';
import { Row } from '@/components/ui/row';
import { colours } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import { useNavigator } from '@/hooks/use-routes';
import { formatDate, formatTimeOn, isolate, joinFacts } from '@/utils/format';
import { filterLabel, statusLook } from '../looks';
import type { Member } from '../use-crew';
import { SelectBox } from './select-box';

interface Props {
  member: Member;
  today: IsoDate;
  selected: boolean;
  onToggle: (id: string) => void;
}

function tagsOf({ isQueued, isDue, flags }: Member): PillProps[] {
  const due: PillProps = { label: filterLabel('due'), tone: 'bad', icon: 'alarm-outline' };
  return [...(isQueued ? [queuedLook()] : []), ...(isDue ? [due] : []), ...flags.map(flagTag)];
}

export const MemberRow = memo(function MemberRow({ member, today, selected, onToggle }: Props): ReactElement {
  const { timezone } = useConfig().org;
  const navigator = useNavigator();
  const { id, name, since, lastLocationAt, clock } = member;
  const person = { id, name };
  const times = [
    since && clock !== 'forgotten' && i18n._('Since {time}', { time: formatTimeOn(today, since, timezone) }),
    lastLocationAt && i18n._('Located {time}', { time: formatTimeOn(today, lastLocationAt, timezone) }),
  ];
  // With their dates, the two are too long for one line.
  const lines = since && dateInZone(Date.parse(since), timezone) !== today ? times : [joinFacts(...times)];
  return (
    <Card gap="sm" style={selected && styles.selected}>
      <Inline gap="none">
        <SelectBox
          label={i18n._('Select {name}', { name: isolate(name) })}
          checked={selected}
          onPress={() => onToggle(id)}
        />
        <Stack grow>
          <Row
            title={name}
            detail={[planText(member.plan), ...lines].filter(Boolean).join('\n')}
            pill={statusLook(member.status)}
            tags={tagsOf(member)}
            onPress={() => navigator.navigate('personAttendance', { person })}
          />
        </Stack>
      </Inline>
      {member.openDates.map((date) => (
        <Button
          key={date}
          compact
          variant="danger"
          icon="alert-circle-outline"
          label={i18n._('No clock-out on {date}', { date: formatDate(date) })}
          onPress={() => navigator.navigate('day', { date, person })}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  selected: { borderColor: colours.hero },
});
