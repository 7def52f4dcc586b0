import type { ReactElement } from 'react';
import type { IconName } from '../../../theme/icons';
import { UNAVAILABLE_STATES, type UnavailableReason } from '../../../wording/unavailableStates';
import type { Tone } from '../../atoms/tone';
import { MessageState } from '../../molecules/common/MessageState';

const BADGES: Record<UnavailableReason, { icon: IconName; tone: Tone }> = {
  deleted: { icon: 'trash-outline', tone: 'neutral' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  share_unavailable: { icon: 'unlink-outline', tone: 'neutral' },
  share_unreachable: { icon: 'cloud-offline-outline', tone: 'warning' },
};

export function UnavailableView({ reason }: { reason: UnavailableReason }): ReactElement {
  return <MessageState {...BADGES[reason]} {...UNAVAILABLE_STATES[reason]} />;
}
