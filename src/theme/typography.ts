import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  Literata_400Regular,
};

type FontStyle = TextStyle & { fontFamily: keyof typeof fontAssets };

// Each weight is a family of its own: Android does not select a loaded font by `fontWeight`.
export const typography = {
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subtitle: { fontFamily: 'Inter_800ExtraBold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 25 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  labelSmall: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 18 },
  description: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  heading: {
    fontFamily: 'Inter_800ExtraBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  scripture: { fontFamily: 'Literata_400Regular', fontSize: 17, lineHeight: 26 },
} as const satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof typography;

/**
 * Content doubles in size. Titles grow less, or they would break inside words, and so do fixed bars,
 * or they would leave no room for the content.
 */
export const maxFontScale = { content: 2, title: 1.5, bar: 1.3 } as const;
