export const colors = {
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',

  lime50: '#F7FEE7',
  lime100: '#D9F99E',
  lime300: '#BEF264',
  lime400: '#A3E635',
  lime600: '#65A30C',
  lime700: '#4C7B0C',
  lime800: '#3E6111',

  gray50: '#FAFAFA',
  gray100: '#F5F5F5',
  gray150: '#EEEEEE',
  gray200: '#E8EAEB',
  gray300: '#D5D7DA',
  gray500: '#717880',
  gray600: '#535862',
  gray700: '#414651',
  gray800: '#252B37',
  gray900: '#101828',

  blue50: '#F0F9FF',
  blue100: '#E0F2FE',
  blue700: '#026AA2',
  blue800: '#065986',
  blue900: '#0B4A6F',

  red50: '#FEF3F2',
  red100: '#FEE4E2',
  red300: '#FDA29B',
  red600: '#D92D20',
  red700: '#B42318',
  red900: '#7A271A',

  amber100: '#FFF0D1',

  /** Controls on the slate header. */
  translucentWhite: '#FFFFFF1F',
  /** Inactive indicators on photos and on the slate header. */
  mutedWhite: '#FFFFFF80',
  /** Labels on photos. */
  translucentDark: '#101828CC',
  mutedDark: '#10182880',
  mapCircleFill: '#BEF26459',
} as const;

export type ColorName = keyof typeof colors;

export const avatarColors = [
  { background: '#E9D7FE', foreground: '#53389E' },
  { background: '#FFE3B3', foreground: colors.red900 },
  { background: '#C7F3E6', foreground: '#125D56' },
  { background: '#FCDDEC', foreground: '#851651' },
  { background: colors.blue100, foreground: colors.blue800 },
  { background: colors.lime100, foreground: colors.lime800 },
] as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  /** The horizontal padding of every screen. */
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  small: 8,
  field: 12,
  card: 16,
  bubble: 18,
  /** A pill at the control height, which stays a rounded rectangle when its label wraps. */
  control: 24,
  sheet: 28,
  panel: 32,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  panelOverlap: 32,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 8px #1018280F',
  raised: '0 6px 20px #1018281A',
  floating: '0 2px 8px #10182833',
  footer: '0 -4px 12px #1018280F',
  segment: '0 1px 3px #10182829',
  focusRing: `0 0 0 4px ${colors.lime100}`,
  searchField: `1px 4px 0 ${colors.lime600}`,
} as const;

/** Props for `LinearGradient`. */
export const gradients = {
  slate: { colors: [colors.gray800, '#3B4760'], start: { x: 0.3, y: 0 }, end: { x: 0.7, y: 1 } },
  commute: { colors: ['#D2F0FE', '#E9D7FE'], start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
  lime: { colors: [colors.lime100, colors.lime400], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
  highlight: { colors: [colors.white, '#ECFCCB'], start: { x: 0.3, y: 0.8 }, end: { x: 1, y: 0 } },
  photoScrim: {
    colors: ['#101828A6', '#10182800'],
    start: { x: 0.5, y: 0 },
    end: { x: 0.5, y: 1 },
  },
} as const;

export const motion = {
  fastDurationMs: 180,
  standardDurationMs: 280,
  pulseDurationMs: 900,
  pressedOpacity: 0.7,
  disabledOpacity: 0.5,
} as const;

export const fontFamilies = {
  regular: 'HankenGrotesk_400Regular',
  medium: 'HankenGrotesk_500Medium',
  bold: 'HankenGrotesk_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  tab: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.medium },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  bodyLarge: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  heading: { fontSize: 18, lineHeight: 28, fontFamily: fontFamilies.bold },
  headingLarge: { fontSize: 20, lineHeight: 30, fontFamily: fontFamilies.bold },
  title: { fontSize: 24, lineHeight: 32, letterSpacing: -0.3, fontFamily: fontFamilies.bold },
} as const;

export type TextVariant = keyof typeof typography;

/** Thai and Devanagari stack marks above and below the letter, which a Latin line height clips. */
export const TALL_SCRIPT_LINE_HEIGHT_RATIO = 1.6;
