const lightColors = {
  background: '#F4F6F9',
  surface: '#FFFFFF',
  surfaceMuted: '#E7EBF1',
  text: '#14202E',
  textSecondary: '#4A5868',
  divider: '#DCE2EA',
  controlBorder: '#738091',
  primary: '#1B54C2',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6EEFC',
  brand: '#12305A',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#C5D6F2',
  accent: '#FFC857',
  onAccent: '#3A2600',
  warning: '#6B4300',
  warningTint: '#FFF1D2',
  success: '#14603A',
  successTint: '#DFF3E6',
  danger: '#A8231B',
  dangerTint: '#FDE9E7',
  rent: '#0B6152',
  rentTint: '#DDF3EE',
  repairs: '#97400B',
  repairsTint: '#FDEBDD',
  notices: '#5439AE',
  noticesTint: '#ECE7FB',
  media: '#0D141D',
  onMedia: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0D141D',
  surface: '#18222F',
  surfaceMuted: '#243142',
  text: '#EEF2F7',
  textSecondary: '#A9B5C4',
  divider: '#2B3949',
  controlBorder: '#7C8A9C',
  primary: '#8FB6FF',
  onPrimary: '#0B1B36',
  primaryTint: '#1A2F52',
  brand: '#1B3D70',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#C5D6F2',
  accent: '#FFC857',
  onAccent: '#3A2600',
  warning: '#FFD98A',
  warningTint: '#3A2D10',
  success: '#8FDDB0',
  successTint: '#133523',
  danger: '#FFB0A8',
  dangerTint: '#431B18',
  rent: '#7FDCC8',
  rentTint: '#11352F',
  repairs: '#FFBC8F',
  repairsTint: '#3F2514',
  notices: '#C6B7FF',
  noticesTint: '#2A2250',
  media: '#000000',
  onMedia: '#FFFFFF',
};

export const colorSchemes = { light: lightColors, dark: darkColors };

/** The foreground and background color of each tinted surface. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'onAccent', background: 'accent' },
  warning: { foreground: 'warning', background: 'warningTint' },
  success: { foreground: 'success', background: 'successTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  rent: { foreground: 'rent', background: 'rentTint' },
  repairs: { foreground: 'repairs', background: 'repairsTint' },
  notices: { foreground: 'notices', background: 'noticesTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof tones;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
};

export const radius = {
  control: 14,
  card: 20,
  pill: 999,
};

export const PRESSED_OPACITY = 0.65;
export const MIN_TOUCH_SIZE = 48;
export const CONTROL_MIN_HEIGHT = 54;

/** PostScript names, which are also the names of the files in assets/fonts. */
export const fontFamilies = {
  regular: 'PublicSans-Regular',
  semibold: 'PublicSans-SemiBold',
  bold: 'PublicSans-Bold',
};
export type FontWeight = keyof typeof fontFamilies;

/** `maxScale` limits the phone's text size so that a long word still fits a 320-point screen. */
export const typography = {
  largeTitle: { fontSize: 30, lineHeight: 36, weight: 'bold', maxScale: 1.3 },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.6 },
  headline: { fontSize: 18, lineHeight: 24, weight: 'semibold', maxScale: 1.9 },
  body: { fontSize: 17, lineHeight: 25, weight: 'regular', maxScale: 2 },
  secondary: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  label: { fontSize: 13, lineHeight: 18, weight: 'semibold', maxScale: 2 },
  headerTitle: { fontSize: 16, lineHeight: 20, weight: 'semibold', maxScale: 1.2 },
  tabLabel: { fontSize: 12, lineHeight: 16, weight: 'semibold', maxScale: 1.2 },
} as const;
export type TextVariant = keyof typeof typography;
