import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '@/constants/theme';

interface Props extends Omit<PressableProps, 'style'> {
  /** What a screen reader says, where the text inside does not say it. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.65 },
});
