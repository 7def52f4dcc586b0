import { sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { PressableArea } from '../../atoms/PressableArea';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a `CardList`. */
export function RadioRow({ label, isSelected, onPress }: RadioRowProps): ReactElement {
  return (
    <PressableArea
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
      <AppText weight={isSelected ? 600 : 400}>{label}</AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
