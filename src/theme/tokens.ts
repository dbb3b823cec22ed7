export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24, xl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { sm: 8, field: 12, control: 16, notice: 20, card: 24, sheet: 28, full: 999 } as const;

export const size = { touchTarget: 44, control: 52, row: 64, maxContentWidth: 640 } as const;

export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  score: { fontSize: 52, lineHeight: 58, fontFamily: fontFamily.bold, letterSpacing: -1.5 },
  display: { fontSize: 32, lineHeight: 39, fontFamily: fontFamily.bold, letterSpacing: -0.6 },
  title: { fontSize: 28, lineHeight: 35, fontFamily: fontFamily.bold, letterSpacing: -0.5 },
  headline: { fontSize: 24, lineHeight: 31, fontFamily: fontFamily.semiBold, letterSpacing: -0.3 },
  heading: { fontSize: 20, lineHeight: 27, fontFamily: fontFamily.semiBold, letterSpacing: -0.2 },
  subheading: { fontSize: 18, lineHeight: 25, fontFamily: fontFamily.semiBold },
  body: { fontSize: 16, lineHeight: 23, fontFamily: fontFamily.regular },
  bodyStrong: { fontSize: 16, lineHeight: 23, fontFamily: fontFamily.semiBold },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamily.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamily.semiBold },
  caption: { fontSize: 12, lineHeight: 17, fontFamily: fontFamily.medium },
} as const;
export type TextVariant = keyof typeof typography;
