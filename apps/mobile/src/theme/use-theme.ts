import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { darkPalette, lightPalette, type Palette } from './palette';
import { breakpoint } from './scale';

const systemPalette = () => (Appearance.getColorScheme() === 'light' ? lightPalette : darkPalette);

// One listener for the app, where `useColorScheme` would add one for every piece of text.
export const usePalette = create<Palette>(systemPalette);
Appearance.addChangeListener(() => usePalette.setState(systemPalette(), true));

/** Makes a hook that gives a style sheet in the current theme's colours. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
) {
  const sheets: Partial<Record<Palette['scheme'], Styles>> = {};
  const sheetFor = (palette: Palette) =>
    (sheets[palette.scheme] ??= StyleSheet.create(describe(palette)));
  return function useStyles(): Styles {
    return usePalette(sheetFor);
  };
}

export function useFits(layout: keyof typeof breakpoint): boolean {
  return useWindowDimensions().width >= breakpoint[layout];
}
