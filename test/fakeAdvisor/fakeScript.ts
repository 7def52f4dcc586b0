import type { Advisor } from '@tercet/domain/advisors';
import type { ModelErrorCode } from '../../functions/src/models/modelError';

export type FakeRole = 'screening' | 'instinct' | 'synthesis' | Advisor;

export interface FakeStep {
  /** Total duration of the call. An advisor streams during it. */
  delayMs?: number;
  /**
   * `hang` sends nothing and `trickle` streams slowly; both end only on abort.
   * `network` streams half of an advisor's text before it fails.
   */
  fault?: 'hang' | 'trickle' | ModelErrorCode;
  /** Merged over the generated output. */
  output?: object;
}

/** An array holds one step per successive call of that role for one question. The last step repeats. */
export type FakeScript = Partial<Record<FakeRole, FakeStep | FakeStep[]>>;

export function selectStep(script: FakeScript, role: FakeRole, callIndex: number): FakeStep {
  const steps = [script[role] ?? []].flat();
  return steps[callIndex] ?? steps.at(-1) ?? {};
}
