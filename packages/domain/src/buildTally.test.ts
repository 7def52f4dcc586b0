import { ADVISORS } from './advisors';
import { buildMergedTally, buildOptionTally, type ShortlistVote } from './buildTally';

const OPTIONS = ['Rent', 'Buy', 'Wait'];

function tallyScores(...scoreLists: number[][]) {
  const votes = scoreLists.map((optionScores, index) => ({
    advisor: ADVISORS[index] ?? 'gpt',
    optionScores,
    statedOptionIndex: 0,
  }));
  return buildOptionTally(OPTIONS, votes);
}

describe('buildOptionTally', () => {
  it('lists the recommended option first, then the others by score', () => {
    const { shortlist } = tallyScores([1, 5, 6], [1, 5, 6], [2, 10, 0]);

    expect(shortlist).toMatchObject([
      { option: 'Wait', score: 40 },
      { option: 'Buy', score: 67 },
      { option: 'Rent', score: 13 },
    ]);
  });

  it('gives each vote the advisor’s computed choice and score', () => {
    const [recommended] = tallyScores([0, 9, 1], [2, 8, 1], [7, 0, 1]).shortlist;

    expect(recommended?.votes).toEqual([
      { advisor: 'gpt', choice: true, score: 9 },
      { advisor: 'claude', choice: true, score: 8 },
      { advisor: 'gemini', choice: false, score: 0 },
    ]);
  });

  it('names the tied options', () => {
    expect(tallyScores([9, 1, 4], [4, 1, 9]).tiedOptions).toEqual(['Rent', 'Wait']);
  });
});

describe('buildMergedTally', () => {
  const gptVote: ShortlistVote = { advisor: 'gpt', optionScores: [8, 3], topOptionIndex: 0 };
  const claudeVote: ShortlistVote = { advisor: 'claude', optionScores: [9], topOptionIndex: 0 };
  const geminiVote: ShortlistVote = {
    advisor: 'gemini',
    optionScores: [null, 6],
    topOptionIndex: 1,
  };
  const votes = [gptVote, claudeVote, geminiVote];

  it('derives the score and the split from the votes for the recommended option', () => {
    expect(buildMergedTally(OPTIONS, votes, 0)).toMatchObject({
      recommendation: 'Rent',
      consensusScore: 67,
      voteSplit: '2–1',
    });
  });

  it('averages only the advisors that scored an option', () => {
    expect(buildMergedTally(OPTIONS, votes, 0)?.shortlist[0]).toMatchObject({
      score: 85,
      votes: [{ score: 8 }, { score: 9 }, { score: null }],
    });
  });

  it('leaves out an option that nobody scored', () => {
    expect(buildMergedTally(OPTIONS, votes, 0)?.shortlist).toMatchObject([
      { option: 'Rent' },
      { option: 'Buy' },
    ]);
  });

  it('accepts either option when their votes are equal', () => {
    expect(buildMergedTally(OPTIONS, [gptVote, geminiVote], 1)).toMatchObject({
      recommendation: 'Buy',
      consensusScore: 50,
      tiedOptions: [],
    });
  });

  it.each([
    ['another option has more votes', votes, 1],
    ['the recommended index is not on the shortlist', votes, 3],
    ['a vote is not on the shortlist', [gptVote, { ...geminiVote, topOptionIndex: 3 }], 0],
    ['only one option has a score', [claudeVote, claudeVote], 0],
  ])('returns null when %s', (_description, shortlistVotes, recommendedIndex) => {
    expect(buildMergedTally(OPTIONS, shortlistVotes, recommendedIndex)).toBeNull();
  });
});
