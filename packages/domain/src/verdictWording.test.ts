import { ADVISORS } from './advisors';
import { buildMergedTally, buildOptionTally } from './buildTally';
import type { Tally } from './verdict';
import * as wording from './verdictWording';

const OPTIONS = ['Rent', 'Buy', 'Wait'];

/** With two score lists, Gemini is absent because of a timeout. */
function buildTally(...scoreLists: number[][]): Tally {
  const votes = ADVISORS.slice(0, scoreLists.length).map((advisor, index) => ({
    advisor,
    optionScores: scoreLists[index] ?? [],
    statedOptionIndex: 0,
  }));
  return {
    ...buildOptionTally(OPTIONS, votes),
    absentAdvisors: votes.length === 2 ? [{ advisor: 'gemini', reason: 'timeout' }] : [],
  };
}

/** A 1–1 vote without options in which the synthesizer picked "Rent", which has a score of 7. */
function buildMergedSplit(rivalScore: number): Tally {
  const result = buildMergedTally(
    OPTIONS,
    [
      { advisor: 'gpt', optionScores: [7], topOptionIndex: 0 },
      { advisor: 'claude', optionScores: [null, rivalScore], topOptionIndex: 1 },
    ],
    0,
  );
  return { ...partial, ...result };
}

const unanimous = buildTally([9, 5, 1], [8, 5, 1], [7, 5, 1]);
const split = buildTally([9, 5, 1], [8, 5, 1], [6, 7, 1]);
const noMajority = buildTally([9, 5, 1], [6, 7, 1], [6, 5, 7]);
const partial = buildTally([9, 5, 1], [8, 5, 1]);
const tie = buildTally([9, 4, 1], [4, 9, 1]);

describe('headline', () => {
  it('is the recommendation when one option won', () => {
    expect([wording.formatHeadline(split), wording.formatTieNotice(split)]).toEqual(['Rent', null]);
  });

  it('is "Too close to call" with the tied options for a tie', () => {
    expect([wording.formatHeadline(tie), wording.formatTieNotice(tie)]).toEqual([
      'Too close to call',
      'Between “Rent” and “Buy”',
    ]);
  });
});

it.each([
  ['3–0 · All agree', unanimous],
  ['2–0 · Both agree', partial],
  ['2–1 · Split vote', split],
  ['1–1–1 · No majority', noMajority],
  ['1–1 · No majority', tie],
])('formats the vote line "%s"', (expectedLine, tally) => {
  expect(wording.formatVoteLine(tally)).toBe(expectedLine);
});

it.each([
  ['Based on 2 of 3 advisors', partial],
  [null, unanimous],
])('formats the partial notice %j', (expectedNotice, tally) => {
  expect(wording.formatPartialNotice(tally)).toBe(expectedNotice);
});

it('lists the advisors that are not absent', () => {
  expect(wording.getFinishedAdvisors(partial)).toEqual(['gpt', 'claude']);
});

it.each([
  ['All three chose this on their own.', unanimous],
  ['Gemini chose “Buy”.', split],
  ['Gemini timed out and did not vote.', partial],
  ['GPT chose “Rent”. Claude chose “Buy”. Gemini timed out and did not vote.', tie],
])('describes the votes as "%s"', (expectedText, tally) => {
  expect(wording.describeVotes(tally)).toBe(expectedText);
});

describe('formatShortlistNotice', () => {
  it.each([
    ['a majority with the highest score', split],
    ['a tie with the highest score', tie],
  ])('is null for %s', (_description, tally) => {
    expect(wording.formatShortlistNotice(tally)).toBeNull();
  });

  it.each([
    ['a majority', buildTally([6, 1, 5], [6, 1, 5], [0, 1, 10])],
    ['a tie', buildTally([9, 1, 8], [1, 9, 8])],
  ])('names an option with fewer votes and a higher score than %s', (_description, tally) => {
    expect(wording.formatShortlistNotice(tally)).toBe(
      '“Wait” has a higher average score, but fewer advisors put it first.',
    );
  });

  it('says that the score decided when nobody has a majority', () => {
    expect(wording.formatShortlistNotice(noMajority)).toBe(
      'No option won a majority, so the higher average score decided.',
    );
  });

  it('does not credit the score when the synthesizer picked among equal scores', () => {
    expect(wording.formatShortlistNotice(buildMergedSplit(7))).toBe(
      'No option won a majority, so the advisors’ reasoning decided.',
    );
  });

  it('names a higher-scored option with as many votes as the synthesizer’s pick', () => {
    expect(wording.formatShortlistNotice(buildMergedSplit(9))).toBe(
      'No option won a majority, so the advisors’ reasoning decided. “Buy” has a higher average score.',
    );
  });
});

it('describes the ring as agreement', () => {
  expect(wording.describeConsensus({ ...split, consensusScore: 61 })).toBe(
    'The advisors agree 61 percent.',
  );
});

it.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('joins %j as "%s"', (items, expectedText) => {
  expect(wording.joinWithAnd(items)).toBe(expectedText);
});
