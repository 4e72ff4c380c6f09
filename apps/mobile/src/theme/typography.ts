import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fontFiles = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

// One family per weight: Android drops a loaded font when it is given a `fontWeight`.
export const font = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  hero: { fontFamily: font.bold, fontSize: 38, lineHeight: 44, letterSpacing: -1.2 },
  display: { fontFamily: font.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  title: { fontFamily: font.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.5 },
  heading: { fontFamily: font.semibold, fontSize: 18, lineHeight: 23, letterSpacing: -0.3 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  caps: {
    fontFamily: font.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tiny: { fontFamily: font.semibold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextKind = keyof typeof typeScale;
