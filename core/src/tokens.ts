/** The design tokens that the app and the portal share. */
export const colours = {
  navy: '#0a1c63',
  hero: '#1d4ed8',
  action: '#2563eb',
  tint: '#eff6ff',
  page: '#f8fafc',
  card: '#ffffff',
  border: '#e2e8f0',
  text: '#0f172a',
  body: '#334155',
  muted: '#64748b',
  mutedOnTint: '#475569',
  onDark: '#ffffff',
  mutedOnDark: '#dbeafe',
  /** A control that sits on navy. */
  raisedOnDark: '#2c3b79',
  scrim: 'rgba(15, 23, 42, 0.55)',
} as const;

export const tones = {
  good: { text: '#15803d', fill: '#f0fdf4', border: '#bbf7d0' },
  bad: { text: '#b91c1c', fill: '#fef2f2', border: '#fecaca' },
  warning: { text: '#b45309', fill: '#fffbeb', border: '#fde68a' },
  pending: { text: '#1d4ed8', fill: '#eff6ff', border: '#bfdbfe' },
  neutral: { text: '#475569', fill: '#f1f5f9', border: '#e2e8f0' },
} as const;

export type Tone = keyof typeof tones;

export const radii = {
  field: 12,
  button: 14,
  card: 16,
  hero: 18,
  tabBar: 22,
  sheet: 24,
  signIn: 32,
  full: 999,
} as const;
