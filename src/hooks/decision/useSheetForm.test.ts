import { findReviewIssue, type ReviewValues } from '@tercet/domain/decisionForms';
import { act, renderHook } from '@testing-library/react-native';
import { useSheetForm } from './useSheetForm';

jest.mock('../common/useIsOffline', () => ({ useIsOffline: () => false }));

const SAVED_VALUES: ReviewValues = { rating: 'positive', note: '' };

function renderOpenForm(values = SAVED_VALUES) {
  const save = jest.fn().mockResolvedValue(undefined);
  const hook = renderHook(
    (subjectId: string) =>
      useSheetForm({ subjectId, emptyValues: values, findIssue: findReviewIssue, save }),
    { initialProps: 'first' },
  );
  act(() => hook.result.current.open(values));
  return { ...hook, save };
}

it('shows an overrun at once and keeps the whole text', () => {
  const { result } = renderOpenForm();
  const note = 'a'.repeat(501);
  act(() => result.current.form.onChange({ note }));
  expect(result.current.form).toMatchObject({ issue: 'note_too_long', values: { note } });
});

it('shows a missing value only after an attempt to save', () => {
  const { result, save } = renderOpenForm({ rating: null, note: '' });
  expect(result.current.form.issue).toBeNull();
  act(() => result.current.form.onSave());
  expect(result.current.form.issue).toBe('rating_missing');
  expect(save).not.toHaveBeenCalled();
});

it('stays open with the typed text when saving fails', async () => {
  const { result, save } = renderOpenForm();
  save.mockRejectedValue(new Error('write failed'));
  act(() => result.current.form.onChange({ note: 'Typed' }));
  await act(async () => result.current.form.onSave());
  expect(result.current.form).toMatchObject({ isVisible: true, values: { note: 'Typed' } });
});

it('reopens with the text that was typed before closing', () => {
  const { result } = renderOpenForm();
  act(() => result.current.form.onChange({ note: 'Typed' }));
  act(() => result.current.form.onClose());
  act(() => result.current.open(SAVED_VALUES));
  expect(result.current.form.values.note).toBe('Typed');
});

it('does not carry typed text over to another subject', () => {
  const { result, rerender } = renderOpenForm();
  act(() => result.current.form.onChange({ note: 'Typed' }));
  rerender('second');
  expect(result.current.form.isVisible).toBe(false);
  act(() => result.current.open(SAVED_VALUES));
  expect(result.current.form.values.note).toBe('');
});
