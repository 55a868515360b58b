import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { colorSchemes } from './tokens';
import { useColors } from './useColors';

/** Gives the navigators the app's colors, which show behind a screen during a transition. */
export function NavigationTheme({ children }: { children: ReactNode }) {
  const colors = useColors();
  const theme = useMemo(() => {
    const baseTheme = colors === colorSchemes.dark ? DarkTheme : DefaultTheme;
    const { primary, background, text, divider } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, text, card: background, border: divider },
    };
  }, [colors]);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
