import { MIN_ADVISOR_COUNT } from '@tercet/domain/advisors';
import { verdictSummarySchema, type Tally, type Verdict } from '@tercet/domain/verdict';
import { getVerdictRef } from '../documentRefs';
import type { SynthesisInput } from '../models/advisorClient';
import { ModelError } from '../models/modelError';
import { anonymizeAnswers, collectAnswers, listAbsentAdvisors, type Answer } from './answers';
import { assembleVerdict } from './assembleVerdict';
import type { Attempt } from './attempt';
import { callWithFallback } from './callModel';
import type { CouncilChange } from './changeCouncil';
import { readRuns } from './storedRun';
import { tallyMergedOptions, tallyUserOptions } from './tallyAnswers';

/** `optionTally` is null for a question without options. Returns null when every provider fails. */
function requestVerdict(
  attempt: Attempt,
  answers: Answer[],
  absentAdvisors: Tally['absentAdvisors'],
  optionTally: Tally | null,
): Promise<Verdict | null> {
  const input: SynthesisInput = {
    ...attempt.input,
    answers: anonymizeAnswers(answers),
    result: optionTally && {
      recommendation: optionTally.recommendation,
      voteSplit: optionTally.voteSplit,
      tiedOptions: optionTally.tiedOptions,
    },
  };
  // A provider whose advisor just failed is the most likely to fail again, so it is tried last.
  const providers = [...answers, ...absentAdvisors].map(({ advisor }) => advisor);

  return callWithFallback(attempt, 'synthesis', providers, async (call) => {
    const { output, ...tokenCounts } = await attempt.client.requestSynthesis(input, call);
    const { mergedOptions } = output;
    const voteResult = optionTally ?? (mergedOptions && tallyMergedOptions(mergedOptions, answers));
    if (!voteResult) {
      throw new ModelError('invalid_output', 'mergedOptions is missing or contradicts the votes');
    }
    const verdict = assembleVerdict({ ...voteResult, absentAdvisors }, output, answers);
    return { output: verdict, ...tokenCounts };
  });
}

function buildCompletion({ councilId, councilRef }: Attempt, verdict: Verdict): CouncilChange {
  return {
    fields: {
      status: verdict.absentAdvisors.length === 0 ? 'complete' : 'partial',
      summary: verdictSummarySchema.parse(verdict),
    },
    addWrites: (batch) => batch.set(getVerdictRef(councilRef), { ...verdict, councilId }),
  };
}

/** Returns the change that ends a council whose advisors have all ended. */
export async function runSynthesis(attempt: Attempt): Promise<CouncilChange> {
  // The stored runs decide: they include an earlier attempt's answers and the outcome of a skip.
  const runs = await readRuns(attempt.councilRef);
  const answers = collectAnswers(runs);
  if (answers.length < MIN_ADVISOR_COUNT) {
    return { fields: { status: 'failed', failureReason: 'too_few_advisors' } };
  }

  const { options } = attempt.input;
  const absentAdvisors = listAbsentAdvisors(runs);
  const tally =
    options.length > 0 ? { ...tallyUserOptions(options, answers), absentAdvisors } : null;
  const [verdict] = await Promise.all([
    requestVerdict(attempt, answers, absentAdvisors, tally),
    attempt.commit(() => ({ fields: { status: 'synthesizing', tally } })),
  ]);
  if (!verdict) return { fields: { status: 'failed', failureReason: 'synthesis_unavailable' } };
  return buildCompletion(attempt, verdict);
}
