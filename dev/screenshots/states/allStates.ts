import type { ScreenState } from '../screenState';
import { HISTORY_STATES } from './historyStates';
import { HOME_STATES } from './homeStates';
import { SETTINGS_STATES } from './settingsStates';
import { SIGN_IN_STATES } from './signInStates';

export const ALL_STATES: ScreenState[] = [
  ...SIGN_IN_STATES,
  ...HOME_STATES,
  ...HISTORY_STATES,
  ...SETTINGS_STATES,
];
