import type { Council } from '@tercet/domain/council';
import { backend } from '../app/backend';
import { createTestUser } from '../createTestUser';
import { writeCouncils } from '../writeCouncils';
import { buildHistory, getCouncils } from './historyFixtures';

/** A user of the launched app's project, with one finished council per entry, newest first. */
export async function createUserWithCouncils(councilOverrides: Partial<Council>[]) {
  const user = await createTestUser(backend);
  const history = buildHistory(councilOverrides.length, { userId: user.userId }).map(
    (details, index) => ({
      ...details,
      council: { ...details.council, ...councilOverrides[index] },
    }),
  );
  await writeCouncils(backend.firestore, history);
  return { user, councils: getCouncils(history) };
}
