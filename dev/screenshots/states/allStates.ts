import type { ScreenState } from '../screenState';
import { HISTORY_STATES } from './historyStates';
import { COUNCIL_STATES } from './councilStates';
import { SHARED_STATES } from './sharedStates';
import { VERDICT_STATES } from './verdictStates';
import { DECISION_STATES } from './decisionStates';
import { HOME_STATES } from './homeStates';
import { SETTINGS_STATES } from './settingsStates';
import { PAYWALL_STATES } from './paywallStates';
import { SIGN_IN_STATES } from './signInStates';
import { WEB_STATES } from './webStates';

export const ALL_STATES: ScreenState[] = [
  ...SIGN_IN_STATES,
  ...HOME_STATES,
  ...COUNCIL_STATES,
  ...VERDICT_STATES,
  ...SHARED_STATES,
  ...HISTORY_STATES,
  ...SETTINGS_STATES,
  ...DECISION_STATES,
  ...PAYWALL_STATES,
  ...WEB_STATES,
];
