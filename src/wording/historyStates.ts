import type { IconName } from '../theme/icons';
import type { HistoryFilter } from './historyRows';

/** What History shows in place of rows. */
export type HistoryEmptyReason =
  | 'loading'
  | 'error'
  | 'offline'
  | 'noCouncils'
  | 'noMatches'
  | 'noSavedMatches'
  | 'noneUndecided'
  | 'noneToReview';

/** What History shows after its last row. */
export type HistoryFooterState = 'none' | 'loading' | 'error' | 'offline';

interface EmptyStateText {
  icon: IconName | 'brand-mark';
  tone: 'primary' | 'neutral' | 'warning';
  title: string;
  message: string;
}

export const FILTER_LABELS: Record<HistoryFilter, string> = {
  all: 'All',
  undecided: 'Undecided',
  toReview: 'To review',
};

export const EMPTY_STATE_TEXTS: Record<Exclude<HistoryEmptyReason, 'loading'>, EmptyStateText> = {
  error: {
    icon: 'alert-outline',
    tone: 'warning',
    title: 'We couldn’t load your history',
    message: 'Your councils are safe. Try again in a moment.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'neutral',
    title: 'Nothing saved on this device yet',
    message: 'Your history appears as soon as you’re back online.',
  },
  noCouncils: {
    icon: 'brand-mark',
    tone: 'primary',
    title: 'No councils yet.\nAsk your first question.',
    message: 'Every verdict is kept here, to reread, search and look back on.',
  },
  noMatches: {
    icon: 'search-outline',
    tone: 'neutral',
    title: 'No matching questions',
    message: 'Check the spelling, or try fewer words.',
  },
  noSavedMatches: {
    icon: 'search-outline',
    tone: 'neutral',
    title: 'No match among saved councils',
    message: 'Go online to look through your whole history.',
  },
  noneUndecided: {
    icon: 'checkmark-done-outline',
    tone: 'primary',
    title: 'Nothing left to decide',
    message: 'A verdict stays here until you note what you chose.',
  },
  noneToReview: {
    icon: 'calendar-outline',
    tone: 'primary',
    title: 'Nothing to review yet',
    message: 'Note what you chose on a verdict and pick a date. It shows here when that day comes.',
  },
};
