import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Council } from '@tercet/domain/council';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { createEmulatorClient } from '../../../dev/app/emulatorClient';
import { LOOPBACK_HOST } from '../../../dev/backend/emulatorSettings';
import type { HistoryContext } from '../../../src/store/councilPaging';
import { startCouncilSync } from '../../../src/store/councilSync';
import { createAppStore } from '../../../src/store/createAppStore';
import { backend } from '../app/backend';
import { createTestUser } from '../createTestUser';
import { writeCouncils } from '../writeCouncils';
import { buildHistory, getCouncils } from './historyFixtures';

/** The store and the real Firebase SDK on the emulators, without any screen. Cleans up after each test. */
export function setUpHistoryClient() {
  const cleanups: (() => unknown)[] = [];

  afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
    await AsyncStorage.clear();
  });

  /** Signs in a new user who has `councilCount` councils on the server. */
  async function createClient(councilCount: number, overrides: Partial<Council> = {}) {
    const { userId } = await createTestUser(backend);
    const history = buildHistory(councilCount, { userId, ...overrides });
    await writeCouncils(backend.firestore, history);

    const firebase = createEmulatorClient(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
    cleanups.push(() => deleteApp(firebase.auth.app));
    await signInWithCustomToken(firebase.auth, await backend.auth.createCustomToken(userId));
    const store = createAppStore({ session: { userId, user: null } });
    return { context: { firebase, store, userId }, history, councils: getCouncils(history) };
  }

  function startSync(context: HistoryContext) {
    cleanups.push(startCouncilSync(context));
  }

  return { createClient, startSync };
}
