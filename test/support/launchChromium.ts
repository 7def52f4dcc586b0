import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const OFFLINE_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : searchPath
        .split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
}

/** Starts the installed Chromium, headless and without its background network requests. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: OFFLINE_ARGUMENTS });
}
