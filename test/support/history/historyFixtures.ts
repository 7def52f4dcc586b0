import type { Council, CouncilDetails } from '@tercet/domain/council';
import { MINUTE_MS } from '@tercet/domain/timeUnits';
import { buildCouncilDetails } from '../councilFixtures';

/** Finished councils a minute apart, newest first. The questions are "Question number 0?" and so on. */
export function buildHistory(
  councilCount: number,
  overrides: Partial<Council> = {},
): CouncilDetails[] {
  const nowMs = Date.now();
  return Array.from({ length: councilCount }, (_, index) =>
    buildCouncilDetails({
      question: `Question number ${index}?`,
      createdAt: nowMs - (index + 1) * MINUTE_MS,
      ...overrides,
    }),
  );
}

export function getCouncils(history: CouncilDetails[]): Council[] {
  return history.map(({ council }) => council);
}
