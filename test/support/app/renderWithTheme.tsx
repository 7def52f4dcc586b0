import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider } from '../../../src/theme/ThemeProvider';

function LightTheme({ children }: { children: ReactNode }) {
  return <ThemeProvider preference="light">{children}</ThemeProvider>;
}

export function renderWithTheme(element: ReactElement) {
  return render(element, { wrapper: LightTheme });
}
