import {StyleSheet, useColorScheme} from 'react-native';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#EBF6FB',
  navigationBar: '#0672AE',
  onNavigationBar: '#FFFFFF',
  accent: '#0672AE',
  onAccent: '#FFFFFF',
  text: '#000000',
  secondaryText: '#626466',
  separator: '#C0C0C0',
  success: '#017A3E',
  warning: '#9A5B00',
  error: '#C81E1E',
  voice: '#6B3FC4',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#090909',
  surface: '#14191D',
  navigationBar: '#064A70',
  onNavigationBar: '#FFFFFF',
  accent: '#3FB9F2',
  onAccent: '#001824',
  text: '#FFFFFF',
  secondaryText: '#A8A8A8',
  separator: '#2E3338',
  success: '#3ECF7C',
  warning: '#F5B942',
  error: '#FF6B6B',
  voice: '#B79CFF',
};

/** The slate and the viewfinder look the same in both schemes. */
export const SLATE_COLORS = {
  background: '#000000',
  control: '#22262A',
  running: '#FFFFFF',
  held: '#FFD84A',
  ready: '#3ECF7C',
  flash: '#FFFFFF',
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Creates a style sheet per scheme at module load, and returns a hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
