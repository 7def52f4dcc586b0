import { ADVISOR_NAMES, ADVISORS, type Advisor } from '@tercet/domain/advisors';
import type { Instinct } from '@tercet/domain/instinct';
import type { ShortlistEntry } from '@tercet/domain/verdict';

// Wording that only the app shows. What the public page also shows is in `verdictWording`.

export const INSTINCT_KIND_LABELS: Record<Instinct['kind'], string> = {
  taste: 'A matter of taste',
  facts: 'A matter of facts',
  mixed: 'Taste and facts',
};

export function explainConsensus(hasOptions: boolean): string {
  const method = hasOptions
    ? 'The score is the share of advisors who put this option first, lowered when their scores are far apart.'
    : 'The score is the share of advisors whose own recommendation matches this one.';
  return `${method} It shows how much they agree, not whether they are right.`;
}

function describeVote(advisor: Advisor, { votes }: ShortlistEntry): string {
  const vote = votes.find((candidate) => candidate.advisor === advisor);
  const score = vote?.score ?? null;
  const scoreText = score === null ? 'gave no score' : `gave ${score} out of 10`;
  return `${ADVISOR_NAMES[advisor]} ${scoreText}${vote?.choice ? ', its top choice' : ''}.`;
}

/** An option row as sentences, for screen readers. */
export function describeShortlistEntry(entry: ShortlistEntry): string {
  const votes = ADVISORS.map((advisor) => describeVote(advisor, entry));
  return [`${entry.option}: ${entry.score} out of 100.`, ...votes].join(' ');
}
