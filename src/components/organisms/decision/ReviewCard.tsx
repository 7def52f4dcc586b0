import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { DueReview } from '../../../types/decision';
import { formatShortDate } from '../../../wording/dates';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { FadeInView } from '../../atoms/FadeInView';
import { Icon } from '../../atoms/Icon';
import { PressableArea } from '../../atoms/PressableArea';
import { TextButton } from '../../molecules/common/TextButton';
import { OutcomePicker } from '../../molecules/decision/OutcomePicker';
import { ReviewSheet } from './ReviewSheet';

export function ReviewCard({ review }: { review: DueReview }): ReactElement | null {
  const styles = useStyles();
  const { council, nowMs } = review;
  if (!council?.decisionRecord) return null;
  const { chosenOption, decidedAt } = council.decisionRecord;
  const choiceIntro = `On ${formatShortDate(decidedAt, nowMs)} you chose`;

  return (
    <FadeInView key={council.id}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Icon name="time-outline" size={16} color="primary" />
          <AppText role="heading" variant="label" color="primary" style={styles.title}>
            How did it turn out?
          </AppText>
          <TextButton label="Later" color="secondaryText" onPress={review.postpone} />
        </View>
        <PressableArea
          label={`${council.question} ${choiceIntro} ${chosenOption}`}
          accessibilityHint="Opens the verdict"
          onPress={review.openVerdict}
          style={styles.decision}
        >
          <AppText weight={600} numberOfLines={2}>
            {council.question}
          </AppText>
          <AppText variant="small" color="secondaryText" numberOfLines={2}>
            {`${choiceIntro} `}
            <AppText variant="small" weight={600}>
              {chosenOption}
            </AppText>
          </AppText>
        </PressableArea>
        <OutcomePicker onSelect={review.openReviewForm} />
      </Card>
      <ReviewSheet form={review.reviewForm} chosenOption={chosenOption} />
    </FadeInView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: spacing.xs, borderColor: colors.primary },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  decision: { gap: spacing.xs, paddingBottom: spacing.md },
}));
