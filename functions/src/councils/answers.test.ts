import { ADVISORS } from '@tercet/domain/advisors';
import { buildRun, buildVerdict } from '../../../test/support/councilFixtures';
import type { MergedOptions, SynthesisOutput } from '../models/advisorClient';
import { anonymizeAnswers, collectAnswers, type Answer } from './answers';
import { assembleVerdict } from './assembleVerdict';
import { tallyMergedOptions } from './tallyAnswers';

/** GPT scores 8, 6, 4; Claude 9, 5, 4; Gemini 6, 8, 3. */
const RUNS = ADVISORS.map((advisor) => ({
  ...buildRun(advisor),
  topOptionIndex: advisor === 'gemini' ? 1 : 0,
}));
const answers = collectAnswers(RUNS);
const [gpt, claude, gemini] = answers as [Answer, Answer, Answer];

function removePrefix(label: string): string {
  return label.replace('ADVISOR_', '');
}

describe('anonymizeAnswers', () => {
  it('puts each advisor first in some councils', () => {
    const firstReasonings = Array.from(
      { length: 200 },
      () => anonymizeAnswers(collectAnswers(RUNS))[0]?.reasoning,
    );

    expect(new Set(firstReasonings).size).toBe(3);
  });
});

describe('assembleVerdict', () => {
  const splitTally = buildVerdict();

  function buildSynthesis(text: string, overrides: Partial<SynthesisOutput> = {}): SynthesisOutput {
    return {
      rationale: text,
      agreed: [text],
      disagreements: [{ point: text, labels: [gemini.label] }],
      reversalCondition: text,
      primaryRisk: text,
      firstAction: text,
      missingFacts: [text],
      mergedOptions: null,
      ...overrides,
    };
  }

  it('replaces a label with the advisor’s name in every text field', () => {
    expect(assembleVerdict(splitTally, buildSynthesis(`Ask ${claude.label}.`), answers)).toEqual(
      assembleVerdict(splitTally, buildSynthesis('Ask Claude.'), answers),
    );
  });

  it.each([
    ['Advisor ', 'GPT'],
    ['advisor-', 'GPT'],
    ['ADVISOR\\_', 'GPT'],
    ['', 'GPT'],
    ['El asesor ', 'El asesor GPT'],
  ])('replaces a label whose prefix the model wrote as %j', (prefix, expectedText) => {
    const synthesis = buildSynthesis(gpt.label.replace('ADVISOR_', prefix));

    expect(assembleVerdict(splitTally, synthesis, answers).rationale).toBe(expectedText);
  });

  it.each(['Hire Advisor A.', 'Buy the Audi Q7.'])('keeps the user’s own words in "%s"', (text) => {
    expect(assembleVerdict(splitTally, buildSynthesis(text), answers).rationale).toBe(text);
  });

  it('attributes a disagreement whose label has no prefix', () => {
    const disagreements = [{ point: 'Timing matters.', labels: [removePrefix(claude.label)] }];

    const verdict = assembleVerdict(splitTally, buildSynthesis('', { disagreements }), answers);

    expect(verdict.disagreements).toEqual([{ point: 'Timing matters.', advisors: ['claude'] }]);
  });

  it('keeps only the disagreements that name a finished advisor', () => {
    const disagreements = [
      { point: 'Nobody said this.', labels: ['unknown'] },
      { point: 'Timing matters.', labels: [claude.label, 'unknown', gpt.label, gpt.label] },
    ];

    const verdict = assembleVerdict(splitTally, buildSynthesis('', { disagreements }), answers);

    expect(verdict.disagreements).toEqual([
      { point: 'Timing matters.', advisors: ['gpt', 'claude'] },
    ]);
  });

  it('adds the dissenter’s recommendation when a split vote has no disagreement', () => {
    const verdict = assembleVerdict(splitTally, buildSynthesis('', { disagreements: [] }), answers);

    expect(verdict.disagreements).toEqual([
      { point: 'Would choose “Stay and ask for a raise” instead.', advisors: ['gemini'] },
    ]);
  });

  describe('for a unanimous vote', () => {
    const votes = ADVISORS.map((advisor) => ({ advisor, choice: true, score: 8 }));
    const tally = buildVerdict({ shortlist: [{ option: 'Move', score: 80, votes }] });

    it('adds no disagreement', () => {
      const synthesis = buildSynthesis('', { disagreements: [] });

      expect(assembleVerdict(tally, synthesis, answers).disagreements).toEqual([]);
    });

    it('keeps a different angle as a disagreement', () => {
      const verdict = assembleVerdict(tally, buildSynthesis('Think of the timing.'), answers);

      expect(verdict.disagreements).toEqual([
        { point: 'Think of the timing.', advisors: ['gemini'] },
      ]);
    });
  });
});

describe('tallyMergedOptions', () => {
  function buildMerge(geminiIndexes: (number | null)[]): MergedOptions {
    return {
      shortlist: ['Move', `Stay, as ${gemini.label} says`],
      recommendedIndex: 0,
      mappings: [
        { label: gpt.label, shortlistIndexes: [0, 1, null] },
        { label: claude.label, shortlistIndexes: [0, 1, null] },
        { label: gemini.label, shortlistIndexes: geminiIndexes },
      ],
    };
  }

  it('uses the highest score when two options of an advisor are merged', () => {
    const tally = tallyMergedOptions(buildMerge([0, 0, 1]), answers);

    expect(tally?.shortlist[0]?.votes[2]).toEqual({ advisor: 'gemini', choice: true, score: 8 });
  });

  it('replaces a label in a merged option', () => {
    const tally = tallyMergedOptions(buildMerge([0, 1, null]), answers);

    expect(tally?.shortlist[1]?.option).toBe('Stay, as Gemini says');
  });

  it('accepts mappings whose labels have no prefix', () => {
    const merge = buildMerge([0, 1, null]);
    const mappings = merge.mappings.map((entry) => ({
      ...entry,
      label: removePrefix(entry.label),
    }));

    expect(tallyMergedOptions({ ...merge, mappings }, answers)?.voteSplit).toBe('2–1');
  });

  it('returns null when an advisor’s top option is not on the shortlist', () => {
    expect(tallyMergedOptions(buildMerge([0, null, 1]), answers)).toBeNull();
  });
});
