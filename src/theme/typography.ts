import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names that Android resolves. */
export const fonts = {
  headingMedium: 'Archivo-Medium',
  heading: 'Archivo-SemiBold',
  headingBold: 'Archivo-Bold',
  body: 'Lato-Regular',
  bodyBold: 'Lato-Bold',
};

export const typography = {
  display: { fontFamily: fonts.headingBold, fontSize: 32, lineHeight: 38 },
  title: {
    fontFamily: fonts.heading,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  subheading: { fontFamily: fonts.heading, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.headingMedium, fontSize: 14, lineHeight: 18 },
  overline: {
    fontFamily: fonts.heading,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: fonts.bodyBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fonts.bodyBold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Titles start large, so they follow the system font size less far than text does. */
export function getMaxFontScale(variant: TextVariant): number {
  return variant === 'display' || variant === 'title' ? 1.5 : 2;
}
