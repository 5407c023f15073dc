import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { createTheme, type Theme } from '../theme/theme';
import { createRequiredContext } from './createRequiredContext';
import { useSettingValue } from './PreferencesContext';
import { useServices } from './ServicesContext';

export const [ThemeContext, useTheme] =
  createRequiredContext<Theme>('ThemeContext');

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useSettingValue('appearance');
  const accent = useSettingValue('accent');
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(scheme, accent), [scheme, accent]);
  const { setNativeColorScheme } = useServices();

  useEffect(() => {
    setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setNativeColorScheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}

/** Returns a hook for a style sheet that is built once per theme, not once per component. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
