import { screen } from '@testing-library/react-native';
import { renderWithTheme } from '../../../../test/support/app/renderWithTheme';
import { buildCouncilDetails } from '../../../../test/support/councilFixtures';
import { ReasoningSection } from './ReasoningSection';

it('lists the advisors in a fixed order, whatever the order of the runs', () => {
  const reversedRuns = [...buildCouncilDetails().runs].reverse();
  renderWithTheme(<ReasoningSection title="Full reasoning" runs={reversedRuns} />);

  const [firstName, secondName, thirdName] = screen.getAllByText(/^(GPT|Claude|Gemini)$/);
  expect(firstName).toHaveTextContent('GPT');
  expect(secondName).toHaveTextContent('Claude');
  expect(thirdName).toHaveTextContent('Gemini');
});
