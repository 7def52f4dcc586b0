import { ADVISORS } from '@tercet/domain/advisors';
import type { Council } from '@tercet/domain/council';
import type { CouncilInput } from '@tercet/domain/councilInput';
import type { ScreeningOutput } from '../models/advisorClient';
import { callWithFallback, type CallScope } from './callModel';

export type Rejection = Pick<Council, 'status' | 'rejectionCategory' | 'rejectReason'>;

/** Returns null when no provider could screen the question. */
export function screenQuestion(
  scope: CallScope,
  { question, options }: CouncilInput,
): Promise<ScreeningOutput | null> {
  return callWithFallback(scope, 'screening', ADVISORS, (call) =>
    scope.client.screenQuestion({ question, options }, call),
  );
}

/** Returns null for a valid question. */
export function buildRejection(screening: ScreeningOutput): Rejection | null {
  if (screening.result === 'valid') return null;
  return {
    status: 'rejected',
    rejectionCategory: screening.result,
    rejectReason: screening.result === 'junk' ? screening.reason : null,
  };
}
