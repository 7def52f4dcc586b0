import { DISCLAIMER } from '@tercet/domain/verdictWording';
import { screen } from '@testing-library/react-native';
import { renderWithTheme } from '../../../../test/support/app/renderWithTheme';
import { buildVerdict } from '../../../../test/support/councilFixtures';
import { VERDICT_VARIANTS } from '../../../../test/support/verdictVariants';
import { VerdictPicture } from './VerdictPicture';

it('shows the question, the result, the final score, the partial notice and the disclaimer', () => {
  const tally = buildVerdict({ ...VERDICT_VARIANTS.partial.verdict });

  renderWithTheme(<VerdictPicture ref={null} question="Should I move?" tally={tally} />);

  const expectedTexts = [
    'Should I move?',
    'Take the Berlin offer',
    '97%',
    '2–0 · Both agree',
    'Based on 2 of 3 advisors',
    DISCLAIMER,
  ];
  expect(expectedTexts.filter((text) => screen.queryByText(text) === null)).toEqual([]);
});

it('does not clamp the longest question', () => {
  const { question } = VERDICT_VARIANTS.longText.council;

  renderWithTheme(<VerdictPicture ref={null} question={question} tally={buildVerdict()} />);

  expect(screen.getByText(question)).not.toHaveProp('numberOfLines');
});
