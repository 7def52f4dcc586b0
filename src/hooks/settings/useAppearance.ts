import { useState } from 'react';
import { selectThemePreference, themePreferenceChanged } from '../../store/preferencesSlice';
import type { ThemePreference } from '../../theme/themePreference';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';

interface Appearance {
  openSheet: () => void;
  sheet: {
    isVisible: boolean;
    preference: ThemePreference;
    onSelect: (preference: ThemePreference) => void;
    onClose: () => void;
  };
}

export function useAppearance(): Appearance {
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectThemePreference);
  const [isVisible, setIsVisible] = useState(false);

  function selectPreference(newPreference: ThemePreference): void {
    dispatch(themePreferenceChanged(newPreference));
    setIsVisible(false);
  }

  return {
    openSheet: () => setIsVisible(true),
    sheet: {
      isVisible,
      preference,
      onSelect: selectPreference,
      onClose: () => setIsVisible(false),
    },
  };
}
