import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../atoms/Card';
import { Skeleton } from '../../atoms/Skeleton';
import { COUNCIL_BADGE_SIZE } from './CouncilBadge';
import { councilCardStyles } from './CouncilCard';

export function CouncilCardSkeleton(): ReactElement {
  return (
    <Card style={councilCardStyles.card}>
      <Skeleton width={COUNCIL_BADGE_SIZE} height={COUNCIL_BADGE_SIZE} />
      <View style={[councilCardStyles.text, styles.lines]}>
        <Skeleton width="94%" />
        <Skeleton width="62%" />
        <Skeleton width="44%" height={10} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { gap: 10, paddingVertical: 5 } });
