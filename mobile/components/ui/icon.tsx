import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, type Tone, tones } from '@/constants/theme';
import { isRightToLeft } from '@/locales/language';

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
  return <Ionicons aria-hidden name={name} size={size} color={colour} style={mirrored && styles.mirrored} />;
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
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={name} size={size * 0.46} colour={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
