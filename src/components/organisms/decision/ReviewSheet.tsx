import type { ReviewValues } from '@tercet/domain/decisionForms';
import { MAX_NOTE_LENGTH } from '@tercet/domain/limits';
import type { ReactElement } from 'react';
import type { SheetForm } from '../../../types/decision';
import { DECISION_ISSUE_MESSAGES } from '../../../wording/decisionWording';
import { AppText } from '../../atoms/AppText';
import { AppButton } from '../../molecules/common/AppButton';
import { FieldError } from '../../molecules/common/FieldError';
import { LimitedTextField } from '../../molecules/common/LimitedTextField';
import { OutcomePicker } from '../../molecules/decision/OutcomePicker';
import { Sheet } from '../common/Sheet';

interface ReviewSheetProps {
  form: SheetForm<ReviewValues>;
  chosenOption: string;
}

export function ReviewSheet({ form, chosenOption }: ReviewSheetProps): ReactElement {
  const { values, issue } = form;
  return (
    <Sheet
      title="How did it turn out?"
      isVisible={form.isVisible}
      onClose={form.onClose}
      footer={<AppButton label="Save review" isLoading={form.isSaving} onPress={form.onSave} />}
    >
      <AppText color="secondaryText" numberOfLines={2}>
        You chose <AppText weight={600}>{chosenOption}</AppText>
      </AppText>
      <OutcomePicker
        selectedRating={values.rating}
        onSelect={(rating) => form.onChange({ rating })}
      />
      {issue === 'rating_missing' && <FieldError message={DECISION_ISSUE_MESSAGES[issue]} />}
      <LimitedTextField
        label="Note"
        placeholder="What happened? What did you learn? (optional)"
        multiline
        value={values.note}
        lengthLimit={MAX_NOTE_LENGTH}
        errorMessage={issue === 'note_too_long' ? DECISION_ISSUE_MESSAGES[issue] : null}
        onChangeText={(note) => form.onChange({ note })}
      />
    </Sheet>
  );
}
