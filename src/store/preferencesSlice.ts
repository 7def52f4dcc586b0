import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { THEME_PREFERENCES, type ThemePreference } from '../theme/themePreference';

export const preferencesStateSchema = z.object({ themePreference: z.enum(THEME_PREFERENCES) });

const initialState: z.infer<typeof preferencesStateSchema> = { themePreference: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themePreferenceChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.themePreference = payload;
    },
  },
  selectors: {
    selectThemePreference: (state) => state.themePreference,
  },
});

export const { themePreferenceChanged } = preferencesSlice.actions;
export const { selectThemePreference } = preferencesSlice.selectors;
