import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { darkColors, lightColors, type Palette } from './colors';

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Palette) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useThemedStyles() {
    return useAppearance().isDark ? darkStyles : lightStyles;
  };
}
