import { measureText } from '@tercet/domain/text';
import { spacing } from '@tercet/tokens/layout';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LengthCounter } from './LengthCounter';
import { TextField } from './TextField';

interface LimitedTextFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  /** Shown in the counter. Unlike `maxLength`, it never truncates the text. */
  lengthLimit: number;
}

export function LimitedTextField({
  lengthLimit,
  ...fieldProps
}: LimitedTextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextField {...fieldProps} />
      <LengthCounter length={measureText(fieldProps.value)} maxLength={lengthLimit} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
