/** One family for each weight: Android cannot pick a weight from a font loaded at run time. */
export const fonts = {
  display: 'Fraunces_700Bold',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

const style = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typography = {
  display: style(fonts.display, 44, 54),
  hero: style(fonts.display, 30, 36),
  title: style(fonts.display, 28, 34),
  heading: style(fonts.display, 22, 28),
  figure: style(fonts.display, 20, 24),
  section: style(fonts.bold, 18, 24),
  subtitle: style(fonts.bold, 16, 22),
  lead: style(fonts.regular, 16, 22),
  body: style(fonts.regular, 14, 20),
  label: style(fonts.medium, 14, 20),
  strong: style(fonts.bold, 14, 20),
  caption: style(fonts.regular, 12, 17),
  captionStrong: style(fonts.bold, 12, 17),
  eyebrow: style(fonts.bold, 12, 16, 0.8),
};

export type TextVariant = keyof typeof typography;
