import type { Council } from '@tercet/domain/council';
import { buildCouncilDetails } from '../../support/councilFixtures';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { createTestUser } from '../../support/createTestUser';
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

/** A new project with one user who has one `complete` council. */
export async function createContextWithCouncil(): Promise<{
  context: TestContext;
  userId: string;
  councilId: string;
}> {
  const context = createTestContext();
  const { userId } = await createTestUser(context);
  return { context, userId, councilId: await createTestCouncil(context, userId) };
}
