import type { Council } from '@tercet/domain/council';
import { buildCouncilDetails } from '../../support/councilFixtures';
import type { TestContext } from '../../support/createTestContext';
import { writeCouncils } from '../../support/writeCouncils';

/** Stores a council of `userId` with its runs and verdict, and returns its id. */
export async function createTestCouncil(
  { firestore }: TestContext,
  userId: string,
  overrides: Partial<Council> = {},
): Promise<string> {
  const details = buildCouncilDetails({ userId, ...overrides });
  await writeCouncils(firestore, [details]);
  return details.council.id;
}
