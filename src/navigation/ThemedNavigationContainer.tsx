import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTheme } from '../context/ThemeContext';

export function ThemedNavigationContainer({
  children,
}: PropsWithChildren): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.canvas,
        card: colors.canvas,
      },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
