import { MIN_ADVISOR_COUNT } from '@tercet/domain/advisors';
import { verdictSummarySchema, type Verdict } from '@tercet/domain/verdict';
import { getVerdictRef } from '../documentRefs';
import { collectAnswers, listAbsentAdvisors } from './answers';
import type { Attempt } from './attempt';
import type { CouncilChange } from './changeCouncil';
import { buildVoteRecord, requestVerdict } from './requestVerdict';
import { readRuns } from './storedRun';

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

  const absentAdvisors = listAbsentAdvisors(runs);
  const votes = buildVoteRecord(attempt.input, answers, absentAdvisors);
  // A provider whose advisor just failed is the most likely to fail again, so it is tried last.
  const providers = [...answers, ...absentAdvisors].map(({ advisor }) => advisor);
  const [verdict] = await Promise.all([
    requestVerdict(attempt, votes, providers),
    attempt.commitChange(() => ({ fields: { status: 'synthesizing', tally: votes.tally } })),
  ]);
  if (!verdict) return { fields: { status: 'failed', failureReason: 'synthesis_unavailable' } };
  return buildCompletion(attempt, verdict);
}
