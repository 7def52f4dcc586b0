import { MAX_QUESTION_LENGTH } from '@tercet/domain/limits';
import { measureText } from '@tercet/domain/text';
import { radii, sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../../errors/errorMessages';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../atoms/AppText';
import { AppTextInput } from '../../atoms/AppTextInput';
import { ContentColumn } from '../../atoms/ContentColumn';
import { EdgeFade } from '../../atoms/EdgeFade';
import { FieldScrollView } from '../../atoms/FieldScrollView';
import { ChoiceChip } from '../../molecules/common/ChoiceChip';
import { IconButton } from '../../molecules/common/IconButton';
import { LengthCounter } from '../../molecules/common/LengthCounter';
import { FollowUpHints } from '../../molecules/home/FollowUpHints';
import { SubmitButton } from '../../molecules/home/SubmitButton';
import { OptionsEditor, type OptionsEditorProps } from './OptionsEditor';

interface QuestionComposerProps extends Omit<OptionsEditorProps, 'options'> {
  draft: {
    question: string;
    options: string[];
    areOptionsOpen: boolean;
    followUpHints: string[] | null;
  };
  isEmpty: boolean;
  isOffline: boolean;
  isSubmitting: boolean;
  onChangeQuestion: (question: string) => void;
  onToggleOptions: () => void;
  onClear: () => void;
  onSubmit: () => void;
}

/** Shrinks to the space above the keyboard: its fields scroll, and its Submit row stays in view. */
export function QuestionComposer(props: QuestionComposerProps): ReactElement {
  const { draft, issues, isEmpty, isOffline } = props;
  const styles = useStyles();
  const blockReason = isOffline ? 'offline' : issues[0]?.code;
  const blockedMessage = blockReason ? getErrorMessage({ reason: blockReason }) : null;

  return (
    <ContentColumn style={styles.column}>
      <EdgeFade />
      <View style={[styles.composer, !isEmpty && styles.activeComposer]}>
        <FieldScrollView contentStyle={styles.fields}>
          {draft.followUpHints && <FollowUpHints hints={draft.followUpHints} />}
          <View style={styles.questionRow}>
            <AppTextInput
              label="Your question"
              placeholder="What are you deciding?"
              multiline
              value={draft.question}
              onChangeText={props.onChangeQuestion}
              style={styles.question}
            />
            {!isEmpty && (
              <View style={styles.clearButton}>
                <IconButton
                  label="Clear draft"
                  icon="close-circle"
                  size={18}
                  onPress={props.onClear}
                />
              </View>
            )}
          </View>
          {draft.areOptionsOpen && <OptionsEditor {...props} options={draft.options} />}
        </FieldScrollView>
        {blockedMessage && !isEmpty && (
          <AppText variant="caption" color="secondaryText" style={styles.blockedMessage}>
            {blockedMessage}
          </AppText>
        )}
        <View style={styles.actions}>
          <ChoiceChip
            role="switch"
            label="Add options"
            icon={draft.areOptionsOpen ? 'checkmark' : 'list-outline'}
            isSelected={draft.areOptionsOpen}
            onPress={props.onToggleOptions}
          />
          <View style={styles.counter}>
            {!isEmpty && (
              <LengthCounter length={measureText(draft.question)} maxLength={MAX_QUESTION_LENGTH} />
            )}
          </View>
          <SubmitButton
            blockedMessage={blockedMessage}
            isSubmitting={props.isSubmitting}
            onPress={props.onSubmit}
          />
        </View>
      </View>
    </ContentColumn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  composer: {
    flexShrink: 1,
    paddingVertical: spacing.md,
    borderRadius: radii.composer,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 18px ${colors.shadow}`,
  },
  activeComposer: { borderColor: colors.primary },
  fields: { gap: spacing.sm, paddingHorizontal: 14 },
  questionRow: { flexDirection: 'row', alignItems: 'flex-start' },
  question: { flex: 1, minHeight: sizes.touchTarget, maxHeight: 146, paddingVertical: spacing.xs },
  clearButton: { marginTop: -6, marginRight: -spacing.md, marginLeft: -spacing.xs },
  blockedMessage: { flexShrink: 0, paddingHorizontal: 14, paddingTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingTop: spacing.sm,
  },
  counter: { flexGrow: 1, flexShrink: 1 },
}));
