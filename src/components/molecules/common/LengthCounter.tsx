import type { ReactElement } from 'react';
import { formatCount } from '../../../wording/numbers';
import { AppText } from '../../atoms/AppText';

interface LengthCounterProps {
  length: number;
  maxLength: number;
}

export function LengthCounter({ length, maxLength }: LengthCounterProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color={length > maxLength ? 'danger' : 'secondaryText'}
      align="right"
      aria-label={`${length} of ${maxLength} characters`}
    >
      {`${formatCount(length)} / ${formatCount(maxLength)}`}
    </AppText>
  );
}
