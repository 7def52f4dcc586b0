import { Appearance } from 'react-native';
import type { ThemePreference } from '../../theme/themePreference';

export function applySystemAppearance(preference: ThemePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
