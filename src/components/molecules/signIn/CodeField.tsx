import { SIGN_IN_CODE_LENGTH } from '@tercet/domain/limits';
import { radii, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../atoms/AppText';
import { AppTextInput } from '../../atoms/AppTextInput';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChangeCode: (text: string) => void;
}

/** One input lies over the digit boxes, so paste, autofill and screen readers work as in any field. */
export function CodeField({ code, isInvalid, onChangeCode }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, digitIndex) => (
          <View
            key={digitIndex}
            style={[
              styles.box,
              digitIndex === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.4}>
              {code[digitIndex]}
            </AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={onChangeCode}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFill, color: colors.surface, opacity: 0.02 },
}));
