import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#FCF2F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F8E7E4',
  text: '#42161F',
  textMuted: '#775259',
  border: '#F0DDDA',
  inputBorder: '#A8868B',
  chipBorder: '#E8CFCC',
  hero: '#5E1A2C',
  heroAccent: '#732338',
  onHero: '#FFF6F4',
  onHeroMuted: '#F0C4CA',
  primary: '#A52A49',
  onPrimary: '#FFFFFF',
  primarySoft: '#FBDDE0',
  success: '#1D6649',
  successSoft: '#DFF1E7',
  warning: '#7F4B00',
  warningSoft: '#FCEBCB',
  danger: '#AE2318',
  dangerSoft: '#FDE3DF',
  /** Decorative shapes only. */
  accentSoft: '#FBE3D6',
  /** A panel inside a `primary` fill, such as an attachment in a message bubble. */
  primaryInset: '#FFFFFF24',
  /** Around a photo from the camera. */
  viewfinder: '#1B1013',
  scrim: '#1B101380',
  transparent: 'transparent',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#1B1013',
  surface: '#2A1A1E',
  surfaceMuted: '#382328',
  text: '#FBEDEC',
  textMuted: '#CDAEB2',
  border: '#3F292E',
  inputBorder: '#8F6D73',
  chipBorder: '#5C4046',
  hero: '#5E1A2C',
  heroAccent: '#732338',
  onHero: '#FFF6F4',
  onHeroMuted: '#F0C4CA',
  primary: '#F59BAC',
  onPrimary: '#3A0D19',
  primarySoft: '#4D222D',
  success: '#8AD6B3',
  successSoft: '#1B382C',
  warning: '#F3C67A',
  warningSoft: '#41300F',
  danger: '#FFA79C',
  dangerSoft: '#4A1F1A',
  accentSoft: '#3D2620',
  primaryInset: '#FFFFFF2E',
  viewfinder: '#1B1013',
  scrim: '#000000A6',
  transparent: 'transparent',
};

const fonts = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
};

const typography = {
  display: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fonts.serif, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** As in the system's text styles, larger type grows less, so that its words stay whole. */
const variantFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.7,
};

const sharedTokens = {
  fonts,
  typography,
  spacing: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { small: 6, input: 14, card: 20, sheet: 28, full: 999 },
  sizes: {
    touchTarget: 44,
    control: 52,
    avatar: 48,
    timeColumn: 72,
    badge: 20,
    switchThumb: 20,
    dot: 8,
    track: 8,
  },
  iconSizes: { xs: 14, sm: 18, md: 22, lg: 28, xl: 40 },
  borderWidths: { thin: 1, thick: 2 },
  opacity: { pressed: 0.7, disabled: 0.45 },
  durations: { short: 150, medium: 240 },
  /** `maxFontSizeMultiplier` for text inside a shape that cannot grow. */
  compactFontScale: 1.3,
  /** The same for headers and footers, which must leave room for the content between them. */
  pinnedFontScale: 1.5,
  maxFontScale: 2,
  variantFontScales,
};

export const lightTheme = {
  ...sharedTokens,
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 1px 4px #42161F0F',
    header: '0 2px 6px #42161F12',
    raised: '0 6px 20px #42161F33',
  },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...sharedTokens,
  isDark: true,
  colors: darkColors,
  shadows: {
    card: '0 1px 4px #00000033',
    header: '0 2px 6px #00000066',
    raised: '0 6px 20px #00000080',
  },
};
