import type { Council } from '@tercet/domain/council';
import type { DecisionRecord } from '@tercet/domain/decisionRecord';
import { buildCouncil } from '../../test/support/councilFixtures';
import { buildHistoryRows, type HistoryFilter } from './historyRows';
import { parseSearchTerms } from './searchText';

const nowMs = new Date(2027, 0, 10, 12).getTime();

function buildRecord(overrides: Partial<DecisionRecord>): DecisionRecord {
  return {
    chosenOption: 'Rent',
    decidedAt: 0,
    reviewAt: null,
    outcomeRating: null,
    outcomeNote: null,
    ...overrides,
  };
}

function findQuestions(councils: Council[], query: string, filter: HistoryFilter = 'all') {
  return buildHistoryRows(councils, { searchTerms: parseSearchTerms(query), filter, nowMs })
    .filter((row) => row.type === 'council')
    .map((row) => row.council.question);
}

it('puts one heading before each date group', () => {
  const councils = [
    new Date(2027, 0, 10, 0, 0),
    new Date(2027, 0, 9, 23, 59),
    new Date(2027, 0, 1),
    new Date(2026, 11, 31, 23, 59),
    new Date(2026, 0, 20),
  ].map((date) => buildCouncil({ createdAt: date.getTime() }));

  const rows = buildHistoryRows(councils, { searchTerms: [], filter: 'all', nowMs });

  expect(rows.map((row) => (row.type === 'heading' ? row.title : row.type))).toEqual([
    ...['Today', 'council'],
    ...['This month', 'council', 'council'],
    ...['December', 'council'],
    ...['January 2026', 'council'],
  ]);
});

describe('search', () => {
  const councils = ['Sell the Café?', 'Plan (A*) or plan B?', 'Sell the car?'].map((question) =>
    buildCouncil({ question }),
  );

  it('ignores case and accents', () => {
    expect(findQuestions(councils, 'CAFE')).toEqual(['Sell the Café?']);
  });

  it.each(['(', '*'])('treats %s as a literal character', (query) => {
    expect(findQuestions(councils, query)).toEqual(['Plan (A*) or plan B?']);
  });

  it('requires every word, in any order', () => {
    expect(findQuestions(councils, 'car sell')).toEqual(['Sell the car?']);
  });
});

describe('filters', () => {
  const councils = [
    buildCouncil({ question: 'undecided' }),
    buildCouncil({ question: 'partial', status: 'partial' }),
    buildCouncil({ question: 'cancelled', status: 'cancelled', summary: null }),
    buildCouncil({ question: 'due', decisionRecord: buildRecord({ reviewAt: nowMs }) }),
    buildCouncil({ question: 'later', decisionRecord: buildRecord({ reviewAt: nowMs + 1 }) }),
    buildCouncil({
      question: 'reviewed',
      decisionRecord: buildRecord({ reviewAt: 0, outcomeRating: 'positive' }),
    }),
  ];

  it('lists verdicts without a decision record as undecided', () => {
    expect(findQuestions(councils, '', 'undecided')).toEqual(['undecided', 'partial']);
  });

  it('lists unrated decisions whose date has come as to review', () => {
    expect(findQuestions(councils, '', 'toReview')).toEqual(['due']);
  });

  it('combines with the search', () => {
    expect(findQuestions(councils, 'al', 'undecided')).toEqual(['partial']);
  });
});
