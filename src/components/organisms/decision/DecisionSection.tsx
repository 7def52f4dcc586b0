import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DecisionControls } from '../../../types/decision';
import { Card } from '../../atoms/Card';
import { AppButton } from '../../molecules/common/AppButton';
import { IconTextRow } from '../../molecules/common/IconTextRow';
import { VerdictSection } from '../../molecules/verdict/VerdictSection';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { DecisionRecordCard } from './DecisionRecordCard';
import { DecisionSheet } from './DecisionSheet';
import { ReviewSheet } from './ReviewSheet';

interface DecisionSectionProps {
  decision: DecisionControls;
  /** The texts of the shortlist's options. */
  choices: string[];
}

export function DecisionSection({ decision, choices }: DecisionSectionProps): ReactElement | null {
  const { record, nowMs } = decision;
  if (!decision.isAvailable) return null;
  const openDecisionForm = (): void => decision.openDecisionForm(choices);

  return (
    <View>
      <VerdictSection title="Your decision">
        {record ? (
          <DecisionRecordCard
            record={record}
            nowMs={nowMs}
            onEdit={openDecisionForm}
            onRemove={decision.removal.requestConfirmation}
            onReview={decision.openReviewForm}
          />
        ) : (
          <Card style={styles.invitation}>
            <IconTextRow
              icon="bookmark-outline"
              title="Made up your mind?"
              description="Note what you chose, and look back on it later. It’s never shared."
            />
            <AppButton label="Record my decision" variant="secondary" onPress={openDecisionForm} />
          </Card>
        )}
      </VerdictSection>
      <DecisionSheet form={decision.decisionForm} choices={choices} record={record} nowMs={nowMs} />
      <ReviewSheet form={decision.reviewForm} chosenOption={record?.chosenOption ?? ''} />
      <ConfirmSheet
        title="Remove your decision?"
        message="Your choice and its review are removed. The verdict stays."
        confirmLabel="Remove"
        isDestructive
        {...decision.removal.sheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({ invitation: { gap: spacing.md } });
