/** The design tokens. tailwind.config.ts turns them into class names. */
export const colors = {
  background: '#0c0e0d',
  card: '#131614',
  inset: '#1a1d1c',
  border: '#2a2e2c',
  foreground: '#f0f2f1',
  secondary: '#9aa39e',
  primary: '#4ade80',
  onPrimary: '#052e16',
  selected: '#2e7d32',
  good: '#4ade80',
  weak: '#fbbf24',
  missed: '#f87171',
  destructive: '#c81e1e',
  heroStart: '#047857',
  heroEnd: '#064e3b',
  heroButton: '#facc15',
  streak: '#fb923c',
  jobInterview: '#a78bfa',
  workplace: '#60a5fa',
  travel: '#22d3ee',
  everyday: '#fb923c',
} as const;

export type ColorName = keyof typeof colors;

export const fontFamilies = {
  heading: 'Nunito_700Bold',
  display: 'Nunito_800ExtraBold',
  body: 'Manrope_500Medium',
  label: 'Manrope_700Bold',
} as const;

export const radii = { card: '16px', bubble: '22px', hero: '24px', sheet: '32px' } as const;

export const durationsMs = { transition: 180, scoreReveal: 450 } as const;

/** The font scale limit for text inside a shape of fixed size, such as a ring or a tab. */
export const FIXED_SHAPE_FONT_SCALE = 1.2;

/** Returns the colour as #rrggbbaa; `opacity` is 0–1. */
export function applyOpacity(colorName: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return colors[colorName] + alpha.padStart(2, '0');
}
