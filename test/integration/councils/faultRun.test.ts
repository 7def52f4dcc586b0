import { findViolations } from '../../../bench/faults/findViolations';
import { runFaultRun } from '../../../bench/faults/runFaultRun';
import { getCouncilRef } from '../../../functions/src/documentRefs';
import { createHarness } from './councilHarness';

it('leaves no violation after 40 councils with faults from 20 concurrent users', async () => {
  const result = await runFaultRun({ councilCount: 40, userCount: 20, seed: 1 });

  expect(result).toMatchObject({ faultRunCouncilCount: 40, violations: [] });
});

describe('findViolations', () => {
  it('reports a council that is still active, and its reservation', async () => {
    const harness = await createHarness();
    const council = { councilId: await harness.submit(), userId: harness.userId, isDeleted: false };

    expect(await findViolations(harness.context.firestore, [council], new Map())).toEqual(
      expect.arrayContaining([
        expect.stringContaining('the status is terminal'),
        expect.stringContaining('no reservation remains'),
      ]),
    );
  });

  it('reports the subcollections of a deleted council', async () => {
    const harness = await createHarness();
    const { firestore } = harness.context;
    const councilId = await harness.submitAndRun();
    await getCouncilRef(firestore, councilId).delete();
    const council = { councilId, userId: harness.userId, isDeleted: true };

    expect(await findViolations(firestore, [council], new Map())).toContainEqual(
      expect.stringContaining('no orphan document remains'),
    );
  });
});
