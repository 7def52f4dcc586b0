import { measureText } from '@tercet/domain/text';
import type { ComponentProps, ReactElement } from 'react';
import { LengthCounter } from './LengthCounter';
import { TextField } from './TextField';

interface LimitedTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'counter'> {
  value: string;
  /** Shown in the counter. Unlike `maxLength`, it never truncates the text. */
  lengthLimit: number;
}

export function LimitedTextField({
  lengthLimit,
  ...fieldProps
}: LimitedTextFieldProps): ReactElement {
  return (
    <TextField
      {...fieldProps}
      counter={<LengthCounter length={measureText(fieldProps.value)} maxLength={lengthLimit} />}
    />
  );
}
