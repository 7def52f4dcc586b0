import { radii, sizes, spacing } from '@tercet/tokens/layout';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { IconName } from '../../../theme/icons';
import { AppTextInput, type AppTextInputProps } from '../../atoms/AppTextInput';
import { Icon } from '../../atoms/Icon';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  icon?: IconName;
  errorMessage?: string | null;
  /** Shown under the field, at the end of the error's line. */
  counter?: ReactNode;
}

export function TextField({
  icon,
  errorMessage,
  counter,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(errorMessage) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} />}
        <AppTextInput
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      {(Boolean(errorMessage) || Boolean(counter)) && (
        <View style={styles.footer}>
          <View style={styles.error}>
            {errorMessage ? <FieldError message={errorMessage} /> : null}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  error: { flex: 1 },
  input: { flex: 1, minHeight: sizes.button - 2 },
  multilineInput: { minHeight: 96, maxHeight: 160, paddingVertical: spacing.md },
}));
