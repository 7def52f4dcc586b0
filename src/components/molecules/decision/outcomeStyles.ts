import type { OutcomeRating } from '@tercet/domain/decisionRecord';
import type { AccentName } from '@tercet/tokens/colors';
import type { IconName } from '../../../theme/icons';

export const OUTCOME_STYLES: Record<OutcomeRating, { icon: IconName; tone: AccentName }> = {
  positive: { icon: 'happy-outline', tone: 'primary' },
  neutral: { icon: 'contrast-outline', tone: 'warning' },
  negative: { icon: 'sad-outline', tone: 'danger' },
};
