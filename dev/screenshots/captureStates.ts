import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { REPOSITORY_ROOT } from '../../scripts/repositoryRoot';
import { launchChromium } from '../../test/support/launchChromium';
import { SetupError } from '../backend/checkPrerequisites';
import { createStateContext } from './createStateContext';
import type { ScreenState } from './screenState';
import { SCREENSHOT_SETS, type ScreenshotSet } from './screenshotSets';
import { ALL_STATES } from './states/allStates';

const STEP_TIMEOUT_MS = 60_000;
const RENDER_DELAY_MS = 450;

// Logged by the browser or by libraries, not by the app's own code.
const THIRD_PARTY_MESSAGES = [
  /^Failed to load resource/,
  /@firebase\/firestore.*(Could not reach|WebChannelConnection)/s,
  /^\[Reanimated\] Reduced motion setting is enabled/,
  /^Invalid DOM property.*transform-origin/,
  /^props\.pointerEvents is deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /Disconnected from Metro|^WebSocket connection to/,
];

/** Writes the state in both themes, and returns what went wrong. */
async function captureState(
  browser: Browser,
  set: ScreenshotSet,
  state: ScreenState,
): Promise<string[]> {
  const page = await browser.newPage({
    viewport: set.viewport,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    locale: 'en-US',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const messages: string[] = [];
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) messages.push(message.text());
  });
  page.on('pageerror', (error) => messages.push(error.message));
  // Without Metro's sockets, an edit cannot reload the page in the middle of a state.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: set.insets });

  await state
    .prepare(createStateContext(page, set.input))
    .catch((error: unknown) => messages.push(String(error)));
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: path.join(
        REPOSITORY_ROOT,
        'screenshots',
        set.directoryName,
        `${state.name}.${colorScheme}.png`,
      ),
      fullPage: state.isFullPage,
    });
  }
  await page.close();

  const ignoredPatterns = state.expectedMessages
    ? [...THIRD_PARTY_MESSAGES, state.expectedMessages]
    : THIRD_PARTY_MESSAGES;
  return [...new Set(messages)].filter(
    (message) => !ignoredPatterns.some((pattern) => pattern.test(message)),
  );
}

/** Captures the states that the command line selects: `[--set <name>]... [<state name prefix>]...`. */
export async function captureStates(): Promise<number> {
  const { values, positionals: prefixes } = parseArgs({
    options: { set: { type: 'string', multiple: true, default: ['phone'] } },
    allowPositionals: true,
  });
  const states = ALL_STATES.filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (states.length === 0) throw new SetupError(`No state starts with ${prefixes.join(' or ')}.`);

  const browser = await launchChromium();
  let failureCount = 0;
  for (const setName of values.set) {
    const set = SCREENSHOT_SETS[setName];
    if (!set)
      throw new SetupError(`--set must be one of ${Object.keys(SCREENSHOT_SETS).join(', ')}.`);
    for (const state of states) {
      const problems = await captureState(browser, set, state);
      console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${setName} ${state.name}`);
      for (const problem of problems) console.log(`       ${problem.slice(0, 600)}`);
      if (problems.length > 0) failureCount += 1;
    }
  }
  await browser.close();
  return failureCount === 0 ? 0 : 1;
}
