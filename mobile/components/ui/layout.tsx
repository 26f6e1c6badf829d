import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colours, radii, space } from '@/constants/theme';
import { variants } from './variants';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left in its row. */
  grow?: boolean;
}

const gapStyle = variants((gap: keyof typeof space) => ({ gap: space[gap] }));

export function Stack({ gap = 'md', grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[gap !== 'none' && gapStyle(gap), grow && styles.grow, style]} />;
}

export function Inline({
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <Stack gap="sm" {...rest} style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

export function Card({ style, ...rest }: Props): ReactElement {
  return <Stack {...rest} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: {
    padding: space.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
});
