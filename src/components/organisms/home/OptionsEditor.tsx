import type { InputIssue } from '@tercet/domain/councilInput';
import { MAX_OPTION_COUNT } from '@tercet/domain/limits';
import { spacing } from '@tercet/tokens/layout';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { TextButton } from '../../molecules/common/TextButton';
import { OptionRow } from '../../molecules/home/OptionRow';

export interface OptionsEditorProps {
  options: string[];
  issues: InputIssue[];
  onChangeOption: (optionIndex: number, text: string) => void;
  onAddOption: () => void;
  onRemoveOption: (optionIndex: number) => void;
}

export function OptionsEditor({
  options,
  issues,
  onChangeOption,
  onAddOption,
  onRemoveOption,
}: OptionsEditorProps): ReactElement {
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [addedOptionIndex, setAddedOptionIndex] = useState<number | null>(null);

  function addOption(): void {
    setAddedOptionIndex(options.length);
    onAddOption();
  }

  return (
    <View style={styles.editor}>
      {options.map((text, optionIndex) => (
        <OptionRow
          key={optionIndex}
          optionNumber={optionIndex + 1}
          text={text}
          issueCode={issues.find((issue) => issue.optionIndex === optionIndex)?.code}
          isLast={optionIndex === options.length - 1}
          autoFocus={optionIndex === addedOptionIndex}
          inputRef={(input) => {
            inputsRef.current[optionIndex] = input;
          }}
          onChangeText={(nextText) => onChangeOption(optionIndex, nextText)}
          onSubmitEditing={() => inputsRef.current[optionIndex + 1]?.focus()}
          onRemove={options.length > 1 ? () => onRemoveOption(optionIndex) : undefined}
        />
      ))}
      <View style={styles.footer}>
        {options.length < MAX_OPTION_COUNT && (
          <TextButton label="Add another" icon="add" onPress={addOption} style={styles.addButton} />
        )}
        <AppText variant="caption" color="secondaryText" style={styles.count}>
          {`${options.length} of ${MAX_OPTION_COUNT}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center' },
  addButton: { marginTop: -spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
  count: { marginLeft: 'auto', marginTop: -spacing.xs },
});
