import type { ScreenState } from '../screenState';
import { HOME_STATES } from './homeStates';
import { SIGN_IN_STATES } from './signInStates';

export const ALL_STATES: ScreenState[] = [...SIGN_IN_STATES, ...HOME_STATES];
