import type { AttendanceDay } from '@workforce/core/attendance';
import { HOUR_MS } from '@workforce/core/dates';
import { shiftWindow } from '@workforce/core/plan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, tones } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import { useNow } from '@/hooks/use-now';

const MARGIN_MS = HOUR_MS / 2;

/** The shift as a pale band, with lateness in amber, work in blue, and work after the shift in navy. */
export function TimeBar({ day }: { day: AttendanceDay }): ReactElement | null {
  const { org } = useConfig();
  const now = useNow();
  const shift = day.plan.shift && shiftWindow(day.date, day.plan.shift, org.timezone);
  const bands = shift ? [{ ...shift, colour: tones.pending.border as string }] : [];
  if (shift && day.firstIn && day.lateMin > 0) {
    bands.push({ start: shift.start, end: Date.parse(day.firstIn), colour: tones.warning.border });
  }
  for (const span of day.spans) {
    const [start, end] = [Date.parse(span.start), span.end ? Date.parse(span.end) : now];
    bands.push({ start, end, colour: colours.action });
    if (shift && end > shift.end)
      bands.push({ start: Math.max(start, shift.end), end, colour: colours.navy });
  }
  if (bands.length === 0) return null;

  const first = Math.min(...bands.map(({ start }) => start)) - MARGIN_MS;
  const length = Math.max(...bands.map(({ end }) => end)) + MARGIN_MS - first;
  const share = (ms: number): `${number}%` => `${(100 * ms) / length}%`;
  return (
    <View aria-hidden style={styles.track}>
      {bands.map(({ start, end, colour }, index) => (
        <View
          key={index}
          style={[
            styles.band,
            { start: share(start - first), width: share(end - start), backgroundColor: colour },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 14, borderRadius: radii.full, backgroundColor: tones.neutral.fill, overflow: 'hidden' },
  band: { position: 'absolute', top: 0, bottom: 0, minWidth: 3 },
});
