import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactNode } from 'react';

export type IconName = keyof typeof glyphs;

export function Icon({ name }: { name: IconName }): ReactNode {
  return <span aria-hidden className="icon" data-glyph={String.fromCodePoint(glyphs[name])} />;
}
