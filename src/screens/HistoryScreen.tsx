import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenContainer } from '../components/atoms/ScreenContainer';
import { Banner } from '../components/molecules/common/Banner';
import { RetryRow } from '../components/molecules/history/RetryRow';
import { ScreenHeader } from '../components/organisms/common/ScreenHeader';
import { DeleteCouncilSheet } from '../components/organisms/history/DeleteCouncilSheet';
import { HistoryControls } from '../components/organisms/history/HistoryControls';
import { HistoryEmptyState } from '../components/organisms/history/HistoryEmptyState';
import { HistoryFooter } from '../components/organisms/history/HistoryFooter';
import { HistoryList } from '../components/organisms/history/HistoryList';
import { useIsOffline } from '../hooks/common/useIsOffline';
import { useOpenCouncil } from '../hooks/common/useOpenCouncil';
import { useCouncilDeletion } from '../hooks/history/useCouncilDeletion';
import { useHistoryList } from '../hooks/history/useHistoryList';
import type { RootNavigation } from '../navigation/routes';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const history = useHistoryList();
  const isOffline = useIsOffline();
  const openCouncil = useOpenCouncil();
  const { requestDeletion, deleteCouncilSheet } = useCouncilDeletion();

  return (
    <ScreenContainer>
      <ScreenHeader title="History" />
      {isOffline && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline. Search covers saved councils."
        />
      )}
      {(history.hasCouncils || history.emptyReason === 'loading') && (
        <HistoryControls
          query={history.query}
          filter={history.filter}
          onQueryChange={history.setQuery}
          onFilterChange={history.setFilter}
        />
      )}
      {history.isStale && !isOffline && (
        <RetryRow message="This list may be out of date." onRetry={history.retry} />
      )}
      {history.rows.length > 0 ? (
        <HistoryList
          rows={history.rows}
          searchTerms={history.searchTerms}
          filter={history.filter}
          nowMs={history.nowMs}
          footer={<HistoryFooter state={history.footerState} onRetry={history.retry} />}
          onOpen={openCouncil}
          onDelete={requestDeletion}
          onEndReached={history.loadMore}
        />
      ) : (
        <HistoryEmptyState
          reason={history.emptyReason}
          onAsk={() => navigation.navigate('Tabs', { screen: 'Home' })}
          onRetry={history.retry}
        />
      )}
      <DeleteCouncilSheet {...deleteCouncilSheet} />
    </ScreenContainer>
  );
}
