import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryFooterState } from '../../../wording/historyStates';
import { AppText } from '../../atoms/AppText';
import { ContentColumn } from '../../atoms/ContentColumn';
import { CouncilCardSkeleton } from '../../molecules/history/CouncilCardSkeleton';
import { RetryRow } from '../../molecules/history/RetryRow';

interface HistoryFooterProps {
  state: HistoryFooterState;
  onRetry: () => void;
}

export function HistoryFooter({ state, onRetry }: HistoryFooterProps): ReactElement {
  return (
    <ContentColumn style={styles.footer}>
      {state === 'loading' && (
        <View accessible role="progressbar" aria-label="Loading older councils">
          <CouncilCardSkeleton />
        </View>
      )}
      {state === 'error' && <RetryRow message="Older councils didn’t load." onRetry={onRetry} />}
      {state === 'offline' && (
        <AppText variant="small" color="secondaryText" align="center" style={styles.note}>
          Any older councils appear when you’re back online.
        </AppText>
      )}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  footer: { paddingBottom: spacing.lg },
  note: { paddingVertical: spacing.sm },
});
