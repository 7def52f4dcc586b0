import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { renderWithTheme } from '../../../../test/support/app/renderWithTheme';
import { FONT_FAMILIES } from '../../../theme/fonts';
import { MarkdownText } from './MarkdownText';

function countPressables() {
  return screen.UNSAFE_root.findAll((node) => node.props.onPress !== undefined).length;
}

it('sets strong text in the semibold family', () => {
  renderWithTheme(<MarkdownText markdown="It **compounds** yearly." />);

  expect(screen.getByText('compounds')).toHaveStyle({ fontFamily: FONT_FAMILIES[600] });
});

it.each([
  ['[the offer](https://example.com)', 'the offer'],
  ['<https://example.com>', 'https://example.com'],
  ['See www.example.com', 'www.example.com'],
  ['| a |\n| - |\n| [cell](https://example.com) |', 'cell'],
])('shows the link %j as text that opens nothing', (markdown, expectedText) => {
  renderWithTheme(<MarkdownText markdown={markdown} />);

  expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
  expect(countPressables()).toBe(0);
});

it.each([
  '![a chart](https://example.com/chart.png)',
  '![a chart](https://example.com/chart.svg)',
  '[![a chart](https://example.com/chart.png)](https://example.com)',
])('shows the image %j as its description', (markdown) => {
  renderWithTheme(<MarkdownText markdown={markdown} />);

  expect(screen.getByText('a chart')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  expect(countPressables()).toBe(0);
});

it('shows raw HTML as text', () => {
  const html = '<script>alert("x")</script>';

  renderWithTheme(<MarkdownText markdown={html} />);

  expect(screen.getByText(html)).toBeOnTheScreen();
});
