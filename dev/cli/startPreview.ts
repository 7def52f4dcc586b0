import { waitUntil } from '../../test/support/waitUntil';
import type { OnCleanup } from './runCommand';
import { PREVIEW_URL, runExpo } from './runExpo';

const START_TIMEOUT_MS = 120_000;

/** Starts the Expo dev server, and resolves when the browser preview's bundle is built. */
export async function startPreview(onCleanup: OnCleanup): Promise<void> {
  void runExpo(onCleanup, { stdio: 'ignore' });
  const page = await waitUntil(() => fetch(PREVIEW_URL).catch(() => null), START_TIMEOUT_MS);
  const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  const bundle = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await bundle.text();
  if (!bundle.ok)
    throw new Error(`the preview bundle failed with status ${bundle.status}: ${body}`);
}
