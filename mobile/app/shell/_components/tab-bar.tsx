import { i18n } from '@lingui/core';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Caption } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours, floatingShadow, radii, space } from '@/constants/theme';
import type { FeatureScreen } from '@/hooks/use-features';

const TABS = [
  { name: 'home', icon: 'grid', label: () => i18n._('Home') },
  { name: 'attendance', icon: 'stats-chart', label: () => i18n._('Attendance') },
  { name: 'clock', icon: 'time', label: () => i18n._('Clock') },
  { name: 'schedule', icon: 'calendar', label: () => i18n._('Schedule') },
  { name: 'profile', icon: 'person', label: () => i18n._('Profile') },
] as const;

/** It looks afloat but takes its own room, so no content is ever under it. */
export function TabBar({
  state,
  navigation,
  insets,
  screens,
}: BottomTabBarProps & { screens: FeatureScreen[] }): ReactElement {
  const current = screens[state.index];
  const lit = TABS.some(({ name }) => name === current?.name) ? current?.name : (current?.under ?? 'home');
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, icon, label }) => {
          const isLit = name === lit;
          const colour = isLit ? colours.hero : colours.muted;
          return (
            <Touchable
              key={name}
              role="tab"
              label={label()}
              aria-selected={isLit}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, isLit && styles.litIcon]}>
                <Icon name={isLit ? icon : `${icon}-outline`} size={21} colour={colour} />
              </View>
              <Caption weight="semibold" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label()}
              </Caption>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: space.md, backgroundColor: colours.page },
  bar: {
    flexDirection: 'row',
    padding: space.sm - 2,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    boxShadow: floatingShadow,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2 },
  icon: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radii.field },
  litIcon: { backgroundColor: colours.tint },
});
