import { act, renderHook } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { createAppStore } from '../../store/createAppStore';
import { questionEdited, selectDraft } from '../../store/draftSlice';
import { useDraftPrefill } from './useDraftPrefill';

jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({ popTo: jest.fn() }) }));

const TYPED_QUESTION = 'Should I sell my car?';
const PREFILL = { question: 'Should I move to Berlin?', options: [] };

function prefillOverDraft(question: string) {
  const store = createAppStore();
  store.dispatch(questionEdited(question));
  const { result } = renderHook(useDraftPrefill, {
    wrapper: ({ children }) => <StoreProvider store={store}>{children}</StoreProvider>,
  });
  act(() => result.current.prefillDraft(PREFILL));
  return {
    getSheet: () => result.current.replaceDraftSheet,
    getQuestion: () => selectDraft(store.getState()).question,
  };
}

it('fills an empty draft without asking', () => {
  expect(prefillOverDraft('').getQuestion()).toBe(PREFILL.question);
});

it('asks before replacing typed text', () => {
  expect(prefillOverDraft(TYPED_QUESTION).getSheet().isVisible).toBe(true);
});

it('does not ask when the draft already is the same question', () => {
  expect(prefillOverDraft(PREFILL.question).getSheet().isVisible).toBe(false);
});

it('keeps the typed text when the user declines', () => {
  const { getSheet, getQuestion } = prefillOverDraft(TYPED_QUESTION);

  act(() => getSheet().onClose());

  expect(getQuestion()).toBe(TYPED_QUESTION);
});

it('replaces the typed text when the user confirms', () => {
  const { getSheet, getQuestion } = prefillOverDraft(TYPED_QUESTION);

  act(() => getSheet().onConfirm());

  expect(getQuestion()).toBe(PREFILL.question);
});
