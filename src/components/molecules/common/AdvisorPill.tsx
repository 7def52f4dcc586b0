import { ADVISOR_NAMES, type Advisor } from '@tercet/domain/advisors';
import type { ReactElement } from 'react';
import { ADVISOR_ICONS } from '../../../theme/icons';
import { Pill } from '../../atoms/Pill';

export function AdvisorPill({ advisor }: { advisor: Advisor }): ReactElement {
  return <Pill label={ADVISOR_NAMES[advisor]} icon={ADVISOR_ICONS[advisor]} tone={advisor} />;
}
