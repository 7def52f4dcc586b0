import { createAppStore } from './createAppStore';
import {
  getDraftInput,
  optionAdded,
  optionEdited,
  optionRemoved,
  optionsToggled,
  questionEdited,
  selectDraft,
  submitAccepted,
  submitStarted,
  submittedCouncilEnded,
} from './draftSlice';
import { userIdChanged } from './sessionSlice';

const QUESTION = 'Should I move to Lisbon?';

function createStoreWithDraft() {
  const store = createAppStore();
  store.dispatch(questionEdited(QUESTION));
  return { dispatch: store.dispatch, getDraft: () => selectDraft(store.getState()) };
}

function createStoreWithSubmittedDraft() {
  const store = createStoreWithDraft();
  store.dispatch(submitStarted('council-1'));
  store.dispatch(submitAccepted(store.getDraft()));
  return store;
}

it('opens the options editor with two rows', () => {
  const { dispatch, getDraft } = createStoreWithDraft();
  dispatch(optionsToggled());
  expect(getDraftInput(getDraft()).options).toEqual(['', '']);
});

it('keeps the last option row', () => {
  const { dispatch, getDraft } = createStoreWithDraft();
  dispatch(optionRemoved(0));
  dispatch(optionRemoved(0));
  expect(getDraft().options).toHaveLength(1);
});

it('adds no sixth option row', () => {
  const { dispatch, getDraft } = createStoreWithDraft();
  for (let count = 0; count < 6; count += 1) dispatch(optionAdded());
  expect(getDraft().options).toHaveLength(5);
});

it('sends no options while the editor is closed', () => {
  const { dispatch, getDraft } = createStoreWithDraft();
  dispatch(optionEdited({ optionIndex: 0, text: 'Move' }));
  expect(getDraftInput(getDraft()).options).toEqual([]);
});

it('forgets the council id after an edit', () => {
  const { dispatch, getDraft } = createStoreWithDraft();
  dispatch(submitStarted('council-1'));
  dispatch(questionEdited('Should I move to Porto?'));
  expect(getDraft().councilId).toBeNull();
});

it('keeps text that was edited while the submit was in flight', () => {
  const { dispatch, getDraft } = createStoreWithDraft();
  dispatch(submitStarted('council-1'));
  const submittedDraft = getDraft();
  dispatch(questionEdited('Should I move to Porto?'));
  dispatch(submitAccepted(submittedDraft));
  expect(getDraft().question).toBe('Should I move to Porto?');
});

it('leaves the composer empty after a verdict', () => {
  const { dispatch, getDraft } = createStoreWithSubmittedDraft();
  dispatch(submittedCouncilEnded({ hasVerdict: true }));
  expect(getDraft().question).toBe('');
});

it('restores the draft, without its council id, when the council ends without a verdict', () => {
  const { dispatch, getDraft } = createStoreWithSubmittedDraft();
  dispatch(submittedCouncilEnded({ hasVerdict: false }));
  expect(getDraft()).toMatchObject({ question: QUESTION, councilId: null });
});

it('does not restore over a newer draft', () => {
  const { dispatch, getDraft } = createStoreWithSubmittedDraft();
  dispatch(questionEdited('Should I sell the car?'));
  dispatch(submittedCouncilEnded({ hasVerdict: false }));
  expect(getDraft().question).toBe('Should I sell the car?');
});

it('keeps the draft through sign-in', () => {
  const { dispatch, getDraft } = createStoreWithDraft();
  dispatch(userIdChanged('user-1'));
  expect(getDraft().question).toBe(QUESTION);
});

it('clears the draft on sign-out', () => {
  const { dispatch, getDraft } = createStoreWithDraft();
  dispatch(userIdChanged('user-1'));
  dispatch(userIdChanged(null));
  expect(getDraft().question).toBe('');
});
