import { isVerdictStatus, type Council } from '@tercet/domain/council';
import { isReviewDue } from '@tercet/domain/decisionRecord';
import { getDateGroup } from './historyDates';
import { foldText } from './searchText';

export const HISTORY_FILTERS = ['all', 'undecided', 'toReview'] as const;

export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

export interface HistoryCriteria {
  searchTerms: string[];
  filter: HistoryFilter;
  nowMs: number;
}

export type HistoryRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'council'; key: string; council: Council };

const FILTER_PREDICATES: Record<HistoryFilter, (council: Council, nowMs: number) => boolean> = {
  all: () => true,
  undecided: ({ status, decisionRecord }) => isVerdictStatus(status) && decisionRecord === null,
  toReview: ({ decisionRecord }, nowMs) => isReviewDue(decisionRecord, nowMs),
};

// Folding thousands of questions takes longer than a frame, so each is folded once, when it is
// first listed, and never during a keystroke.
const foldedQuestions = new WeakMap<Council, string>();

function getFoldedQuestion(council: Council): string {
  let foldedQuestion = foldedQuestions.get(council);
  if (foldedQuestion === undefined) {
    foldedQuestion = foldText(council.question);
    foldedQuestions.set(council, foldedQuestion);
  }
  return foldedQuestion;
}

/** The councils that meet `criteria`, with a heading before each date group. `councils` is newest first. */
export function buildHistoryRows(
  councils: Council[],
  { searchTerms, filter, nowMs }: HistoryCriteria,
): HistoryRow[] {
  const matches = councils.filter((council) => {
    const foldedQuestion = getFoldedQuestion(council);
    return (
      FILTER_PREDICATES[filter](council, nowMs) &&
      searchTerms.every((term) => foldedQuestion.includes(term))
    );
  });

  const rows: HistoryRow[] = [];
  let groupStartMs = Infinity;
  for (const council of matches) {
    if (council.createdAt < groupStartMs) {
      const { title, startMs } = getDateGroup(council.createdAt, nowMs);
      rows.push({ type: 'heading', key: title, title });
      groupStartMs = startMs;
    }
    rows.push({ type: 'council', key: council.id, council });
  }
  return rows;
}
