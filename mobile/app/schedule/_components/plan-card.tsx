import type { AttendanceDay } from '@workforce/core/attendance';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dayLook, queuedLook } from '@/components/attendance/looks';
import { Inline, Stack } from '@/components/ui/layout';
import { Pill, type PillProps } from '@/components/ui/pill';
import { Caption, Text } from '@/components/ui/text';
import { radii, space } from '@/constants/theme';
import { formatDuration } from '@/utils/format';
import type { PlanLook } from '../plan-look';
import { type DayMark, markLabel, surfaceOf } from './calendar';

/** How the day went, once there is something to say. */
function outcomeOf(day: AttendanceDay): PillProps | null {
  if (day.status === 'present' && !day.open) return { ...dayLook(day), label: formatDuration(day.workedMin) };
  return day.firstIn || day.status === 'absent' || day.status === 'incomplete' ? dayLook(day) : null;
}

export function pillsOf(day: AttendanceDay, mark: DayMark | undefined): PillProps[] {
  const pills = [
    mark === 'queued' && queuedLook(),
    mark === 'changed' && { label: markLabel(mark), tone: 'pending' as const },
    outcomeOf(day),
  ];
  return pills.flatMap((pill) => pill || []);
}

export function PlanCard({ look, pills }: { look: PlanLook; pills: readonly PillProps[] }): ReactElement {
  return (
    <Inline wrap spread gap="xs" style={[styles.card, surfaceOf(look)]}>
      <Stack gap="none" style={styles.shrinking}>
        <Text weight="semibold" colour={look.text}>
          {look.label}
        </Text>
        {!!look.detail && <Caption colour={look.text}>{look.detail}</Caption>}
      </Stack>
      {pills.length > 0 && (
        <Inline gap="xs" wrap style={styles.shrinking}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Inline>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 52,
    alignContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderRadius: radii.field,
  },
  shrinking: { flexShrink: 1 },
});
