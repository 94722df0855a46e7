import type { TextStyle } from 'react-native';

import type { BottomType } from '../domain/readings/reading';

const DARK_COLORS = {
  background: '#06121E',
  surface: '#0D1D2E',
  surfaceRaised: '#15293F',
  border: '#FFFFFF14',
  borderStrong: '#FFFFFF38',
  scrim: '#01060CB8',
  text: '#F0F6FC',
  textMuted: '#93ADC4',
  primary: '#19D3B0',
  primaryGradientStart: '#2BE8C3',
  primaryGradientEnd: '#10B898',
  onPrimary: '#04201B',
  hotspot: '#FF8A3D',
  highlight: '#F5C451',
  danger: '#FF7B7B',
  primaryTint: '#0F373F',
  hotspotTint: '#322C30',
  highlightTint: '#303533',
  dangerTint: '#302837',
  textMutedTint: '#1F3143',
};

export type ColorName = keyof typeof DARK_COLORS;

/** A colour that has a matching `<name>Tint` background. */
export type AccentName = 'primary' | 'hotspot' | 'highlight' | 'danger' | 'textMuted';

export interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
}

export const DARK_THEME: Theme = { colorScheme: 'dark', colors: DARK_COLORS };

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: {
    background: '#F3F7FA',
    surface: '#FFFFFF',
    surfaceRaised: '#E4ECF3',
    border: '#06121E1F',
    borderStrong: '#06121E47',
    scrim: '#06121E73',
    text: '#0A1A2A',
    textMuted: '#465E74',
    primary: '#00705F',
    primaryGradientStart: '#008572',
    primaryGradientEnd: '#006455',
    onPrimary: '#FFFFFF',
    hotspot: '#B04300',
    highlight: '#7D5A00',
    danger: '#B3261E',
    primaryTint: '#D9EEE9',
    hotspotTint: '#FCE9DB',
    highlightTint: '#FAF0D2',
    dangerTint: '#FBE5E3',
    textMutedTint: '#E4ECF3',
  },
};

/** Shallow to deep; the same in both themes. */
export const DEPTH_RAMP = ['#F1EDB0', '#93DBA3', '#3DB9B0', '#2A8BB5', '#2A5BA3', '#26336F'];

export const BOTTOM_COLORS: Record<BottomType, string> = {
  silt: '#A99BC9',
  clay: '#E58F73',
  gravel: '#F5C451',
  sand: '#F3E6C4',
  weed: '#6FD66F',
  rock: '#B9C4CE',
};

/** Colours drawn over DEPTH_RAMP, and therefore the same in both themes. */
export const MAP_COLORS = {
  dark: DARK_COLORS.background,
  light: '#FFFFFF',
  labelBackground: '#06121EA6',
  hotspot: DARK_COLORS.hotspot,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof SPACING;
export const GUTTER = SPACING.lg;

export const RADII = { tile: 12, control: 16, card: 20, sheet: 28, pill: 999 };

export const SIZES = {
  border: 1,
  iconSmall: 18,
  icon: 22,
  iconLarge: 28,
  chip: 40,
  tile: 40,
  touchTarget: 48,
  largeTouchTarget: 56,
  header: 60,
  /** Windows lower than this use compact layouts. */
  compactWindowHeight: 760,
};

export const OPACITIES = {
  pressed: 0.65,
  disabled: 0.4,
  contour: 0.3,
  ring: 0.24,
  unsurveyed: 0.16,
};
export const TRANSITION_DURATION_MS = 180;
/** The longest time between the two presses of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Android selects a weight by font family, not by fontWeight. */
export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  timer: { ...TABULAR, fontFamily: FONTS.bold, fontSize: 46, lineHeight: 54, letterSpacing: -1.5 },
  value: { ...TABULAR, fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  stat: { ...TABULAR, fontFamily: FONTS.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  secondaryStrong: { ...TABULAR, fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
