import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, type Tone, tones } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps): ReactElement {
  const { text, fill, border } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon name={icon} size={13} colour={text} />}
      <Text size="caption" weight="semibold" colour={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    // Round on one line, and still clear of the words on several.
    borderRadius: radii.hero,
  },
  label: { flexShrink: 1 },
});
