import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';

import { getTheme, type AppTheme, type SectionTone } from '@/constants/theme';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns a hook that builds the style sheet once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<AppTheme, Styles>();
  return function useStyles() {
    const theme = useAppTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

/** Colors the header bands, buttons and chips among its descendants with `tone`. */
export function SectionTheme({ tone, children }: PropsWithChildren<{ tone: SectionTone }>) {
  const { dark } = useAppTheme();
  return <ThemeProvider theme={getTheme(dark, tone)}>{children}</ThemeProvider>;
}
