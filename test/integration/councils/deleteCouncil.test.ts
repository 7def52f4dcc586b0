import { deleteCouncil, removeCouncil } from '../../../functions/src/councils/deleteCouncil';
import { getUserRef } from '../../../functions/src/documentRefs';
import { reportVerdict } from '../../../functions/src/reports/reportVerdict';
import { createShareLink } from '../../../functions/src/sharing/createShareLink';
import { dumpBackend, listAllDocuments } from '../../support/dumpBackend';
import { createHarness, isWaitingOnlyForGemini } from './councilHarness';

it('deletes a council with its subcollections, links and reports', async () => {
  const harness = await createHarness();
  const { context, userId } = harness;
  const councilId = await harness.submitAndRun();
  await createShareLink(context, userId, { councilId });
  await reportVerdict(context, userId, { councilId, reason: 'other', comment: '' });

  await deleteCouncil(context, userId, { councilId });

  expect(await dumpBackend(context)).not.toContain(councilId);
});

it('leaves another council and its link', async () => {
  const harness = await createHarness();
  const { context, userId } = harness;
  const keptCouncilId = await harness.submitAndRun();
  const { token } = await createShareLink(context, userId, { councilId: keptCouncilId });

  await deleteCouncil(context, userId, { councilId: await harness.submitAndRun() });

  expect((await listAllDocuments(context)).map(({ path }) => path)).toEqual(
    expect.arrayContaining([`councils/${keptCouncilId}/verdict/current`, `shareLinks/${token}`]),
  );
});

it('refunds nothing for a finished council', async () => {
  const harness = await createHarness();
  const councilId = await harness.submitAndRun();

  await deleteCouncil(harness.context, harness.userId, { councilId });

  expect((await harness.readUsage()).freeUsedThisMonth).toBe(1);
});

it('cancels a running council, and its late replies re-create nothing', async () => {
  const harness = await createHarness({ script: { gemini: { fault: 'trickle' } } });
  const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);

  await deleteCouncil(harness.context, harness.userId, { councilId });
  await running;

  expect(await dumpBackend(harness.context)).not.toContain(councilId);
  expect((await harness.readUsage()).freeUsedThisMonth).toBe(0);
});

it('returns not-found for another user’s council and keeps it', async () => {
  const harness = await createHarness();
  const councilId = await harness.submit();

  await expect(deleteCouncil(harness.context, 'other-user', { councilId })).rejects.toMatchObject({
    code: 'not-found',
  });
  expect(await harness.countCouncils()).toBe(1);
});

describe('removeCouncil', () => {
  it('does not re-create a deleted user document', async () => {
    const harness = await createHarness({ script: { gemini: { fault: 'hang' } } });
    const { context, userId } = harness;
    const { councilId, running } = await harness.runUntil(isWaitingOnlyForGemini);
    await getUserRef(context.firestore, userId).delete();

    await removeCouncil(context, councilId);
    await running;

    expect((await listAllDocuments(context)).map(({ path }) => path)).toEqual(['config/flags']);
  });

  it('is safe to repeat', async () => {
    const harness = await createHarness();
    const councilId = await harness.submit();

    await removeCouncil(harness.context, councilId);
    await removeCouncil(harness.context, councilId);

    expect(await harness.readUsage()).toMatchObject({ unchargedToday: 1, reservations: [] });
  });
});
