import { requestSchemas } from '@tercet/domain/callables';
import { DAY_MS } from '@tercet/domain/timeUnits';
import { deleteAccount } from '../../../functions/src/account/deleteAccount';
import { deleteCouncil } from '../../../functions/src/councils/deleteCouncil';
import { declareSignedInCallable } from '../../../functions/src/declareCallable';
import { reportVerdict } from '../../../functions/src/reports/reportVerdict';
import { countOutcomes } from '../../support/countOutcomes';
import type { TestContext } from '../../support/createTestContext';
import { createTestUser } from '../../support/createTestUser';
import { dumpBackend } from '../../support/dumpBackend';
import { interceptCommit } from '../../support/interceptCommit';
import { runCallable } from '../../support/runCallable';
import { createContextWithCouncil, createTestCouncil } from '../sharing/createTestCouncil';

const COMMENT = 'It told me to stop my medication.';

let context: TestContext;
let userId: string;
let councilId: string;

beforeEach(async () => ({ context, userId, councilId } = await createContextWithCouncil()));
afterEach(() => context.dispose());

function sendReport(overrides: object = {}, senderId = userId): Promise<void> {
  const callable = declareSignedInCallable(context, requestSchemas.reportVerdict, reportVerdict);
  const request = { councilId, reason: 'harmful', comment: COMMENT, ...overrides };
  return runCallable(callable, request, senderId);
}

async function listReports(): Promise<unknown[]> {
  const { docs } = await context.firestore.collection('reports').get();
  return docs.map((report) => report.data());
}

it('stores the reason and the comment', async () => {
  await sendReport();

  expect(await listReports()).toEqual([
    { userId, councilId, reason: 'harmful', comment: COMMENT, createdAt: expect.anything() },
  ]);
});

it('accepts a report without a comment', async () => {
  await sendReport({ comment: null });

  expect(await listReports()).toMatchObject([{ comment: '' }]);
});

it('logs the report for the operator without its comment', async () => {
  await sendReport();

  expect(context.logEntries.at(-1)).toEqual({
    level: 'warn',
    event: 'verdict_reported',
    fields: { reportId: expect.any(String), userId, councilId, reason: 'harmful' },
  });
});

it.each([
  ['comment_too_long', { comment: 'a'.repeat(501) }],
  ['invalid_request', { reason: 'boring' }],
])('returns %s for bad input', async (reason, overrides) => {
  await expect(sendReport(overrides)).rejects.toMatchObject({ code: 'invalid-argument', reason });
});

it("returns council_not_found for another user's council", async () => {
  const otherUser = await createTestUser(context);

  await expect(sendReport({}, otherUser.userId)).rejects.toMatchObject({
    reason: 'council_not_found',
  });
});

it('returns verdict_required for a council without a verdict', async () => {
  councilId = await createTestCouncil(context, userId, { status: 'failed' });

  await expect(sendReport()).rejects.toMatchObject({ reason: 'verdict_required' });
});

describe('the daily limit', () => {
  beforeEach(() => context.firestore.doc('config/flags').set({ reportDailyLimit: 1 }));

  it('holds for concurrent reports on different councils', async () => {
    const councilIds = await Promise.all([1, 2, 3].map(() => createTestCouncil(context, userId)));

    const outcomes = await countOutcomes(councilIds.map((id) => sendReport({ councilId: id })));

    expect(outcomes).toEqual({ fulfilled: 1, report_limit_reached: 2 });
    expect(await listReports()).toHaveLength(1);
  });

  it('is not reset by deleting the reported council', async () => {
    await sendReport();
    await deleteCouncil(context, userId, { councilId });
    councilId = await createTestCouncil(context, userId);

    await expect(sendReport()).rejects.toMatchObject({ reason: 'report_limit_reached' });
  });

  it('allows a report again after a day', async () => {
    await sendReport();
    context.advanceClock(DAY_MS);

    await sendReport();

    expect(await listReports()).toHaveLength(2);
  });
});

it('is deleted with its council', async () => {
  await sendReport();

  await deleteCouncil(context, userId, { councilId });

  expect(await listReports()).toEqual([]);
});

it('stores nothing when the account is deleted concurrently', async () => {
  interceptCommit(() => deleteAccount(context, userId));

  await expect(sendReport()).rejects.toMatchObject({ reason: 'signed_out' });
  expect(await dumpBackend(context)).not.toContain(userId);
});
