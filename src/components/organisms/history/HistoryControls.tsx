import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HISTORY_FILTERS, type HistoryFilter } from '../../../wording/historyRows';
import { FILTER_LABELS } from '../../../wording/historyStates';
import { ContentColumn } from '../../atoms/ContentColumn';
import { ChoiceChip } from '../../molecules/common/ChoiceChip';
import { SearchField } from '../../molecules/history/SearchField';

interface HistoryControlsProps {
  query: string;
  filter: HistoryFilter;
  onQueryChange: (query: string) => void;
  onFilterChange: (filter: HistoryFilter) => void;
}

export function HistoryControls({
  query,
  filter,
  onQueryChange,
  onFilterChange,
}: HistoryControlsProps): ReactElement {
  return (
    <ContentColumn style={styles.controls}>
      <SearchField query={query} onChange={onQueryChange} />
      <View role="radiogroup" aria-label="Show" style={styles.chips}>
        {HISTORY_FILTERS.map((name) => (
          <ChoiceChip
            key={name}
            label={FILTER_LABELS[name]}
            isSelected={name === filter}
            onPress={() => onFilterChange(name)}
          />
        ))}
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
