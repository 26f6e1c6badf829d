import { i18n } from '@lingui/core';
import type { IsoDate } from '@workforce/core/dates';
import { WEEKDAYS } from '@workforce/core/rota';
import { monthRows } from '@workforce/core/schedule-view';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Card, Inline } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { variants } from '@/components/ui/variants';
import { colours, radii, space } from '@/constants/theme';
import { useConfig } from '@/hooks/auth/use-account';
import { formatDate, formatDayOfMonth, formatWeekday, joinFacts } from '@/utils/format';
import type { PlanLook } from '../plan-look';

/** Seven columns leave text little room to grow. Each cell's label says it all in full. */
const MAX_TEXT_SCALE = 1.15;

export type DayMark = 'queued' | 'changed';

export const markLabel = (mark: DayMark): string =>
  mark === 'queued' ? i18n._('Queued') : i18n._('Changed');

const surface = variants((backgroundColor: string, borderColor: string, isHollow?: boolean) => ({
  backgroundColor,
  borderColor,
  borderWidth: 1,
  borderStyle: isHollow ? 'dashed' : 'solid',
}));

export const surfaceOf = ({ fill, border, isHollow }: PlanLook): ViewStyle => surface(fill, border, isHollow);

function Chip({ look }: { look: PlanLook }): ReactElement {
  return (
    <View style={[styles.chip, surfaceOf(look)]}>
      {look.icon && <Icon name={look.icon} size={10} colour={look.text} />}
      <Caption
        weight="semibold"
        colour={look.text}
        centred
        numberOfLines={1}
        style={styles.entry}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {look.short}
      </Caption>
    </View>
  );
}

function MarkSign({ mark }: { mark: DayMark }): ReactElement {
  const name = mark === 'queued' ? 'cloud-upload' : 'ellipse';
  return <Icon name={name} size={mark === 'queued' ? 12 : 8} colour={colours.action} />;
}

interface CellProps {
  date: IsoDate;
  look: PlanLook;
  /** What a screen reader says after the date. */
  spoken: string;
  mark?: DayMark;
  isToday: boolean;
  isChosen?: boolean;
  onPress: () => void;
}

export function DayCell({ date, look, spoken, mark, isToday, isChosen, onPress }: CellProps): ReactElement {
  return (
    <Touchable
      label={joinFacts(formatDate(date, 'full'), spoken, mark && markLabel(mark))}
      onPress={onPress}
      style={[styles.cell, isChosen && styles.chosen]}
    >
      <View style={[styles.number, isToday && styles.today]}>
        <Text
          weight="semibold"
          colour={isToday ? colours.onDark : colours.text}
          centred
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {formatDayOfMonth(date)}
        </Text>
      </View>
      <Chip look={look} />
      {mark && (
        <View style={styles.mark}>
          <MarkSign mark={mark} />
        </View>
      )}
    </Touchable>
  );
}

/** Seven equal columns. */
export function CellRow({ cells }: { cells: readonly ReactNode[] }): ReactElement {
  return (
    <View style={styles.row}>
      {cells.map((cell, column) => (
        <View key={column} style={styles.column}>
          {cell}
        </View>
      ))}
    </View>
  );
}

export function WeekdayNames(): ReactElement {
  const { weekStart } = useConfig().org;
  const names = WEEKDAYS.map((column) => (
    <Caption key={column} centred maxFontSizeMultiplier={MAX_TEXT_SCALE}>
      {formatWeekday((weekStart + column) % 7)}
    </Caption>
  ));
  return <CellRow cells={names} />;
}

export function CalendarCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card gap="xs" style={styles.card}>
      {children}
    </Card>
  );
}

export function MonthGrid({
  date,
  renderDay,
}: {
  date: IsoDate;
  renderDay: (date: IsoDate) => ReactNode;
}): ReactElement {
  const { weekStart } = useConfig().org;
  return (
    <CalendarCard>
      <WeekdayNames />
      {monthRows(date, weekStart).map((row, rowIndex) => (
        <CellRow key={rowIndex} cells={row.map((day) => day && renderDay(day))} />
      ))}
    </CalendarCard>
  );
}

/** Spells out the short names and the marks that are in view. */
export function Legend({
  looks,
  marks,
}: {
  looks: readonly PlanLook[];
  marks: readonly (DayMark | undefined)[];
}): ReactElement {
  const distinct = [...new Map(looks.map((look) => [look.short, look])).values()];
  return (
    <Inline wrap gap="md" style={styles.legend}>
      {distinct.map((look) => (
        <Inline key={look.short} gap="xs" accessible style={styles.entry}>
          <Chip look={look} />
          <Caption style={styles.entry}>{look.inLegend ?? look.label}</Caption>
        </Inline>
      ))}
      {[...new Set(marks)].map(
        (mark) =>
          mark && (
            <Inline key={mark} gap="xs">
              <MarkSign mark={mark} />
              <Caption>{markLabel(mark)}</Caption>
            </Inline>
          ),
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
  cell: { gap: 1, paddingBottom: 2, borderWidth: 1.5, borderColor: 'transparent', borderRadius: radii.field },
  chosen: { borderColor: colours.hero },
  number: { alignSelf: 'center', minWidth: 24, borderRadius: radii.full },
  today: { backgroundColor: colours.hero },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 41,
    borderRadius: space.sm,
  },
  mark: { position: 'absolute', top: 0, end: 0 },
  legend: { rowGap: space.xs, paddingHorizontal: space.xs },
  entry: { flexShrink: 1 },
});
