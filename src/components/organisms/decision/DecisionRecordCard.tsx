import {
  isReviewDue,
  type DecisionRecord,
  type OutcomeRating,
} from '@tercet/domain/decisionRecord';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortDate } from '../../../wording/dates';
import { AppText } from '../../atoms/AppText';
import { CardList } from '../../atoms/CardList';
import { IconButton } from '../../molecules/common/IconButton';
import { TextButton } from '../../molecules/common/TextButton';
import { OutcomePicker } from '../../molecules/decision/OutcomePicker';
import { OutcomeSummary } from '../../molecules/decision/OutcomeSummary';

interface OutcomeRowProps {
  record: DecisionRecord;
  nowMs: number;
  onReview: (rating?: OutcomeRating) => void;
}

interface DecisionRecordCardProps extends OutcomeRowProps {
  onEdit: () => void;
  onRemove: () => void;
}

function OutcomeRow({ record, nowMs, onReview }: OutcomeRowProps): ReactElement {
  const { outcomeRating, outcomeNote, reviewAt } = record;
  if (outcomeRating !== null) {
    return <OutcomeSummary rating={outcomeRating} note={outcomeNote} onEdit={() => onReview()} />;
  }
  if (!isReviewDue(record, nowMs)) {
    return (
      <View style={styles.reviewDate}>
        <AppText variant="small" color="secondaryText">
          {reviewAt === null
            ? 'No date to look back'
            : `Look back on ${formatShortDate(reviewAt, nowMs)}`}
        </AppText>
        <TextButton label="Review now" onPress={() => onReview()} />
      </View>
    );
  }
  return (
    <View style={styles.prompt}>
      <AppText variant="small" weight={600}>
        How did it turn out?
      </AppText>
      <OutcomePicker onSelect={onReview} />
    </View>
  );
}

export function DecisionRecordCard({
  onEdit,
  onRemove,
  ...outcomeProps
}: DecisionRecordCardProps): ReactElement {
  const { record, nowMs } = outcomeProps;
  return (
    <CardList>
      <View style={styles.choice}>
        <View accessible style={styles.choiceText}>
          <AppText weight={600}>{record.chosenOption}</AppText>
          <AppText variant="small" color="secondaryText">
            {`Decided ${formatShortDate(record.decidedAt, nowMs)}`}
          </AppText>
        </View>
        <IconButton label="Edit decision" icon="create-outline" size={20} onPress={onEdit} />
        <IconButton label="Remove decision" icon="trash-outline" size={20} onPress={onRemove} />
      </View>
      <OutcomeRow {...outcomeProps} />
    </CardList>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    paddingVertical: 14,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  choiceText: { flex: 1 },
  reviewDate: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  prompt: { gap: 10, padding: spacing.lg, paddingTop: spacing.md },
});
