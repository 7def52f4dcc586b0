import { REPORT_REASONS, type ReportReason } from '@tercet/domain/callables';
import { MAX_NOTE_LENGTH } from '@tercet/domain/limits';
import { measureText } from '@tercet/domain/text';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getErrorMessage } from '../../../errors/errorMessages';
import type { ReportControls } from '../../../types/report';
import { AppText } from '../../atoms/AppText';
import { CardList } from '../../atoms/CardList';
import { AppButton } from '../../molecules/common/AppButton';
import { LimitedTextField } from '../../molecules/common/LimitedTextField';
import { RadioRow } from '../../molecules/common/RadioRow';
import { SectionLabel } from '../../molecules/common/SectionLabel';
import { Sheet } from '../common/Sheet';

const REASON_LABELS: Record<ReportReason, string> = {
  harmful: 'Harmful or unsafe advice',
  offensive: 'Offensive or biased',
  inaccurate: 'Wrong or misleading',
  other: 'Something else',
};

const COMMENT_LABEL = 'Comment (optional)';

export function ReportSheet({
  form,
  isPending,
  onFormChange,
  onSend,
  ...sheetProps
}: ReportControls): ReactElement {
  const isCommentTooLong = measureText(form.comment) > MAX_NOTE_LENGTH;
  // The keyboard leaves little room, so it goes to the comment and the chosen reason.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const shownReasons = isKeyboardVisible && form.reason ? [form.reason] : REPORT_REASONS;
  const sendButton = (
    <AppButton
      label="Send report"
      isDisabled={form.reason === null || isCommentTooLong}
      isLoading={isPending}
      onPress={() => form.reason && onSend(form.reason)}
    />
  );
  return (
    <Sheet title="Report this verdict" footer={sendButton} {...sheetProps}>
      {!isKeyboardVisible && (
        <AppText color="secondaryText">
          Choose what’s wrong. Our team will read this question and its verdict.
        </AppText>
      )}
      <View role="radiogroup" aria-label="Reason">
        <CardList>
          {shownReasons.map((reason) => (
            <RadioRow
              key={reason}
              label={REASON_LABELS[reason]}
              isSelected={form.reason === reason}
              onPress={() => onFormChange({ ...form, reason })}
            />
          ))}
        </CardList>
      </View>
      <View style={styles.comment}>
        <SectionLabel title={COMMENT_LABEL} />
        <LimitedTextField
          label={COMMENT_LABEL}
          placeholder="What should we know?"
          multiline
          value={form.comment}
          lengthLimit={MAX_NOTE_LENGTH}
          onChangeText={(comment) => onFormChange({ ...form, comment })}
          errorMessage={isCommentTooLong ? getErrorMessage({ reason: 'comment_too_long' }) : null}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ comment: { gap: spacing.sm } });
