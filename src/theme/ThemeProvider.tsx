import { darkColors, lightColors, type Colors } from '@tercet/tokens/colors';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemePreference } from './themePreference';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const THEMES = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
} as const satisfies Record<string, Theme>;

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
