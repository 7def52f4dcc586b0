import type { Council } from '@tercet/domain/council';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithTheme } from '../../../../test/support/app/renderWithTheme';
import { buildCouncil, buildCouncilDetails } from '../../../../test/support/councilFixtures';
import { CouncilCard, type CouncilCardProps } from './CouncilCard';

const nowMs = new Date(2027, 0, 10, 12).getTime();

function renderCard(council: Council, props: Partial<CouncilCardProps> = {}) {
  renderWithTheme(<CouncilCard council={council} nowMs={nowMs} onPress={jest.fn()} {...props} />);
}

it.each(['61', 'Take the Berlin offer', /2–1 · Yesterday/])('shows %s for a verdict', (text) => {
  renderCard(buildCouncil({ createdAt: new Date(2027, 0, 9).getTime() }));
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('shows a tie as too close to call', () => {
  renderCard(buildCouncilDetails({}, { tiedOptions: ['Rent', 'Buy'] }).council);
  expect(screen.getByText('Too close to call')).toBeOnTheScreen();
});

it('marks a partial verdict', () => {
  renderCard(buildCouncilDetails({ status: 'partial' }, { advisorsUsed: 2 }).council);
  expect(screen.getByText('Based on 2 of 3 advisors')).toBeOnTheScreen();
});

it('counts the finished advisors of a running council', () => {
  const advisorStatuses = { gpt: 'done', claude: 'thinking', gemini: 'error' } as const;
  renderCard(buildCouncil({ status: 'running', summary: null, advisorStatuses }));
  expect(screen.getByText(/1 of 3 done/)).toBeOnTheScreen();
});

it.each([
  ['screening', 'Starting'],
  ['synthesizing', 'Writing the verdict'],
  ['rejected', 'Not sent to advisors'],
  ['failed', 'No verdict'],
  ['cancelled', 'Cancelled'],
] as const)('shows the status %s as "%s"', (status, expectedText) => {
  renderCard(buildCouncil({ status, summary: null }));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('sets a search match apart from the rest of the question', () => {
  renderCard(buildCouncil({ question: 'Sell the Café?' }), { searchTerms: ['cafe'] });
  expect(screen.getByText('Café')).toHaveStyle({ fontFamily: 'Inter_700Bold' });
});

it('reads the question, the result and the score to a screen reader', () => {
  renderCard(buildCouncil({ question: 'Move to Berlin?', createdAt: nowMs }));
  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Move to Berlin? Take the Berlin offer, 2–1, Today. The advisors agree 61 percent.',
  );
});

it('offers deletion to a screen reader without a swipe', () => {
  const council = buildCouncil();
  const onDelete = jest.fn();
  renderCard(council, { onDelete });
  const card = screen.getByRole('button');

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(card).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);
  expect(onDelete).toHaveBeenCalledWith(council);
});
