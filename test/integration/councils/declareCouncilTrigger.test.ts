import {
  declareCouncilTrigger,
  type CouncilCreatedEvent,
} from '../../../functions/src/councils/declareCouncilTrigger';
import { COUNCIL_DEADLINE_MS } from '../../../functions/src/councils/storedCouncil';
import { getCouncilRef } from '../../../functions/src/documentRefs';
import { createHarness, START_TIME_MS, type CouncilHarness } from './councilHarness';

function deliverEvent({ context }: CouncilHarness, councilId: string): Promise<void> {
  const trigger = declareCouncilTrigger(context, (startRun) => startRun(), []);
  const event = { params: { councilId }, time: new Date(START_TIME_MS).toISOString() };
  return trigger.run(event as CouncilCreatedEvent);
}

it('runs the council that the event names', async () => {
  const harness = await createHarness();
  const councilId = await harness.submit();

  await deliverEvent(harness, councilId);

  expect((await harness.readCouncil(councilId)).status).toBe('complete');
});

describe('for a council that fails on every delivery', () => {
  let harness: CouncilHarness;
  let councilId: string;

  beforeEach(async () => {
    harness = await createHarness();
    councilId = await harness.submit();
    await getCouncilRef(harness.context.firestore, councilId).update({ options: 'not an array' });
  });

  it('rejects before the deadline, so that the event is delivered again', async () => {
    await expect(deliverEvent(harness, councilId)).rejects.toThrow('council_attempt_failed');
  });

  it('resolves after the deadline, so that the deliveries end', async () => {
    harness.context.advanceClock(COUNCIL_DEADLINE_MS);

    await expect(deliverEvent(harness, councilId)).resolves.toBeUndefined();
  });
});
