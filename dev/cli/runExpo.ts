import type { StdioOptions } from 'node:child_process';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../../scripts/repositoryRoot';
import { LOOPBACK_HOST, PORTS } from '../backend/emulatorSettings';
import type { OnCleanup } from './runCommand';
import { runNodeProgram } from './runNodeProgram';

export const PREVIEW_URL = `http://localhost:${PORTS.metro}`;

interface ExpoOptions {
  host?: string;
  hasSampleAnswers?: boolean;
  stdio?: StdioOptions;
}

/** Runs the Expo dev server on the dev entry until it exits. */
export function runExpo(
  onCleanup: OnCleanup,
  { host = LOOPBACK_HOST, hasSampleAnswers = true, stdio = 'inherit' }: ExpoOptions = {},
): Promise<number> {
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return runNodeProgram(
    onCleanup,
    'expo/bin/cli',
    ['start', '--dev-client', hostFlag, '--port', String(PORTS.metro)],
    {
      cwd: path.join(REPOSITORY_ROOT, 'dev'),
      stdio,
      env: {
        ...process.env,
        // With CI set, Metro does not watch files.
        CI: undefined,
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? undefined : '1',
        TERCET_DEV_HOST: host,
        TERCET_SAMPLE_ANSWERS: String(hasSampleAnswers),
      },
    },
  );
}
