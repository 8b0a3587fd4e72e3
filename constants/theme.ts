export type ColorScheme = 'light' | 'dark';

const sharedColors = {
  accent: '#FF7A1A',
  onAccent: '#16130F',
  // Walls stay lit in both schemes, so whatever is drawn on them has fixed colours too.
  wall: '#EFEBE3',
  floor: '#D8CBB4',
  onWall: '#16130F',
  onWallSecondary: '#655E54',
  artworkShadow: 'rgba(22, 19, 15, 0.28)',
  scrim: 'rgba(13, 12, 11, 0.55)',
};

const lightColors = {
  ...sharedColors,
  page: '#FBF8F2',
  card: '#FFFFFF',
  raised: '#F1EBDF',
  text: '#16130F',
  textSecondary: '#655E54',
  outline: 'rgba(22, 19, 15, 0.19)',
  fieldOutline: '#8F877A',
  accentText: '#A84300',
  accentSurface: '#FFE9D6',
  success: '#1B6E42',
  error: '#B92318',
  shadow: 'rgba(22, 19, 15, 0.14)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...sharedColors,
  page: '#0D0C0B',
  card: '#1C1A18',
  raised: '#2A2724',
  text: '#F6F1E7',
  textSecondary: '#A9A296',
  outline: 'rgba(246, 241, 231, 0.22)',
  fieldOutline: '#736C62',
  accentText: '#FF9A52',
  accentSurface: '#3A2413',
  success: '#5CCB8A',
  error: '#FF7468',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export const gutter = spacing.md;

export const radii = { control: 4, card: 6, sheet: 8 } as const;

/** For text in a bar of fixed height, such as a header or the tab bar. */
export const maxBarFontScale = 1.3;

export const pressedOpacity = 0.65;

export const outlineWidth = 1.5;

export const sizes = {
  buttonSmall: 36,
  touchTarget: 44,
  buttonLarge: 52,
  buttonShadow: 3,
  field: 48,
  tabBar: 62,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;

export const durationsMs = { transition: 220 } as const;

/** Android ignores `fontWeight` for fonts loaded at run time, so each weight is its own family. */
export const fonts = {
  serif: 'DMSerifDisplay_400Regular',
  serifItalic: 'DMSerifDisplay_400Regular_Italic',
  sans: 'DMSans_400Regular',
  sansItalic: 'DMSans_400Regular_Italic',
  sansBold: 'DMSans_600SemiBold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.serif, fontSize: 44, lineHeight: 52 },
  display: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fonts.serif, fontSize: 28, lineHeight: 34 },
  cardTitle: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 24 },
  large: { fontFamily: fonts.sans, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.sans, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.sansBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

/** How far each variant follows the system's text size. As on iOS and Android, large type grows least. */
export const maxFontScales: Record<TextVariant, number> = {
  figure: 1.2,
  display: 1.2,
  title: 1.3,
  cardTitle: 1.6,
  large: 1.8,
  body: 2,
  small: 2,
  caption: 2,
  label: 2,
};
