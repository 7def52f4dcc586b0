import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Council } from '@tercet/domain/council';
import { deleteApp } from 'firebase/app';
import type { HistoryContext } from '../../../src/store/councilPaging';
import { startCouncilSync } from '../../../src/store/councilSync';
import { createTestContext } from '../createTestContext';
import { createTestUser } from '../createTestUser';
import { writeCouncils } from '../writeCouncils';
import { createHistoryContext } from './createHistoryContext';
import { buildHistory, getCouncils } from './historyFixtures';

/** The store and the real Firebase SDK on the emulators, without any screen. Cleans up after each test. */
export function setUpHistoryClient() {
  const backend = createTestContext();
  const cleanups: (() => unknown)[] = [];

  afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
    await AsyncStorage.clear();
  });
  afterAll(() => backend.dispose());

  /** Signs in a new user who has `councilCount` councils on the server. */
  async function createClient(councilCount: number, overrides: Partial<Council> = {}) {
    const { userId } = await createTestUser(backend);
    const history = buildHistory(councilCount, { userId, ...overrides });
    await writeCouncils(backend.firestore, history);
    const context = createHistoryContext(backend.projectId, userId);
    cleanups.push(() => deleteApp(context.firebase.auth.app));
    return { context, history, councils: getCouncils(history) };
  }

  function startSync(context: HistoryContext) {
    cleanups.push(startCouncilSync(context));
  }

  return { backend, createClient, startSync };
}
