import type { TextStyle } from 'react-native';

/** The argument for expo-font's `useFonts`. */
export const fontAssets = {
  BricolageGrotesque_700Bold: require('../../assets/fonts/BricolageGrotesque_700Bold.ttf'),
  BricolageGrotesque_800ExtraBold: require('../../assets/fonts/BricolageGrotesque_800ExtraBold.ttf'),
  SchibstedGrotesk_400Regular: require('../../assets/fonts/SchibstedGrotesk_400Regular.ttf'),
  SchibstedGrotesk_600SemiBold: require('../../assets/fonts/SchibstedGrotesk_600SemiBold.ttf'),
};

/** One family per weight: Android ignores a custom font when `fontWeight` is also set. */
export const fonts = {
  heading: 'BricolageGrotesque_700Bold',
  display: 'BricolageGrotesque_800ExtraBold',
  regular: 'SchibstedGrotesk_400Regular',
  strong: 'SchibstedGrotesk_600SemiBold',
} as const satisfies Record<string, keyof typeof fontAssets>;

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fonts.display, fontSize: 26, lineHeight: 31, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 27, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.heading, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  microStrong: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.strong,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper bounds on the system text size, for flowing text and for text inside a fixed shape. */
export const maxFontScales = { flowing: 2, fixed: 1.3 } as const;
