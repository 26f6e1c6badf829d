import { createTheme, type CSSVariablesResolver, type MantineColorsTuple } from '@mantine/core';
import { colours, radii, tones } from '@workforce/core/tokens';

const { tint, mutedOnDark, action, hero, navy } = colours;
const brand: MantineColorsTuple = [
  tint,
  mutedOnDark,
  tones.pending.border,
  action,
  action,
  action,
  hero,
  hero,
  navy,
  hero,
];

const FONTS = 'Inter, "IBM Plex Sans Arabic", sans-serif';
const INPUTS = [
  'Input',
  'InputWrapper',
  'TextInput',
  'Textarea',
  'Select',
  'MultiSelect',
  'NativeSelect',
  'FileInput',
  'Checkbox',
  'Switch',
];

export const theme = createTheme({
  colors: { brand },
  primaryColor: 'brand',
  primaryShade: 8,
  black: colours.text,
  fontFamily: FONTS,
  headings: { fontFamily: FONTS, sizes: { h1: { fontSize: '1.625rem' }, h2: { fontSize: '1.25rem' } } },
  defaultRadius: radii.field,
  respectReducedMotion: true,
  cursorType: 'pointer',
  components: {
    ...Object.fromEntries(INPUTS.map((name) => [name, { defaultProps: { size: 'md' } }])),
    Button: { defaultProps: { radius: radii.button, size: 'md', fz: 'sm' } },
    Paper: { defaultProps: { radius: radii.card } },
    Table: { defaultProps: { horizontalSpacing: 'sm', verticalSpacing: 4 } },
  },
});

/** Gives the style sheet the tokens, as `--navy` and so on. */
export const tokenVariables: CSSVariablesResolver = () => ({
  variables: Object.fromEntries([
    ...Object.entries(colours).map(([name, value]) => [`--${name}`, value]),
    ...Object.entries(radii).map(([name, value]) => [`--radius-${name}`, `${value}px`]),
  ]),
  light: {
    '--mantine-color-dimmed': colours.mutedOnTint,
    '--mantine-color-placeholder': colours.muted,
    '--mantine-color-error': tones.bad.text,
    '--mantine-color-anchor': hero,
    '--mantine-color-gray-3': colours.border,
  },
  dark: {},
});
