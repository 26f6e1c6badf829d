import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, radii, space, tones } from '@/constants/theme';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Two to four views of one thing. It sits on navy unless `onLight`. */
export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  onLight,
}: Props<Value> & { onLight?: boolean }): ReactElement {
  const look = onLight
    ? { track: tones.neutral.fill, text: colours.body, chosenFill: colours.navy, chosenText: colours.onDark }
    : {
        track: colours.raisedOnDark,
        text: colours.onDark,
        chosenFill: colours.card,
        chosenText: colours.navy,
      };
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: look.track }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: look.chosenFill }]}
          >
            <Text weight="semibold" colour={chosen ? look.chosenText : look.text} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Filters above a list. They scroll sideways when there are many. */
export function UnderlineFilter<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.filters}>
      <View role="tablist" style={styles.filterRow}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.filter, chosen && styles.chosenFilter]}
            >
              <Text weight="semibold" colour={chosen ? colours.hero : colours.muted} centred>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.button },
  segment: { flex: 1, paddingHorizontal: space.xs, borderRadius: radii.field },
  filters: { flexGrow: 0, borderBottomWidth: 1, borderColor: colours.border },
  filterRow: { flexDirection: 'row' },
  filter: { paddingHorizontal: space.md, borderBottomWidth: 2, borderColor: 'transparent' },
  chosenFilter: { borderColor: colours.hero },
});
