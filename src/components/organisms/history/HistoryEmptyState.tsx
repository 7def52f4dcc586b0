import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EMPTY_STATE_TEXTS, type HistoryEmptyReason } from '../../../wording/historyStates';
import { ContentColumn } from '../../atoms/ContentColumn';
import { Skeleton } from '../../atoms/Skeleton';
import { useAnnouncement } from '../../atoms/useAnnouncement';
import { AppButton } from '../../molecules/common/AppButton';
import { MessageState } from '../../molecules/common/MessageState';
import { CouncilCardSkeleton } from '../../molecules/history/CouncilCardSkeleton';

const SKELETON_COUNT = 5;

interface HistoryEmptyStateProps {
  reason: HistoryEmptyReason;
  onAsk: () => void;
  onRetry: () => void;
}

function HistorySkeleton(): ReactElement {
  return (
    <ContentColumn accessible role="progressbar" aria-label="Loading history" style={styles.list}>
      <View style={styles.heading}>
        <Skeleton width={72} />
      </View>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <CouncilCardSkeleton key={index} />
      ))}
    </ContentColumn>
  );
}

export function HistoryEmptyState({
  reason,
  onAsk,
  onRetry,
}: HistoryEmptyStateProps): ReactElement {
  // Focus stays in the search field: the result is announced, and it sits above the keyboard.
  const isSearchResult = reason === 'noMatches' || reason === 'noSavedMatches';
  useAnnouncement(isSearchResult ? EMPTY_STATE_TEXTS[reason].title : null);

  if (reason === 'loading') return <HistorySkeleton />;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={!isSearchResult && styles.centeredContent}
    >
      <MessageState {...EMPTY_STATE_TEXTS[reason]}>
        {reason === 'noCouncils' && (
          <AppButton label="Ask a question" onPress={onAsk} style={styles.button} />
        )}
        {reason === 'error' && (
          <AppButton label="Try again" onPress={onRetry} style={styles.button} />
        )}
      </MessageState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: 10, overflow: 'hidden' },
  heading: { paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
  centeredContent: { flexGrow: 1 },
  button: { minWidth: 200, marginTop: spacing.sm },
});
