import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, radii, space, tones, TOUCH_SIZE } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { fill: colours.navy, text: colours.onDark },
  secondary: { fill: colours.tint, text: colours.hero },
  danger: tones.bad,
  /** On the hero, or on a tinted notice. */
  light: { fill: colours.card, text: colours.navy },
  onDark: { fill: colours.raisedOnDark, text: colours.onDark },
};

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

interface ButtonProps extends Props {
  busy?: boolean;
  /** As wide as its label, for a header or a row of actions. */
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  disabled,
  busy,
  compact,
}: ButtonProps): ReactElement {
  const { fill, text } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact ? styles.compact : styles.full, { backgroundColor: fill }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} size={compact ? 16 : 20} colour={text} />
      )}
      <Text size={compact ? 'body' : 'lead'} weight="semibold" colour={text} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'onDark',
  disabled,
}: Props & { icon: IconName }): ReactElement {
  const { fill, text } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.round, { backgroundColor: fill }]}
    >
      <Icon name={icon} colour={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
  full: { minHeight: 52, borderRadius: radii.button },
  compact: { borderRadius: TOUCH_SIZE / 2, flexShrink: 1 },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', borderRadius: radii.full },
});
