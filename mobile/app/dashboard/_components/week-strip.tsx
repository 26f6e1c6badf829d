import { weekdayOf, weekOf } from '@workforce/core/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayLook } from '@/components/attendance/looks';
import { Icon } from '@/components/ui/icon';
import { Card } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours, radii, space, tones } from '@/constants/theme';
import { useDays } from '@/hooks/api/attendance';
import { useConfig, useToday } from '@/hooks/auth/use-account';
import { useNavigator } from '@/hooks/use-routes';
import { formatDate, formatDayOfMonth, formatWeekday, joinFacts } from '@/utils/format';

const PLAIN = { text: colours.text, fill: colours.card, border: colours.border };
const MARK_SIZE = 14;

export function WeekStrip(): ReactElement {
  const today = useToday();
  const navigator = useNavigator();
  const { days, isKnown } = useDays(weekOf(today, useConfig().org.weekStart));
  return (
    <Card gap="none" style={styles.strip}>
      {days.map((day) => {
        const { date, status } = day;
        const look = dayLook(day);
        const hasOutcome = status !== 'scheduled' && status !== 'unscheduled';
        const { text, fill, border } = hasOutcome ? tones[look.tone] : PLAIN;
        return (
          <Touchable
            key={date}
            label={joinFacts(formatDate(date, 'full'), isKnown(date) && look.label)}
            onPress={() => navigator.navigate('day', { date })}
            style={styles.day}
          >
            <Caption maxFontSizeMultiplier={1.2}>{formatWeekday(weekdayOf(date))}</Caption>
            <View
              style={[
                styles.disc,
                { backgroundColor: fill, borderColor: border },
                date === today && styles.today,
              ]}
            >
              <Text weight="semibold" colour={text} maxFontSizeMultiplier={1.4}>
                {formatDayOfMonth(date)}
              </Text>
            </View>
            <View style={styles.mark}>
              {hasOutcome && <Icon name={look.icon} size={MARK_SIZE} colour={text} />}
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: space.xs, paddingVertical: space.md },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
  },
  today: { borderWidth: 2, borderColor: colours.hero },
  mark: { height: MARK_SIZE },
});
