import type { TextStyle } from 'react-native';

export const colors = {
  background: '#000000',
  card: '#141414',
  border: '#262626',
  control: '#1A1A1A',
  track: '#2A2A2A',
  /** Inactive chart bars and outlines; too dim for text. */
  muted: '#555555',
  inset: '#0A0A0A',
  backdrop: '#000000B3',
  transparent: '#00000000',
  accent: '#FFD700',
  accentDark: '#B8860B',
  onAccent: '#000000',
  text: '#FFFFFF',
  textSecondary: '#A9A9A9',
  textTertiary: '#8A8A8A',
  success: '#4ADE80',
  warning: '#FFA500',
  error: '#FF6B6B',
  easy: '#4ADE80',
  long: '#60A5FA',
  intervals: '#FF7A6B',
  fartlek: '#C79BFF',
  mapLand: '#131417',
  mapRoad: '#202227',
  mapWater: '#12202C',
} as const;

/** Google's sign-in guidelines require its mark in these colours. */
export const googleColors = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
} as const;

/** `color` is `#RRGGBB`. The default opacity is the one behind a chip's text. */
export function applyOpacity(color: string, opacity = 0.13): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { bar: 6, control: 16, row: 20, card: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 56, tabBar: 68 } as const;

export const durationsMs = { press: 100, transition: 250 } as const;

export const shadows = { accentGlow: `0 4px 24px ${applyOpacity(colors.accent, 0.22)}` } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  lead: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 23 },
  subtitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 39, letterSpacing: -0.9 },
  figure: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  largeFigure: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 56, letterSpacing: -1.6 },
  heroFigure: { fontFamily: fonts.bold, fontSize: 68, lineHeight: 76, letterSpacing: -2.4 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
