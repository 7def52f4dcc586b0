import { ADVISORS } from '@tercet/domain/advisors';
import type { ShortlistEntry } from '@tercet/domain/verdict';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeShortlistEntry } from '../../../wording/verdictDetails';
import { AppText } from '../../atoms/AppText';
import { ScoreBar } from './ScoreBar';
import { VoteChip } from './VoteChip';

interface OptionScoreRowProps {
  entry: ShortlistEntry;
  isLeading: boolean;
}

export function OptionScoreRow({ entry, isLeading }: OptionScoreRowProps): ReactElement {
  return (
    <View accessible aria-label={describeShortlistEntry(entry)} style={styles.row}>
      <View style={styles.titleRow}>
        <AppText weight={isLeading ? 600 : 500} style={styles.option}>
          {entry.option}
        </AppText>
        <AppText weight={600} color={isLeading ? 'primary' : 'text'} style={styles.score}>
          {entry.score}
        </AppText>
      </View>
      <ScoreBar score={entry.score} isLeading={isLeading} />
      <View style={styles.chips}>
        {ADVISORS.map((advisor) => (
          <VoteChip
            key={advisor}
            advisor={advisor}
            vote={entry.votes.find((vote) => vote.advisor === advisor)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  option: { flex: 1 },
  score: { flexShrink: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
