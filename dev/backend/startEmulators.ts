import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import emulatorConfig from '../../firebase.dev.json';
import { REPOSITORY_ROOT } from '../../scripts/repositoryRoot';
import type { OnCleanup } from '../cli/runCommand';
import { SetupError } from './checkPrerequisites';
import type { DevSettings } from './createDevContext';
import { NO_METADATA_ENVIRONMENT } from './emulatorEnvironment';
import { LOOPBACK_HOST, PROJECT_ID } from './emulatorSettings';

export const LOG_FILE_NAME = 'backend.log';

const LAN_CONFIG_NAME = 'firebase.lan.local';

// Without these, the Firebase CLI waits for the network while it starts.
const OFFLINE_ENVIRONMENT = {
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

/** The CLI takes the listening address only from a config file. */
function writeLanConfig(): string {
  const config = structuredClone(emulatorConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const)
    config.emulators[name].host = '0.0.0.0';
  writeFileSync(path.join(REPOSITORY_ROOT, LAN_CONFIG_NAME), JSON.stringify(config));
  return LAN_CONFIG_NAME;
}

/** Resolves when the emulators are ready, and registers their shutdown at once. */
export function startEmulators(settings: DevSettings, onCleanup: OnCleanup): Promise<void> {
  const configName = settings.host === LOOPBACK_HOST ? 'firebase.dev.json' : writeLanConfig();
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--config',
      configName,
      '--project',
      PROJECT_ID,
      '--only',
      'auth,firestore,functions',
    ],
    {
      cwd: REPOSITORY_ROOT,
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        ...NO_METADATA_ENVIRONMENT,
        TERCET_DEV_SETTINGS: JSON.stringify(settings),
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      // In its own process group the CLI gets exactly one SIGINT. After a second it would leave Java running.
      detached: true,
    },
  );
  const exited = once(cli, 'exit').catch(() => undefined);
  onCleanup(() => {
    cli.kill('SIGINT');
    return exited;
  });

  const logFile = createWriteStream(path.join(REPOSITORY_ROOT, LOG_FILE_NAME));
  cli.stdout.pipe(logFile, { end: false });
  cli.stderr.pipe(logFile, { end: false });

  return new Promise((resolve, reject) => {
    const startError = new SetupError(`The emulators did not start. See ${LOG_FILE_NAME}.`);
    createInterface(cli.stdout).on('line', (line) => {
      if (line.includes('Failed to load function definition')) reject(startError);
      if (line.includes('All emulators ready')) resolve();
    });
    cli.on('exit', () => reject(startError));
    cli.on('error', () =>
      reject(
        new SetupError(
          'The Firebase CLI was not found on PATH. Run: npm install -g firebase-tools@14',
        ),
      ),
    );
  });
}
