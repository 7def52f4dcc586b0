import { isActiveStatus, type Council } from '@tercet/domain/council';
import type { ReactElement } from 'react';
import type { IconName } from '../../../theme/icons';
import { ConsensusRing } from '../../atoms/ConsensusRing';
import { IconBadge } from '../../atoms/IconBadge';

export const COUNCIL_BADGE_SIZE = 44;

function getEndedIcon({ status, rejectionCategory }: Council): IconName {
  if (status === 'cancelled') return 'close-outline';
  if (status === 'failed') return 'alert-outline';
  return rejectionCategory === 'safety_risk' ? 'heart-outline' : 'help-outline';
}

/** The score of a verdict, or an icon for the status of a council that has none. */
export function CouncilBadge({ council }: { council: Council }): ReactElement {
  if (council.summary) return <ConsensusRing score={council.summary.consensusScore} size="small" />;
  if (isActiveStatus(council.status)) {
    return <IconBadge icon="brand-mark" size={COUNCIL_BADGE_SIZE} />;
  }
  return <IconBadge icon={getEndedIcon(council)} tone="neutral" size={COUNCIL_BADGE_SIZE} />;
}
