import fc from 'fast-check';
import { ADVISORS } from './advisors';
import { computeVoteTally, findTopOptionIndex, type AdvisorVote } from './voteTally';
import vectors from './voteTallyVectors.json';

const votesArbitrary: fc.Arbitrary<AdvisorVote[]> = fc
  .tuple(fc.integer({ min: 2, max: 3 }), fc.integer({ min: 2, max: 5 }))
  .chain(([advisorCount, optionCount]) =>
    fc.tuple(
      ...ADVISORS.slice(0, advisorCount).map((advisor) =>
        fc.record({
          advisor: fc.constant(advisor),
          optionScores: fc.array(fc.nat(10), { minLength: optionCount, maxLength: optionCount }),
          statedOptionIndex: fc.nat(optionCount - 1),
        }),
      ),
    ),
  );

function buildVotes(...scoreLists: number[][]): AdvisorVote[] {
  return ADVISORS.flatMap((advisor, index) => {
    const optionScores = scoreLists[index];
    return optionScores ? [{ advisor, optionScores, statedOptionIndex: 0 }] : [];
  });
}

function countTopVotes(votes: AdvisorVote[], optionIndex: number): number {
  return votes.filter(
    (vote) => findTopOptionIndex(vote.optionScores, vote.statedOptionIndex) === optionIndex,
  ).length;
}

it.each(vectors)('matches the vector "$name"', ({ votes, expected }) => {
  expect(computeVoteTally(votes as AdvisorVote[])).toMatchObject(expected);
});

it('lists the options that only input order separates', () => {
  expect(computeVoteTally(buildVotes([1, 9, 4], [1, 4, 9])).tiedOptionIndexes).toEqual([1, 2]);
});

it('lists no tie when the mean score separates equal votes', () => {
  expect(computeVoteTally(buildVotes([9, 4], [5, 9])).tiedOptionIndexes).toEqual([]);
});

it.each([
  ['one vote', buildVotes([5, 4])],
  ['score lists of different lengths', buildVotes([5, 4], [5, 4, 3])],
  ['empty score lists', buildVotes([], [])],
  ['a score above 10', buildVotes([11, 4], [5, 4])],
  ['a fractional score', buildVotes([5.5, 4], [5, 4])],
])('throws a RangeError for %s', (_description, votes) => {
  expect(() => computeVoteTally(votes)).toThrow(RangeError);
});

describe('findTopOptionIndex', () => {
  it('prefers the stated option among equal top scores', () => {
    expect(findTopOptionIndex([7, 3, 7], 2)).toBe(2);
  });

  it('uses input order when the stated option does not have the top score', () => {
    expect(findTopOptionIndex([3, 7, 7], 0)).toBe(1);
  });
});

describe('for any votes', () => {
  it('the consensus score is an integer from 0 to 100', () => {
    const validScores = Array.from({ length: 101 }, (_, score) => score);
    fc.assert(
      fc.property(votesArbitrary, (votes) => {
        expect(validScores).toContain(computeVoteTally(votes).consensusScore);
      }),
    );
  });

  it('the split is descending and sums to the number of advisors', () => {
    fc.assert(
      fc.property(votesArbitrary, (votes) => {
        const validSplits = votes.length === 2 ? ['2', '1–1'] : ['3', '2–1', '1–1–1'];
        expect(validSplits).toContain(computeVoteTally(votes).voteSplit);
      }),
    );
  });

  it('no option has more top votes than the recommended one', () => {
    fc.assert(
      fc.property(votesArbitrary, (votes) => {
        const { recommendedOptionIndex, shortlistScores } = computeVoteTally(votes);
        const voteCounts = shortlistScores.map((_, index) => countTopVotes(votes, index));
        expect(voteCounts[recommendedOptionIndex]).toBe(Math.max(...voteCounts));
      }),
    );
  });

  it('the order of the advisors changes nothing', () => {
    fc.assert(
      fc.property(votesArbitrary, (votes) => {
        expect(computeVoteTally([...votes].reverse())).toEqual(computeVoteTally(votes));
      }),
    );
  });

  it('identical votes score 100', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(10), { minLength: 2, maxLength: 5 }), (scores) => {
        expect(computeVoteTally(buildVotes(scores, scores, scores)).consensusScore).toBe(100);
      }),
    );
  });
});
