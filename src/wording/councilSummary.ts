import { ADVISORS } from '@tercet/domain/advisors';
import type { Council, CouncilStatus } from '@tercet/domain/council';
import { isReviewDue } from '@tercet/domain/decisionRecord';
import {
  describeConsensus,
  formatHeadline,
  formatPartialNotice,
  formatVoteSplit,
} from '@tercet/domain/verdictWording';
import { formatRelativeDate } from './historyDates';

const STATUS_LABELS: Record<CouncilStatus, string> = {
  screening: 'Starting',
  running: 'Running',
  synthesizing: 'Writing the verdict',
  complete: 'Verdict ready',
  partial: 'Verdict ready',
  rejected: 'Not sent to advisors',
  failed: 'No verdict',
  cancelled: 'Cancelled',
};

export interface CouncilSummaryText {
  /** The recommendation, or the status of a council that has none. */
  headline: string;
  details: string[];
  partialNotice: string | null;
  decisionNotice: string | null;
}

function listDetails(council: Council, nowMs: number): string[] {
  if (council.status === 'running') {
    const doneCount = ADVISORS.filter((name) => council.advisorStatuses[name] === 'done').length;
    return [`${doneCount} of ${ADVISORS.length} done`];
  }
  const date = formatRelativeDate(council.createdAt, nowMs);
  return council.summary ? [formatVoteSplit(council.summary.voteSplit), date] : [date];
}

function formatDecisionNotice({ decisionRecord }: Council, nowMs: number): string | null {
  if (decisionRecord === null) return null;
  if (isReviewDue(decisionRecord, nowMs)) return 'Time to look back';
  return `You chose “${decisionRecord.chosenOption}”`;
}

/** What a list row says under the question. */
export function summarizeCouncil(council: Council, nowMs: number): CouncilSummaryText {
  const { summary, status } = council;
  return {
    headline: summary ? formatHeadline(summary) : STATUS_LABELS[status],
    details: listDetails(council, nowMs),
    partialNotice: summary && formatPartialNotice(summary),
    decisionNotice: formatDecisionNotice(council, nowMs),
  };
}

/** A list row as sentences, for screen readers. */
export function describeCouncil(council: Council, nowMs: number): string {
  const { headline, details, partialNotice, decisionNotice } = summarizeCouncil(council, nowMs);
  const facts = [headline, partialNotice, ...details, decisionNotice].filter(
    (fact) => fact !== null,
  );
  const consensus = council.summary ? ` ${describeConsensus(council.summary)}` : '';
  return `${council.question} ${facts.join(', ')}.${consensus}`;
}
