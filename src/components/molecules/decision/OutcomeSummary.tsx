import type { OutcomeRating } from '@tercet/domain/decisionRecord';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTCOME_LABELS } from '../../../wording/decisionWording';
import { AppText } from '../../atoms/AppText';
import { Pill } from '../../atoms/Pill';
import { TextButton } from '../common/TextButton';
import { OUTCOME_STYLES } from './outcomeStyles';

interface OutcomeSummaryProps {
  rating: OutcomeRating;
  note: string | null;
  onEdit: () => void;
}

export function OutcomeSummary({ rating, note, onEdit }: OutcomeSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Pill label={OUTCOME_LABELS[rating]} {...OUTCOME_STYLES[rating]} />
        <TextButton label="Edit review" onPress={onEdit} />
      </View>
      {note ? (
        <AppText variant="paragraph" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  note: { paddingBottom: spacing.md },
});
