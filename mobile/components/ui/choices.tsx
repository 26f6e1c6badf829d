import type { ReactElement } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colours, radii, space, tones } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';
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

interface TabLook {
  list: StyleProp<ViewStyle>;
  tab: ViewStyle;
  equalWidths?: boolean;
  chosenTab: ViewStyle;
  text: string;
  chosenText: string;
}

function TabList<Value extends string>({
  options,
  value,
  onChange,
  look,
}: Props<Value> & { look: TabLook }): ReactElement {
  const wraps = useLargeText();
  return (
    <View role="tablist" style={[styles.list, look.list, wraps && styles.wrapping]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[
              look.tab,
              chosen && look.chosenTab,
              wraps ? styles.wrappingTab : look.equalWidths && styles.equalTab,
            ]}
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

/** Two to four views of one thing. It sits on navy unless `onLight`. */
export function Segmented<Value extends string>({
  onLight,
  ...tabs
}: Props<Value> & { onLight?: boolean }): ReactElement {
  return <TabList {...tabs} look={onLight ? LOOKS.onLight : LOOKS.onDark} />;
}

/** Filters above a list. They scroll sideways when there are many, but large text would hide most, so it wraps. */
export function UnderlineFilter<Value extends string>(props: Props<Value>): ReactElement {
  const tabs = <TabList {...props} look={LOOKS.underlined} />;
  if (useLargeText()) return tabs;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filters}
    >
      {tabs}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  equalTab: { flex: 1 },
  wrappingTab: { maxWidth: '100%' },
  track: { padding: 3, borderRadius: radii.button },
  segment: { flexGrow: 1, paddingHorizontal: space.xs, borderRadius: radii.field },
  filters: { flexGrow: 0, borderBottomWidth: 1, borderColor: colours.border },
  filter: { paddingHorizontal: space.md, borderBottomWidth: 2, borderColor: 'transparent' },
});

const LOOKS = {
  onDark: {
    list: [styles.track, { backgroundColor: colours.raisedOnDark }],
    tab: styles.segment,
    equalWidths: true,
    chosenTab: { backgroundColor: colours.card },
    text: colours.onDark,
    chosenText: colours.navy,
  },
  onLight: {
    list: [styles.track, { backgroundColor: tones.neutral.fill }],
    tab: styles.segment,
    equalWidths: true,
    chosenTab: { backgroundColor: colours.navy },
    text: colours.body,
    chosenText: colours.onDark,
  },
  underlined: {
    list: null,
    tab: styles.filter,
    chosenTab: { borderColor: colours.hero },
    text: colours.muted,
    chosenText: colours.hero,
  },
} satisfies Record<string, TabLook>;
