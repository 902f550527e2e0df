import theme from '../../assets/theme.json';

// These are in assets/ because the server draws certificates with them too.
export const { colors, tones, radii, fonts } = theme;
export type Tone = keyof typeof tones;

/** Colours that tell things apart without meaning anything: tiles, and courses on the grid. */
export const accents = {
  indigo: { color: '#1a237e', background: '#e0e7ff' },
  green: { color: '#047857', background: '#d1fae5' },
  sky: { color: '#0369a1', background: '#e0f2fe' },
  violet: { color: '#6d28d9', background: '#ede9fe' },
  teal: { color: '#0f766e', background: '#ccfbf1' },
  amber: { color: '#b45309', background: '#fef6d8' },
} as const;
export type Accent = keyof typeof accents;

const accentNames = Object.keys(accents) as Accent[];

export function accentAt(index: number): Accent {
  return accentNames[index % accentNames.length] ?? 'indigo';
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const sizes = {
  target: 44,
  field: 48,
  readableWidth: 720,
  inlineIcon: 16,
  icon: 22,
  emptyIcon: 56,
} as const;

export const shadows = {
  soft: '0 2px 8px rgba(26, 35, 126, 0.10)',
  raised: '0 6px 20px rgba(15, 23, 42, 0.22)',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 40,
    color: colors.primary,
  },
  figure: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    color: colors.strong,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 19,
    lineHeight: 24,
    color: colors.primary,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 17,
    lineHeight: 22,
    color: colors.strong,
  },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 15,
    lineHeight: 20,
    color: colors.strong,
  },
  body: {
    fontFamily: fonts.regular,
    fontSize: 15,
    lineHeight: 21,
    color: colors.body,
  },
  caption: {
    fontFamily: fonts.regular,
    fontSize: 13,
    lineHeight: 18,
    color: colors.muted,
  },
  tag: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    color: colors.muted,
  },
} as const;
