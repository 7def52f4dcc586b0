import type { Council } from '@tercet/domain/council';
import type { CouncilInput } from '@tercet/domain/councilInput';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MessageState } from '../../molecules/common/MessageState';
import { SectionLabel } from '../../molecules/common/SectionLabel';
import { TextButton } from '../../molecules/common/TextButton';
import { CouncilCard } from '../../molecules/history/CouncilCard';
import { CouncilCardSkeleton } from '../../molecules/history/CouncilCardSkeleton';
import { HomeWelcome } from './HomeWelcome';

interface RecentCouncilsProps {
  councils: Council[];
  status: 'loading' | 'ready' | 'error';
  isOffline: boolean;
  nowMs: number;
  onOpenCouncil: (council: Council) => void;
  onOpenHistory: () => void;
  onSelectExample: (example: CouncilInput) => void;
}

export function RecentCouncils({
  councils,
  status,
  isOffline,
  nowMs,
  onOpenCouncil,
  onOpenHistory,
  onSelectExample,
}: RecentCouncilsProps): ReactElement {
  if (councils.length === 0 && status === 'ready') {
    return <HomeWelcome onSelectExample={onSelectExample} />;
  }

  if (councils.length === 0 && isOffline) {
    return (
      <MessageState
        icon="cloud-offline-outline"
        tone="neutral"
        title="Nothing saved on this device yet"
        message="Your councils will appear when you’re back online. You can write a question meanwhile."
      />
    );
  }

  if (councils.length === 0 && status === 'error') {
    return (
      <MessageState
        icon="alert-circle-outline"
        tone="warning"
        title="Your councils didn’t load"
        message="You can still ask a question, or open History to try again."
      >
        <TextButton label="Open History" onPress={onOpenHistory} />
      </MessageState>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <SectionLabel title="Recent" />
        <TextButton label="See all" onPress={onOpenHistory} style={styles.historyButton} />
      </View>
      {councils.length === 0 && (
        <View accessible aria-label="Loading your councils" aria-busy style={styles.skeletons}>
          <CouncilCardSkeleton />
          <CouncilCardSkeleton />
          <CouncilCardSkeleton />
        </View>
      )}
      {councils.map((council) => (
        <CouncilCard key={council.id} council={council} nowMs={nowMs} onPress={onOpenCouncil} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -10,
  },
  historyButton: { paddingHorizontal: spacing.xs },
  skeletons: { gap: 10 },
});
