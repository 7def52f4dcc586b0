import { screen } from '@testing-library/react-native';
import { renderWithTheme } from '../../../../test/support/app/renderWithTheme';
import { findDraftIssues } from '../../../hooks/home/findDraftIssues';
import { QuestionComposer } from './QuestionComposer';

const QUESTION = 'Should I move to Lisbon?';

function renderComposer(
  question: string,
  options: string[] = [],
  followUpHints: string[] | null = null,
) {
  const draft = {
    question,
    options,
    areOptionsOpen: options.length > 0,
    followUpHints,
    councilId: null,
  };
  renderWithTheme(
    <QuestionComposer
      draft={draft}
      issues={findDraftIssues(draft)}
      isEmpty={false}
      isOffline={false}
      isSubmitting={false}
    />,
  );
}

it.each([
  ['a short question', 'Move?', [], 'Say a little more: at least 10 characters.'],
  ['a long question', 'a'.repeat(1001), [], 'Shorten your question to 1,000 characters.'],
  ['two blank option rows', QUESTION, ['', ' '], 'Enter at least 2 options, or turn options off.'],
  ['one option', QUESTION, ['Move', ''], 'Enter at least 2 options, or turn options off.'],
  [
    'duplicate options',
    QUESTION,
    ['Move now', 'move  NOW'],
    'Two options are the same. Change or remove one.',
  ],
])('disables Submit and says why for %s', (_title, question, options, expectedMessage) => {
  renderComposer(question, options);

  expect(screen.getByLabelText('Submit')).toBeDisabled();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('enables Submit when a blank row stands between two options', () => {
  renderComposer(QUESTION, ['Move', '', 'Stay']);
  expect(screen.getByLabelText('Submit')).toBeEnabled();
});

it('marks the duplicate row', () => {
  renderComposer(QUESTION, ['Move', 'MOVE']);
  expect(screen.getByText('Same as an option above.')).toBeOnTheScreen();
});

it('keeps a question that is over the limit, and shows the overrun', () => {
  renderComposer('🙂'.repeat(1005));

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('🙂'.repeat(1005));
  expect(screen.getByText('1,005 / 1,000')).toBeOnTheScreen();
});

it('shows the overrun of an option', () => {
  renderComposer(QUESTION, ['a'.repeat(130), 'Stay']);
  expect(screen.getByText('130 / 120')).toBeOnTheScreen();
});

it('keeps the keyboard open on Return in every option row but the last', () => {
  renderComposer(QUESTION, ['Move', 'Stay']);

  expect(screen.getByLabelText('Option 1')).toHaveProp('submitBehavior', 'submit');
  expect(screen.getByLabelText('Option 2')).toHaveProp('submitBehavior', 'blurAndSubmit');
});

it('lists the missing facts of a follow-up as hints', () => {
  renderComposer(QUESTION, [], ['Your savings']);

  expect(screen.getByText('The advisors start fresh. Add what’s new.')).toBeOnTheScreen();
  expect(screen.getByText('Your savings')).toBeOnTheScreen();
});
