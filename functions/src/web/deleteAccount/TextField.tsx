/** @jsxImportSource preact */
import type { JSX } from 'preact';
import { Icon } from '../components/Icon';

type TextFieldProps = JSX.IntrinsicElements['input'] & {
  name: string;
  label: string;
  error: string | undefined;
};

export function TextField({ label, error, ...inputProps }: TextFieldProps): JSX.Element {
  const { name } = inputProps;
  const errorId = `${name}-error`;
  return (
    <div class="stack">
      <label class="text-small strong" for={name}>
        {label}
      </label>
      <input
        {...inputProps}
        id={name}
        class="field"
        required
        aria-invalid={error !== undefined}
        aria-describedby={error && errorId}
      />
      {error && (
        <p id={errorId} class="inline text-small danger" role="alert">
          <Icon name="alertCircle" />
          {error}
        </p>
      )}
    </div>
  );
}
