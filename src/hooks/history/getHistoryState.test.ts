import { buildCouncil } from '../../../test/support/councilFixtures';
import { councilsSlice, type CouncilsState } from '../../store/councilsSlice';
import { getEmptyReason, getFooterState, type HistoryConditions } from './getHistoryState';

function buildConditions(
  list: Partial<CouncilsState>,
  overrides: Partial<HistoryConditions> = {},
): HistoryConditions {
  return {
    list: { ...councilsSlice.getInitialState(), ...list },
    isOffline: false,
    hasSearchTerms: false,
    filter: 'all',
    ...overrides,
  };
}

const firstPage: Partial<CouncilsState> = { councils: [buildCouncil()], status: 'ready' };
const wholeHistory = { ...firstPage, hasOlderCouncils: false, isFullyLoaded: true };
const searching = { hasSearchTerms: true };

describe('getEmptyReason', () => {
  it.each([
    ['loading', 'before the first answer', buildConditions({})],
    ['offline', 'without a connection or a cache', buildConditions({}, { isOffline: true })],
    ['error', 'when the listener failed', buildConditions({ status: 'error' })],
    ['noCouncils', 'for an empty history', buildConditions({ status: 'ready' })],
    ['loading', 'until a search has read everything', buildConditions(firstPage, searching)],
    [
      'error',
      'when a search could not read everything',
      buildConditions({ ...firstPage, pagingStatus: 'error' }, searching),
    ],
    [
      'noSavedMatches',
      'for an offline search',
      buildConditions(firstPage, { ...searching, isOffline: true }),
    ],
    ['noMatches', 'after a complete search', buildConditions(wholeHistory, searching)],
    ['noneUndecided', 'for its filter', buildConditions(wholeHistory, { filter: 'undecided' })],
    ['noneToReview', 'for its filter', buildConditions(wholeHistory, { filter: 'toReview' })],
  ])('is %s %s', (expectedReason, _description, conditions) => {
    expect(getEmptyReason(conditions)).toBe(expectedReason);
  });
});

describe('getFooterState', () => {
  it.each([
    ['loading', 'while older councils remain', buildConditions(firstPage)],
    ['error', 'after a failed page', buildConditions({ ...firstPage, pagingStatus: 'error' })],
    ['offline', 'without a connection', buildConditions(firstPage, { isOffline: true })],
    ['none', 'after the last page', buildConditions({ ...firstPage, hasOlderCouncils: false })],
  ])('is %s %s', (expectedState, _description, conditions) => {
    expect(getFooterState(conditions)).toBe(expectedState);
  });
});
