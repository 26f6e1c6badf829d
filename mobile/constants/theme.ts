export { colours, radii, type Tone, tones } from '@workforce/core/tokens';

export const space = { xs: 4, sm: 8, md: 12, gutter: 14, lg: 20, xl: 28 } as const;

export const fontSizes = { caption: 12, body: 14, lead: 16, title: 20, display: 26, hero: 30 } as const;
export type FontSize = keyof typeof fontSizes;

/** The most that the phone's text size setting enlarges each size. Text that is large already grows less. */
export const maxTextScales: Record<FontSize, number> = {
  caption: 2,
  body: 2,
  lead: 1.8,
  title: 1.5,
  display: 1.4,
  hero: 1.4,
};

export type FontWeight = 'regular' | 'semibold' | 'bold';

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 44;

export const floatingShadow = '0 4px 16px rgba(15, 23, 42, 0.1)';

export interface Palette {
  text: string;
  fill: string;
  border: string;
}

// Green, amber, red and grey are kept for statuses.
const SHIFT_PALETTES = [
  { text: '#1d4ed8', fill: '#eff6ff', border: '#bfdbfe' },
  { text: '#6d28d9', fill: '#f5f3ff', border: '#ddd6fe' },
  { text: '#0f766e', fill: '#f0fdfa', border: '#99f6e4' },
  { text: '#be185d', fill: '#fdf2f8', border: '#fbcfe8' },
  { text: '#155e75', fill: '#ecfeff', border: '#a5f3fc' },
  { text: '#86198f', fill: '#fdf4ff', border: '#f5d0fe' },
] as const satisfies Palette[];

export function shiftPalette({ colourIndex }: { colourIndex: number }): Palette {
  return SHIFT_PALETTES[colourIndex % SHIFT_PALETTES.length] ?? SHIFT_PALETTES[0];
}
