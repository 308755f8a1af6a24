import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Nunito_400Regular,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  Nunito_900Black,
  ScheherazadeNew_400Regular,
};

export const fonts = {
  regular: 'Nunito_400Regular',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
  arabic: 'ScheherazadeNew_400Regular',
} satisfies Record<string, keyof typeof fontAssets>;

/** Leaves room for the Uthmani text's stacked vowel and pause marks. */
export const ARABIC_LINE_HEIGHT_RATIO = 2.1;

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 56, lineHeight: 68 },
  headline: { fontFamily: fonts.black, fontSize: 32, lineHeight: 42 },
  title1: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 36 },
  title2: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30 },
  title3: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26 },
  title4: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 22 },
  translation: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 25 },
  translationStrong: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 25 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.extraBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
