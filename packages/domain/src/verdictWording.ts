import { ADVISOR_NAMES, ADVISORS, type Advisor } from './advisors';
import type { ShortlistEntry, Tally, Verdict, VerdictSummary } from './verdict';

export const TAGLINE = 'Three AI advisors. One clear verdict.';
export const DISCLAIMER =
  'AI-generated. This is not professional financial, legal or medical advice.';
export const CONSENSUS_CAPTION = 'Consensus, not certainty';
const TIE_HEADLINE = 'Too close to call';
export const NO_AGREEMENT_TEXT = 'The advisors had no point in common.';
export const NO_DISAGREEMENT_TEXT = 'The advisors raised no disagreement.';

export const SECTION_TITLES = {
  options: 'Options',
  agreed: 'Agreed',
  disagreements: 'Disagreements',
  beforeYouDecide: 'Before you decide',
} as const;

export const CHECKLIST_TITLES = {
  reversalCondition: 'What would change this',
  primaryRisk: 'Biggest risk',
  firstAction: 'First step',
  missingFacts: 'What the advisors didn’t know',
} as const satisfies Partial<Record<keyof Verdict, string>>;

const LOW_CONSENSUS_THRESHOLD = 50;

const ABSENCE_TEXTS = {
  timeout: 'timed out and did not vote',
  skipped: 'was skipped and did not vote',
  error: 'could not answer and did not vote',
} as const;

/** "A", "A and B", "A, B and C". Hermes has no `Intl.ListFormat`. */
export function joinWithAnd(items: string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}

function quoteText(text: string): string {
  return `“${text}”`;
}

function getVoteCounts(voteSplit: string): number[] {
  return voteSplit.split('–').map(Number);
}

export function isTie(summary: VerdictSummary): boolean {
  return summary.tiedOptions.length > 0;
}

export function isLowConsensus(consensusScore: number): boolean {
  return consensusScore < LOW_CONSENSUS_THRESHOLD;
}

export function formatEyebrow(summary: VerdictSummary): string {
  return isTie(summary) ? 'Result' : 'Recommendation';
}

export function formatHeadline(summary: VerdictSummary): string {
  return isTie(summary) ? TIE_HEADLINE : summary.recommendation;
}

/** Names the tied options under the headline. Null when one option won. */
export function formatTieNotice(summary: VerdictSummary): string | null {
  return isTie(summary) ? `Between ${joinWithAnd(summary.tiedOptions.map(quoteText))}` : null;
}

export function formatPartialNotice({ advisorsUsed }: VerdictSummary): string | null {
  if (advisorsUsed === ADVISORS.length) return null;
  return `Based on ${advisorsUsed} of ${ADVISORS.length} advisors`;
}

/** A unanimous split is stored as "3" and shown as "3–0". */
export function formatVoteSplit(voteSplit: string): string {
  return getVoteCounts(voteSplit).length === 1 ? `${voteSplit}–0` : voteSplit;
}

function describeVoteSplit({ voteSplit, advisorsUsed }: VerdictSummary): string {
  const [topCount = 0] = getVoteCounts(voteSplit);
  if (topCount === advisorsUsed) return advisorsUsed === 2 ? 'Both agree' : 'All agree';
  return topCount * 2 > advisorsUsed ? 'Split vote' : 'No majority';
}

/** "2–1 · Split vote" */
export function formatVoteLine(summary: VerdictSummary): string {
  return `${formatVoteSplit(summary.voteSplit)} · ${describeVoteSplit(summary)}`;
}

/** The ring as a sentence, for screen readers. */
export function describeConsensus({ consensusScore }: VerdictSummary): string {
  return `The advisors agree ${consensusScore} percent.`;
}

export function getFinishedAdvisors({ absentAdvisors }: Tally): Advisor[] {
  return ADVISORS.filter((advisor) => !absentAdvisors.some((absent) => absent.advisor === advisor));
}

function describeVoters({ option, votes }: ShortlistEntry): string[] {
  const names = votes.filter((vote) => vote.choice).map((vote) => ADVISOR_NAMES[vote.advisor]);
  return names.length === 0 ? [] : [`${joinWithAnd(names)} chose ${quoteText(option)}.`];
}

/** Who dissented and who did not vote, shown under the vote line. */
export function describeVotes(tally: Tally): string {
  const listedEntries = isTie(tally) ? tally.shortlist : tally.shortlist.slice(1);
  const sentences = [
    ...listedEntries.flatMap(describeVoters),
    ...tally.absentAdvisors.map(
      ({ advisor, reason }) => `${ADVISOR_NAMES[advisor]} ${ABSENCE_TEXTS[reason]}.`,
    ),
  ];
  return sentences.length === 0 ? 'All three chose this on their own.' : sentences.join(' ');
}

/** The disagreement that code adds when the synthesizer reports none for a split vote. */
export function describeDissent(recommendation: string): string {
  return `Would choose ${quoteText(recommendation)} instead.`;
}

function countChoices({ votes }: ShortlistEntry): number {
  return votes.filter((vote) => vote.choice).length;
}

/** Explains a recommendation that has no majority or not the highest score. Null otherwise. */
export function formatShortlistNotice(tally: Tally): string | null {
  const [recommended, runnerUp] = tally.shortlist;
  if (!recommended || !runnerUp) return null;
  const hasHigherScore = runnerUp.score > recommended.score;
  if (hasHigherScore && countChoices(runnerUp) < countChoices(recommended)) {
    return `${quoteText(runnerUp.option)} has a higher average score, but fewer advisors put it first.`;
  }
  if (isTie(tally) || countChoices(recommended) * 2 > tally.advisorsUsed) return null;

  // Without the user's options, the synthesizer picks among the options that have equal votes.
  if (hasHigherScore) {
    return `No option won a majority, so the advisors’ reasoning decided. ${quoteText(runnerUp.option)} has a higher average score.`;
  }
  const hasEqualRival = tally.shortlist
    .slice(1)
    .some((entry) => entry.score === recommended.score && countChoices(entry) > 0);
  return hasEqualRival
    ? 'No option won a majority, so the advisors’ reasoning decided.'
    : 'No option won a majority, so the higher average score decided.';
}
