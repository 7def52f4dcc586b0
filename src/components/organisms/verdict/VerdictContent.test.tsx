import type { Verdict } from '@tercet/domain/verdict';
import { DISCLAIMER, NO_DISAGREEMENT_TEXT } from '@tercet/domain/verdictWording';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithTheme } from '../../../../test/support/app/renderWithTheme';
import { buildVerdict } from '../../../../test/support/councilFixtures';
import { VERDICT_VARIANTS } from '../../../../test/support/verdictVariants';
import { VerdictContent } from './VerdictContent';

function renderVerdict(overrides: Partial<Verdict> | null = {}, hasOptions = true) {
  renderWithTheme(
    <VerdictContent verdict={buildVerdict({ ...overrides })} hasOptions={hasOptions} />,
  );
}

it('shows every text of the verdict, and the disclaimer', () => {
  const verdict = buildVerdict();
  renderVerdict(verdict);

  const expectedTexts = [
    verdict.rationale,
    ...verdict.agreed,
    ...verdict.disagreements.map(({ point }) => point),
    verdict.reversalCondition,
    verdict.primaryRisk,
    verdict.firstAction,
    ...verdict.missingFacts,
    DISCLAIMER,
  ];
  expect(expectedTexts.filter((text) => screen.queryByText(text) === null)).toEqual([]);
});

it('reads an option row as sentences', () => {
  renderVerdict();

  expect(screen.getByLabelText(/^Stay and ask for a raise/)).toHaveAccessibleName(
    'Stay and ask for a raise: 63 out of 100. GPT gave 6 out of 10. Claude gave 5 out of 10. Gemini gave 8 out of 10, its top choice.',
  );
});

it('puts the partial notice before the ring', () => {
  renderVerdict(VERDICT_VARIANTS.partial.verdict);

  const [notice, ring] = screen.getAllByText(/^Based on|^\d+%$/);
  expect(notice).toHaveTextContent('Based on 2 of 3 advisors');
  expect(ring).toHaveTextContent(/%$/);
});

it('shows a dash for an advisor without a score', () => {
  renderVerdict(VERDICT_VARIANTS.partial.verdict);

  expect(screen.getAllByText('Gemini –')).toHaveLength(2);
});

it('leaves an absent advisor off the agreed points', () => {
  renderVerdict(VERDICT_VARIANTS.partial.verdict);

  expect(screen.getAllByText('Claude')).toHaveLength(2);
  expect(screen.queryByText('Gemini')).not.toBeOnTheScreen();
});

it('says so when there is no disagreement', () => {
  renderVerdict({ disagreements: [] });

  expect(screen.getByText(NO_DISAGREEMENT_TEXT)).toBeOnTheScreen();
});

it('names the tied options instead of a recommendation', () => {
  renderVerdict(VERDICT_VARIANTS.tie.verdict);

  expect(screen.getByRole('heading', { name: 'Too close to call' })).toBeOnTheScreen();
  expect(screen.getByText(/^Between “Take the Berlin offer” and “Stay/)).toBeOnTheScreen();
});

it.each([
  { hasOptions: true, expectedText: /put this option first/ },
  { hasOptions: false, expectedText: /own recommendation matches/ },
])('explains the score on a tap when hasOptions is $hasOptions', ({ hasOptions, expectedText }) => {
  renderVerdict({}, hasOptions);
  expect(screen.queryByText(expectedText)).not.toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText(/^The advisors agree 61 percent/));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
