import type { ReactElement } from 'react';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { PressableRow } from '../../atoms/PressableRow';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a `CardList`. */
export function RadioRow({ label, isSelected, onPress }: RadioRowProps): ReactElement {
  return (
    <PressableRow label={label} role="radio" aria-checked={isSelected} onPress={onPress}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
      <AppText weight={isSelected ? 600 : 400}>{label}</AppText>
    </PressableRow>
  );
}
