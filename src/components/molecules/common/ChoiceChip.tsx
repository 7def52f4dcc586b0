import { radii, sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { IconName } from '../../../theme/icons';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { PressableArea } from '../../atoms/PressableArea';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'radio' | 'switch';
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <PressableArea
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="small" weight={600} color={color}>
          {label}
        </AppText>
      </View>
    </PressableArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.muted,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
