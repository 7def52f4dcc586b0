import { ADVISORS } from '@tercet/domain/advisors';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../atoms/Card';
import { CardList } from '../../atoms/CardList';
import { Skeleton } from '../../atoms/Skeleton';

const OPTION_WIDTHS = ['58%', '70%', '48%'] as const;

export function VerdictSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading the verdict" style={styles.cards}>
      <Card style={styles.lines}>
        <Skeleton width="36%" height={10} />
        <Skeleton width="76%" height={26} radius={8} />
        <Skeleton />
        <Skeleton width="94%" />
        <Skeleton width="62%" />
        <View style={styles.consensus}>
          <Skeleton width={84} height={84} />
          <View style={[styles.lines, styles.consensusText]}>
            <Skeleton width="64%" height={16} />
            <Skeleton width="88%" />
          </View>
        </View>
      </Card>
      <CardList>
        {OPTION_WIDTHS.map((width) => (
          <View key={width} style={[styles.lines, styles.option]}>
            <Skeleton width={width} height={14} />
            <Skeleton height={6} />
            <View style={styles.chips}>
              {ADVISORS.map((advisor) => (
                <Skeleton key={advisor} width={68} height={24} />
              ))}
            </View>
          </View>
        ))}
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.xl },
  lines: { gap: spacing.md },
  consensus: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: spacing.sm },
  consensusText: { flex: 1 },
  option: { padding: spacing.lg },
  chips: { flexDirection: 'row', gap: 6 },
});
