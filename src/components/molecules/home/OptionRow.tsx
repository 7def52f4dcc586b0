import type { InputIssueCode } from '@tercet/domain/councilInput';
import { MAX_OPTION_LENGTH } from '@tercet/domain/limits';
import { measureText } from '@tercet/domain/text';
import { radii, sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../atoms/AppText';
import { AppTextInput } from '../../atoms/AppTextInput';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';
import { LengthCounter } from '../common/LengthCounter';

interface OptionRowProps {
  optionNumber: number;
  text: string;
  issueCode: InputIssueCode | undefined;
  isLast: boolean;
  autoFocus: boolean;
  inputRef: Ref<TextInput>;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
  /** Undefined for the only row, which cannot be removed. */
  onRemove: (() => void) | undefined;
}

export function OptionRow({
  optionNumber,
  text,
  issueCode,
  isLast,
  inputRef,
  onRemove,
  ...inputProps
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const label = `Option ${optionNumber}`;
  return (
    <View style={styles.container}>
      <View style={[styles.row, issueCode && styles.invalidRow]}>
        <AppText
          aria-hidden
          variant="caption"
          weight={600}
          color="secondaryText"
          style={styles.number}
        >
          {optionNumber}
        </AppText>
        <AppTextInput
          ref={inputRef}
          label={label}
          placeholder={label}
          value={text}
          enterKeyHint={isLast ? 'done' : 'next'}
          submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
          style={styles.input}
          {...inputProps}
        />
        {onRemove && (
          <IconButton
            label={`Remove option ${optionNumber}`}
            icon="close"
            size={18}
            onPress={onRemove}
          />
        )}
      </View>
      {issueCode === 'duplicate_option' && <FieldError message="Same as an option above." />}
      {issueCode === 'option_too_long' && (
        <View style={styles.overrun}>
          <FieldError message="Too long." />
          <LengthCounter length={measureText(text)} maxLength={MAX_OPTION_LENGTH} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.muted,
  },
  invalidRow: { borderColor: colors.danger },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  input: { flex: 1, minHeight: sizes.touchTarget },
  overrun: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
