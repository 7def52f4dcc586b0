import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { getTextStyle, MAX_FONT_SCALE } from '../../theme/fonts';
import { useTheme } from '../../theme/ThemeProvider';

export interface AppTextInputProps extends ComponentPropsWithRef<typeof TextInput> {
  /** The accessible name. */
  label: string;
}

/** An unframed input in the app's type and colors. Its container draws the frame and the focus state. */
export function AppTextInput({
  label,
  style,
  multiline,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { lineHeight, ...textStyle } = getTextStyle('body');
  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      // iOS shifts the text of a single-line input that has a line height.
      style={[
        textStyle,
        styles.input,
        multiline && { lineHeight, textAlignVertical: 'top' },
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
