import { radii, sizes, spacing } from '@tercet/tokens/layout';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { IconName } from '../../../theme/icons';
import { AppTextInput, type AppTextInputProps } from '../../atoms/AppTextInput';
import { Icon } from '../../atoms/Icon';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  icon?: IconName;
  errorMessage?: string | null;
}

export function TextField({ icon, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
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
      {errorMessage ? <FieldError message={errorMessage} /> : null}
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
  input: { flex: 1, minHeight: sizes.button - 2 },
  multilineInput: { minHeight: 96, maxHeight: 160, paddingVertical: spacing.md },
}));
