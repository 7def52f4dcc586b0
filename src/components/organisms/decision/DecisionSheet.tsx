import type { DecisionValues } from '@tercet/domain/decisionForms';
import type { DecisionRecord } from '@tercet/domain/decisionRecord';
import { MAX_OPTION_LENGTH } from '@tercet/domain/limits';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SheetForm } from '../../../types/decision';
import { DECISION_ISSUE_MESSAGES, listReviewSchedules } from '../../../wording/decisionWording';
import { CardList } from '../../atoms/CardList';
import { AppButton } from '../../molecules/common/AppButton';
import { ChoiceChip } from '../../molecules/common/ChoiceChip';
import { FieldError } from '../../molecules/common/FieldError';
import { LimitedTextField } from '../../molecules/common/LimitedTextField';
import { RadioRow } from '../../molecules/common/RadioRow';
import { SectionLabel } from '../../molecules/common/SectionLabel';
import { TextButton } from '../../molecules/common/TextButton';
import { Sheet } from '../common/Sheet';

interface DecisionSheetProps {
  form: SheetForm<DecisionValues>;
  choices: string[];
  record: DecisionRecord | null;
  nowMs: number;
}

export function DecisionSheet({ form, choices, record, nowMs }: DecisionSheetProps): ReactElement {
  const { selection, customText, reviewSchedule } = form.values;
  const errorMessage = form.issue && DECISION_ISSUE_MESSAGES[form.issue];
  const isReviewed = Boolean(record?.outcomeRating);
  const footer = (
    <>
      {selection !== 'custom' && errorMessage && <FieldError message={errorMessage} />}
      <AppButton label="Save decision" isLoading={form.isSaving} onPress={form.onSave} />
    </>
  );

  return (
    <Sheet
      title="What did you choose?"
      isVisible={form.isVisible}
      onClose={form.onClose}
      footer={footer}
    >
      {/* The field replaces the list, so that it stays above the keyboard. */}
      {selection === 'custom' ? (
        <View>
          <LimitedTextField
            label="What you chose"
            placeholder="In your own words"
            multiline
            autoFocus
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            value={customText}
            lengthLimit={MAX_OPTION_LENGTH}
            errorMessage={errorMessage}
            onChangeText={(text) => form.onChange({ customText: text })}
          />
          <TextButton
            label="Pick from the options"
            icon="list-outline"
            style={styles.listButton}
            onPress={() => form.onChange({ selection: null })}
          />
        </View>
      ) : (
        <CardList>
          {choices.map((option) => (
            <RadioRow
              key={option}
              label={option}
              isSelected={option === selection?.option}
              onPress={() => form.onChange({ selection: { option } })}
            />
          ))}
          <RadioRow
            label="Something else…"
            isSelected={false}
            onPress={() => form.onChange({ selection: 'custom' })}
          />
        </CardList>
      )}
      {!isReviewed && (
        <View style={styles.schedule}>
          <SectionLabel title="When to look back" />
          <View style={styles.chips}>
            {listReviewSchedules(record?.reviewAt ?? null, nowMs).map(({ schedule, label }) => (
              <ChoiceChip
                key={schedule}
                label={label}
                isSelected={schedule === reviewSchedule}
                onPress={() => form.onChange({ reviewSchedule: schedule })}
              />
            ))}
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  listButton: { alignSelf: 'flex-start' },
  schedule: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
