import { palettes, type Palette, type Scheme } from '@sdt/design';
import { StyleSheet, useColorScheme } from 'react-native';

/** The colours of the system's present scheme. */
export function useTheme(): { scheme: Scheme; colors: Palette } {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { scheme, colors: palettes[scheme] };
}

/** Builds a style sheet once for each scheme, and returns the hook that picks one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
