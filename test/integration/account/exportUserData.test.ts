import type { ExportPage } from '@tercet/domain/callables';
import type { CouncilDetails } from '@tercet/domain/council';
import { EXPORT_PAGE_SIZE, exportUserData } from '../../../functions/src/account/exportUserData';
import { deleteCouncil } from '../../../functions/src/councils/deleteCouncil';
import { getSubscriptionRef } from '../../../functions/src/documentRefs';
import { buildCouncil, buildCouncilDetails } from '../../support/councilFixtures';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { createTestUser } from '../../support/createTestUser';
import { writeCouncils } from '../../support/writeCouncils';

const START_MS = Date.UTC(2027, 0, 1);

let context: TestContext;
let userId: string;
let email: string;

beforeEach(async () => {
  context = createTestContext();
  ({ userId, email } = await createTestUser(context));
});
afterEach(() => context.dispose());

/** Stores councils `intervalMs` apart, and returns them newest first. */
async function storeCouncils(count: number, intervalMs = 1000): Promise<CouncilDetails[]> {
  const councils = Array.from({ length: count }, (_, index) =>
    buildCouncilDetails({ userId, createdAt: START_MS - index * intervalMs }),
  );
  await writeCouncils(context.firestore, councils);
  return councils;
}

async function exportAllPages(cursor: string | null = null): Promise<ExportPage[]> {
  const page = await exportUserData(context, userId, { cursor });
  return page.nextCursor === null ? [page] : [page, ...(await exportAllPages(page.nextCursor))];
}

it('returns only the profile for a new account', async () => {
  expect(await exportUserData(context, userId, {})).toEqual({
    profile: expect.objectContaining({ id: userId, email, plan: 'free' }),
    subscription: null,
    totalCouncilCount: 0,
    councils: [],
    nextCursor: null,
  });
});

it('returns a council with its runs, Instinct, verdict and decision record', async () => {
  const decisionRecord = {
    chosenOption: 'Stay',
    decidedAt: START_MS,
    reviewAt: null,
    outcomeRating: 'positive',
    outcomeNote: 'I got the raise.',
  } as const;
  const details = buildCouncilDetails({ userId, decisionRecord });
  await writeCouncils(context.firestore, [details]);

  expect((await exportUserData(context, userId, {})).councils).toEqual([details]);
});

it('returns a council that has no subcollections', async () => {
  const council = buildCouncil({ userId, status: 'rejected', summary: null });
  const details = { council, runs: [], instinct: null, verdict: null };
  await writeCouncils(context.firestore, [details]);

  expect((await exportUserData(context, userId, {})).councils).toEqual([details]);
});

it('returns the subscription', async () => {
  const subscription = {
    userId,
    platform: 'ios',
    externalCustomerId: '2000000001',
    productId: 'tercet_pro_monthly',
    status: 'active',
  };
  await getSubscriptionRef(context.firestore, userId).set({
    ...subscription,
    currentPeriodEnd: new Date(START_MS),
  });

  const page = await exportUserData(context, userId, {});

  expect(page.subscription).toEqual({ ...subscription, currentPeriodEnd: START_MS });
});

it('returns every council once over several pages, newest first', async () => {
  const councils = await storeCouncils(2 * EXPORT_PAGE_SIZE + 1);

  const pages = await exportAllPages();

  expect(pages.map((page) => page.totalCouncilCount)).toEqual(Array(3).fill(councils.length));
  expect(pages.flatMap((page) => page.councils)).toEqual(councils);
});

it('returns no cursor when the last page is exactly full', async () => {
  await storeCouncils(EXPORT_PAGE_SIZE);

  expect(await exportAllPages()).toHaveLength(1);
});

it('loses no council when all have the same createdAt', async () => {
  await storeCouncils(EXPORT_PAGE_SIZE + 2, 0);

  const councils = (await exportAllPages()).flatMap((page) => page.councils);

  expect(new Set(councils.map(({ council }) => council.id)).size).toBe(EXPORT_PAGE_SIZE + 2);
});

it("continues after the cursor's council is deleted", async () => {
  const councils = await storeCouncils(EXPORT_PAGE_SIZE + 1);
  const { nextCursor } = await exportUserData(context, userId, {});
  await deleteCouncil(context, userId, { councilId: councils.at(-2)?.council.id ?? '' });

  const page = await exportUserData(context, userId, { cursor: nextCursor });

  expect(page.councils).toEqual(councils.slice(-1));
});

it("returns nothing of another user, even with that user's cursor", async () => {
  await storeCouncils(EXPORT_PAGE_SIZE + 1);
  const { nextCursor } = await exportUserData(context, userId, {});
  const otherUser = await createTestUser(context);

  const page = await exportUserData(context, otherUser.userId, { cursor: nextCursor });

  expect(page).toMatchObject({ profile: { id: otherUser.userId }, totalCouncilCount: 0 });
  expect(JSON.stringify(page)).not.toContain(userId);
});

it.each(['next', '1:0:../users/other', `${'9'.repeat(20)}:0:${'a'.repeat(36)}`])(
  'returns invalid_request for the cursor %j',
  async (cursor) => {
    await expect(exportUserData(context, userId, { cursor })).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  },
);
