import type { ExportPage } from '@tercet/domain/callables';
import type { CouncilDetails } from '@tercet/domain/council';
import { buildHistory } from '../../../test/support/history/historyFixtures';
import { buildDataExport } from './buildDataExport';

const TIME_MS = Date.UTC(2027, 0, 10, 12);
const PAGE_SIZE = 50;

function createPageSource(councils: CouncilDetails[]) {
  return jest.fn(async (cursor: string | null): Promise<ExportPage> => {
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      profile: {
        id: 'test-user',
        email: 'sam@example.com',
        createdAt: TIME_MS,
        plan: 'pro',
        planExpiresAt: TIME_MS,
        freeUsedThisMonth: 0,
        monthKey: '2027-01',
        aiConsentAt: TIME_MS,
        billingAccountId: 'billing-account',
      },
      subscription: {
        userId: 'test-user',
        platform: 'ios',
        externalCustomerId: 'transaction',
        productId: 'product',
        status: 'active',
        currentPeriodEnd: TIME_MS,
      },
      totalCouncilCount: councils.length,
      councils: councils.slice(Number(cursor), endIndex),
      nextCursor: endIndex < councils.length ? String(endIndex) : null,
    };
  });
}

async function runExport(councils: CouncilDetails[]) {
  const onProgress = jest.fn();
  const { signal } = new AbortController();
  const json = await buildDataExport({ fetchPage: createPageSource(councils), onProgress, signal });
  return { json: json ?? '', fractions: onProgress.mock.calls.flat() };
}

it('joins the pages of 5,000 councils in order', async () => {
  const history = buildHistory(5000);
  const { json } = await runExport(history);
  const exportedIds = JSON.parse(json).councils.map(({ council }: CouncilDetails) => council.id);
  expect(exportedIds).toEqual(history.map(({ council }) => council.id));
});

it('writes every time as an ISO date', async () => {
  const decisionRecord = {
    chosenOption: 'Rent',
    decidedAt: TIME_MS,
    reviewAt: TIME_MS,
    outcomeRating: null,
    outcomeNote: null,
  };
  const { json } = await runExport(buildHistory(1, { decisionRecord }));
  expect(JSON.parse(json).profile.createdAt).toBe('2027-01-10T12:00:00.000Z');
  expect(json).not.toMatch(/: \d{13}/);
});

it('reports progress after each page', async () => {
  expect((await runExport(buildHistory(125))).fractions).toEqual([0.4, 0.8, 1]);
});

it('exports the profile of a user without councils', async () => {
  expect(JSON.parse((await runExport([])).json)).toMatchObject({
    profile: { email: 'sam@example.com' },
    councils: [],
  });
});

it('returns null and requests no further page after an abort', async () => {
  const controller = new AbortController();
  const fetchPage = createPageSource(buildHistory(125));
  const pendingJson = buildDataExport({
    fetchPage,
    onProgress: jest.fn(),
    signal: controller.signal,
  });
  controller.abort();
  expect(await pendingJson).toBeNull();
  expect(fetchPage).toHaveBeenCalledTimes(1);
});
