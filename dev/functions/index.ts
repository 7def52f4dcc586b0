import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions';
import { describeError } from '../../functions/src/logger';
import { createDevContext, type DevSettings } from '../backend/createDevContext';
import { LOOPBACK_HOST } from '../backend/emulatorSettings';

// `startBackend` sets the variable. The emulator hides it while it discovers the functions.
const settings: DevSettings = process.env.TERCET_DEV_SETTINGS
  ? (JSON.parse(process.env.TERCET_DEV_SETTINGS) as DevSettings)
  : { host: LOOPBACK_HOST, modelSettings: null };

const context = createDevContext(initializeApp(), settings);

export = createFunctions({
  context,
  secrets: { signIn: [], models: [], billing: [] },
  // The emulator runs one trigger at a time, so awaiting a run would delay every other council.
  // It also ignores `retry`, so a failed run is repeated here once.
  superviseRun: (startRun) => {
    startRun()
      .catch(startRun)
      .catch((error: unknown) => context.logger.error('run_failed', describeError(error)));
    return Promise.resolve();
  },
});
