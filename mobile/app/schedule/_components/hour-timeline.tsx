import { i18n } from '@lingui/core';
import { HOUR_MS, type IsoDate } from '@workforce/core/dates';
import type { DayLayout, Visible } from '@workforce/core/day-layout';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { punchKindLabel } from '@/components/attendance/looks';
import { Card } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { colours, radii, shiftPalette, space, tones } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import { formatClockTime, formatShiftHours, formatTime, isolate, joinFacts } from '@/utils/format';
import { breakText } from '../words';

const USUAL_HEIGHT = 380;
const MIN_HOUR_HEIGHT = 24;
const LABEL_HEIGHT = 20;
const HOURS_WIDTH = 46;
const PUNCHES_WIDTH = 104;
const BAR_WIDTH = 8;
/** Positions stand for times, so the text cannot push them apart. The card above repeats it at full size. */
const TEXT = { maxFontSizeMultiplier: 1.15, numberOfLines: 1 } as const;

type Block = DayLayout['shifts'][number];

function crossingText({ date, shift, bottom, end }: Block, shownDate: IsoDate): string {
  if (date < shownDate) return i18n._('From the day before');
  return bottom < end ? i18n._('Until {time} next day', { time: formatClockTime(shift.end) }) : '';
}

function ShiftBlock({
  block,
  date,
  frame,
}: {
  block: Block;
  date: IsoDate;
  frame: { top: number; height: number };
}): ReactElement {
  const { shift } = block;
  const { text, fill, border } = shiftPalette(shift);
  const crossing = crossingText(block, date);
  const hours = `${formatClockTime(shift.start)} – ${formatClockTime(shift.end)}`;
  const lines = [crossing, hours, breakText(shift)].filter(Boolean);
  const linesThatFit = Math.max(0, Math.floor(frame.height / LABEL_HEIGHT) - 1);
  return (
    <View
      accessible
      role="img"
      aria-label={joinFacts(shift.name, formatShiftHours(shift), crossing, breakText(shift))}
      style={[
        styles.shift,
        frame,
        { backgroundColor: fill, borderColor: border, borderStartColor: text },
        block.top > block.start && styles.openAbove,
        block.bottom < block.end && styles.openBelow,
      ]}
    >
      <Text {...TEXT} weight="semibold" colour={text}>
        {isolate(shift.name)}
      </Text>
      {lines.slice(0, linesThatFit).map((line) => (
        <Caption key={line} {...TEXT} colour={text}>
          {line}
        </Caption>
      ))}
    </View>
  );
}

/** Moves each label down until it clears the one before. */
function spreadApart(tops: readonly number[]): number[] {
  let lowest = -Infinity;
  return tops.map((top) => (lowest = Math.max(top, lowest + LABEL_HEIGHT)));
}

export function HourTimeline({ date, layout }: { date: IsoDate; layout: DayLayout }): ReactElement {
  const { timezone } = useConfig().org;
  const { hours, shifts, worked, punches, now } = layout;
  const hourHeight = Math.max(MIN_HOUR_HEIGHT, USUAL_HEIGHT / (hours.length - 1));
  const yOf = (ms: number): number => ((ms - layout.top) / HOUR_MS) * hourHeight;
  const frameOf = ({ top, bottom }: Visible): { top: number; height: number } => ({
    top: yOf(top),
    height: yOf(bottom) - yOf(top),
  });
  const centredOn = (y = 0): ViewStyle => ({ top: y - LABEL_HEIGHT / 2 });
  const punchTops = spreadApart(punches.map(({ ms }) => yOf(ms)));
  const isUnderNow = (ms: number): boolean => now !== null && Math.abs(yOf(ms) - yOf(now)) < LABEL_HEIGHT - 2;

  return (
    <Card style={styles.card}>
      <View style={{ height: Math.max(yOf(layout.bottom), ...punchTops) }}>
        {hours.map((ms) => (
          <View key={ms} aria-hidden style={[styles.line, centredOn(yOf(ms))]}>
            <Caption {...TEXT} centred style={styles.hour}>
              {isUnderNow(ms) ? '' : formatTime(ms, timezone)}
            </Caption>
            <View style={styles.rule} />
          </View>
        ))}
        {now !== null && (
          <View
            accessible
            role="img"
            aria-label={i18n._('Now, {time}', { time: formatTime(now, timezone) })}
            style={[styles.line, styles.raised, centredOn(yOf(now))]}
          >
            <View style={[styles.hour, styles.nowLabel]}>
              <Caption {...TEXT} centred weight="semibold" colour={colours.onDark}>
                {formatTime(now, timezone)}
              </Caption>
            </View>
            <View style={[styles.rule, styles.nowRule]} />
          </View>
        )}
        {shifts.map((block) => (
          <ShiftBlock key={block.date} block={block} date={date} frame={frameOf(block)} />
        ))}
        {worked.map((span) => (
          <View key={span.top} style={[styles.worked, frameOf(span)]} />
        ))}
        {punches.map(({ id, kind, ms, mark }, index) => (
          <View key={id} style={[styles.punch, centredOn(punchTops[index])]}>
            <Caption {...TEXT} weight="semibold" colour={mark ? tones.neutral.text : tones.good.text}>
              {`${punchKindLabel(kind)} ${formatTime(ms, timezone)}`}
            </Caption>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingVertical: space.lg },
  line: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  raised: { zIndex: 1 },
  hour: { width: HOURS_WIDTH },
  rule: { flex: 1, height: 1, backgroundColor: colours.border },
  nowLabel: { borderRadius: radii.full, backgroundColor: tones.bad.text },
  nowRule: { height: 1.5, backgroundColor: tones.bad.text, opacity: 0.6 },
  shift: {
    position: 'absolute',
    start: HOURS_WIDTH + space.xs,
    end: 0,
    paddingStart: space.sm,
    paddingEnd: PUNCHES_WIDTH,
    paddingTop: space.xs,
    borderWidth: 1,
    borderStartWidth: 3,
    borderRadius: space.sm,
    overflow: 'hidden',
  },
  openAbove: { borderTopWidth: 0, borderTopStartRadius: 0, borderTopEndRadius: 0 },
  openBelow: { borderBottomWidth: 0, borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
  worked: {
    position: 'absolute',
    end: space.xs,
    width: BAR_WIDTH,
    borderRadius: radii.full,
    backgroundColor: tones.good.text,
  },
  punch: {
    position: 'absolute',
    zIndex: 2,
    end: BAR_WIDTH + space.sm,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.xs + 2,
    borderWidth: 1,
    borderColor: tones.good.border,
    borderRadius: radii.full,
    backgroundColor: colours.card,
  },
});
