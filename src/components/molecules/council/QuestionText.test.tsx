import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithTheme } from '../../../../test/support/app/renderWithTheme';
import { QuestionText } from './QuestionText';

const QUESTION = 'Should I move?';

function renderWithHeights(...heights: [shownHeight: number, fullHeight: number]) {
  renderWithTheme(<QuestionText question={QUESTION} />);
  screen.getAllByText(QUESTION, { includeHiddenElements: true }).forEach((text, index) => {
    fireEvent(text, 'layout', { nativeEvent: { layout: { height: heights[index] } } });
  });
}

it('has no toggle when the question fits in three lines', () => {
  renderWithHeights(69, 69);

  expect(screen.queryByLabelText('Show more')).not.toBeOnTheScreen();
});

it('removes the three-line clamp on "Show more"', () => {
  renderWithHeights(69, 92);
  expect(screen.getByText(QUESTION)).toHaveProp('numberOfLines', 3);

  fireEvent.press(screen.getByLabelText('Show more'));

  expect(screen.getByText(QUESTION)).not.toHaveProp('numberOfLines');
});
