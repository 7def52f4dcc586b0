import type { Advisor } from '@tercet/domain/advisors';
import type { CouncilInput } from '@tercet/domain/councilInput';
import type { Tally, Verdict } from '@tercet/domain/verdict';
import type { SynthesisInput } from '../models/advisorClient';
import { ModelError } from '../models/modelError';
import { anonymizeAnswers, type Answer } from './answers';
import { assembleVerdict } from './assembleVerdict';
import { callWithFallback, type CallScope } from './callModel';
import { tallyMergedOptions, tallyUserOptions } from './tallyAnswers';

/** What is known once every advisor has ended. */
export interface VoteRecord {
  input: CouncilInput;
  answers: Answer[];
  absentAdvisors: Tally['absentAdvisors'];
  /** Null for a question without options, whose tally needs the synthesizer's merge. */
  tally: Tally | null;
}

export function buildVoteRecord(
  input: CouncilInput,
  answers: Answer[],
  absentAdvisors: Tally['absentAdvisors'],
): VoteRecord {
  const { options } = input;
  const tally =
    options.length > 0 ? { ...tallyUserOptions(options, answers), absentAdvisors } : null;
  return { input, answers, absentAdvisors, tally };
}

/** Tries `providers` in order. Returns null when none gives a usable synthesis. */
export function requestVerdict(
  scope: CallScope,
  { input, answers, absentAdvisors, tally }: VoteRecord,
  providers: Advisor[],
): Promise<Verdict | null> {
  const synthesisInput: SynthesisInput = {
    ...input,
    answers: anonymizeAnswers(answers),
    result: tally && {
      recommendation: tally.recommendation,
      voteSplit: tally.voteSplit,
      tiedOptions: tally.tiedOptions,
    },
  };

  return callWithFallback(scope, 'synthesis', providers, async (call) => {
    const { output, ...tokenCounts } = await scope.client.requestSynthesis(synthesisInput, call);
    const { mergedOptions } = output;
    const voteResult = tally ?? (mergedOptions && tallyMergedOptions(mergedOptions, answers));
    if (!voteResult) {
      throw new ModelError('invalid_output', 'mergedOptions is missing or contradicts the votes');
    }
    const verdict = assembleVerdict({ ...voteResult, absentAdvisors }, output, answers);
    return { output: verdict, ...tokenCounts };
  });
}
