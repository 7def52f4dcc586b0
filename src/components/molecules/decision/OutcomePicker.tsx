import { OUTCOME_RATINGS, type OutcomeRating } from '@tercet/domain/decisionRecord';
import { radii, sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { OUTCOME_LABELS } from '../../../wording/decisionWording';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { PressableArea } from '../../atoms/PressableArea';
import { OUTCOME_STYLES } from './outcomeStyles';

interface OutcomePickerProps {
  /** With this prop the ratings are radio buttons; without it, plain buttons. */
  selectedRating?: OutcomeRating | null;
  onSelect: (rating: OutcomeRating) => void;
}

export function OutcomePicker({ selectedRating, onSelect }: OutcomePickerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isRadioGroup = selectedRating !== undefined;
  return (
    <View style={styles.row}>
      {OUTCOME_RATINGS.map((rating) => {
        const { icon, tone } = OUTCOME_STYLES[rating];
        const isSelected = rating === selectedRating;
        return (
          <PressableArea
            key={rating}
            label={OUTCOME_LABELS[rating]}
            role={isRadioGroup ? 'radio' : 'button'}
            aria-checked={isRadioGroup ? isSelected : undefined}
            onPress={() => onSelect(rating)}
            style={[
              styles.choice,
              isSelected && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] },
            ]}
          >
            <Icon name={icon} size={18} color={tone} />
            <AppText variant="small" weight={600} color={isSelected ? tone : 'text'}>
              {OUTCOME_LABELS[rating]}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
