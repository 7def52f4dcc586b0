import type { Advisor } from '@tercet/domain/advisors';
import type { ColorName } from '@tercet/tokens/colors';
import type { ReactElement } from 'react';
import type { IconName } from '../../../theme/icons';
import { ADVISOR_STATE_LABELS, type AdvisorState } from '../../../wording/councilProgress';
import { StatusLabel } from './StatusLabel';

// A state without a color takes its advisor's.
const STATE_STYLES: Record<AdvisorState, { icon?: IconName; color?: ColorName }> = {
  waiting: { icon: 'ellipse-outline', color: 'secondaryText' },
  thinking: {},
  done: { icon: 'checkmark-circle' },
  timeout: { icon: 'time-outline', color: 'warning' },
  skipped: { icon: 'play-skip-forward-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'danger' },
};

interface AdvisorStateLabelProps {
  advisor: Advisor;
  state: AdvisorState;
}

export function AdvisorStateLabel({ advisor, state }: AdvisorStateLabelProps): ReactElement {
  const { icon, color = advisor } = STATE_STYLES[state];
  return <StatusLabel label={ADVISOR_STATE_LABELS[state]} icon={icon} color={color} />;
}
