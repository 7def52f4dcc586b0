import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import type { Page } from 'playwright-core';
import { createEmulatorClient, EMULATOR_API_KEY } from '../app/emulatorClient';
import type { AdminClient } from '../backend/adminClient';
import { LOOPBACK_HOST } from '../backend/emulatorSettings';

/** Puts a session where Firebase Auth keeps it, so that a state need not start at the sign-in screens. */
export async function storeBrowserSession(
  page: Page,
  backend: AdminClient,
  userId: string,
): Promise<void> {
  const { auth } = createEmulatorClient(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
  const { user } = await signInWithCustomToken(auth, await backend.auth.createCustomToken(userId));
  const key = `firebase:authUser:${EMULATOR_API_KEY}:[DEFAULT]`;
  await page.addInitScript(
    `localStorage.setItem(${JSON.stringify(key)}, ${JSON.stringify(JSON.stringify(user))})`,
  );
  await deleteApp(auth.app);
}
