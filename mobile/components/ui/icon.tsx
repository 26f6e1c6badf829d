import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colours, radii, type Tone, tones } from '@/constants/theme';
import { isRightToLeft } from '@/locales/language';
import { variants } from './variants';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL = /forward|back|^log-|^enter|^exit|^send|undo|redo/;

export function Icon({
  name,
  size = 20,
  colour = colours.navy,
}: {
  name: IconName;
  size?: number;
  colour?: string;
}): ReactElement {
  const mirrored = isRightToLeft() && DIRECTIONAL.test(name);
  // The font is loaded at the start. The library's component would check that again for every icon.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[glyphStyle(size, colour), mirrored && styles.mirrored]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

export function IconDisc({
  name,
  tone,
  size = 42,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const { text, fill } = tone ? tones[tone] : { text: colours.navy, fill: colours.tint };
  return (
    <View style={discStyle(size, fill)}>
      <Icon name={name} size={size * 0.46} colour={text} />
    </View>
  );
}

const glyphStyle = variants((fontSize: number, color: string) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
  color,
  userSelect: 'none',
}));

const discStyle = variants((size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.full,
  backgroundColor,
}));

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
