import {
  isAdvisorPending,
  SKIPPED_ERROR_CODE,
  type AdvisorRun,
  type AdvisorStatus,
} from '@tercet/domain/advisorRun';
import { ADVISOR_NAMES, ADVISORS } from '@tercet/domain/advisors';
import type { Council } from '@tercet/domain/council';
import { describeEnding } from './councilEndings';

export type AdvisorState = AdvisorStatus | 'skipped';

export const ADVISOR_STATE_LABELS: Record<AdvisorState, string> = {
  waiting: 'Waiting',
  thinking: 'Thinking',
  done: 'Done',
  timeout: 'Timed out',
  error: 'Failed',
  skipped: 'Skipped',
};

/** Why an advisor has no vote. */
export const ABSENCE_EXPLANATIONS: Partial<Record<AdvisorState, string>> = {
  timeout: 'Didn’t answer in time, so it has no vote.',
  error: 'Couldn’t answer, so it has no vote.',
  skipped: 'You went ahead without it, so it has no vote.',
};

export function getAdvisorState({ status, errorCode }: AdvisorRun): AdvisorState {
  return errorCode === SKIPPED_ERROR_CODE ? 'skipped' : status;
}

/** "Scored it 8 out of 10" */
export function describeTopScore({ recommendation, optionVotes }: AdvisorRun): string | null {
  const topVote = optionVotes?.find((vote) => vote.option === recommendation);
  return topVote ? `Scored it ${topVote.score} out of 10` : null;
}

/** The line break after a heading or a list item that ends without punctuation. */
const UNPUNCTUATED_LINE_BREAK = /([^\s.,:;!?]) *\n(?=\s*\S)/g;

/** Partial Markdown as one line of plain text. A marker can be unclosed, so no parser applies. */
export function formatLiveText(markdown: string): string {
  return markdown
    .replace(/^ *(#+|>|[-+*]|\d+\.)\s/gm, ' ')
    .replace(/[*`]/g, '')
    .replace(UNPUNCTUATED_LINE_BREAK, '$1 · ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** What screen readers hear about a change. Null when no advisor and no council has ended. */
export function describeProgress(previous: Council, current: Council): string | null {
  const ending = describeEnding(current);
  if (ending) return previous.status === current.status ? null : ending.title;

  const sentences = ADVISORS.flatMap((advisor) => {
    const status = current.advisorStatuses[advisor];
    if (isAdvisorPending(status) || status === previous.advisorStatuses[advisor]) return [];
    return `${ADVISOR_NAMES[advisor]} ${status === 'done' ? 'is done' : 'did not finish'}.`;
  });
  return sentences.length === 0 ? null : sentences.join(' ');
}
