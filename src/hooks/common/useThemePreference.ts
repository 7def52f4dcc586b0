import { useEffect } from 'react';
import { selectThemePreference } from '../../store/preferencesSlice';
import type { ThemePreference } from '../../theme/themePreference';
import { useAppSelector } from './storeHooks';
import { useServices } from './useServices';

/** Returns the user's theme preference, and keeps the system appearance in step with it. */
export function useThemePreference(): ThemePreference {
  const { applySystemAppearance } = useServices();
  const preference = useAppSelector(selectThemePreference);
  useEffect(() => applySystemAppearance(preference), [applySystemAppearance, preference]);
  return preference;
}
