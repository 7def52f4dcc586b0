import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Council } from '@tercet/domain/council';
import { sizes, spacing } from '@tercet/tokens/layout';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryFilter, HistoryRow } from '../../../wording/historyRows';
import { ContentColumn } from '../../atoms/ContentColumn';
import { SectionLabel } from '../../molecules/common/SectionLabel';
import { SwipeableCouncilCard } from '../../molecules/history/SwipeableCouncilCard';

// FlashList would otherwise keep the old first row on top, and hide a new council above it.
const NO_SCROLL_ANCHOR = { disabled: true };

interface HistoryListProps {
  rows: HistoryRow[];
  searchTerms: string[];
  filter: HistoryFilter;
  nowMs: number;
  footer: ReactElement;
  onOpen: (council: Council) => void;
  onDelete: (council: Council) => void;
  onEndReached: () => void;
}

export function HistoryList({
  rows,
  searchTerms,
  filter,
  nowMs,
  footer,
  onOpen,
  onDelete,
  onEndReached,
}: HistoryListProps): ReactElement {
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  const [swipedCouncilId, setSwipedCouncilId] = useState<string | null>(null);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [searchTerms, filter]);

  const changeSwipedCouncil = useCallback(({ id }: Council, isOpen: boolean) => {
    setSwipedCouncilId((currentId) => {
      if (isOpen) return id;
      return currentId === id ? null : currentId;
    });
  }, []);

  function renderRow({ item: row }: { item: HistoryRow }): ReactElement {
    if (row.type === 'heading') {
      return (
        <ContentColumn style={styles.heading}>
          <SectionLabel title={row.title} />
        </ContentColumn>
      );
    }
    return (
      <View style={styles.council}>
        <SwipeableCouncilCard
          council={row.council}
          nowMs={nowMs}
          searchTerms={searchTerms}
          isOpen={row.council.id === swipedCouncilId}
          onOpenChange={changeSwipedCouncil}
          onPress={onOpen}
          onDelete={onDelete}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      onEndReached={onEndReached}
      onScrollBeginDrag={() => setSwipedCouncilId(null)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 10, paddingBottom: spacing.sm },
  council: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingBottom: 10,
  },
});
