import { radii, sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../atoms/Card';
import { Skeleton } from '../../atoms/Skeleton';

export function OfferSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading the price" style={styles.container}>
      <Card style={styles.card}>
        <Skeleton width="45%" height={20} />
        <Skeleton width="75%" />
      </Card>
      <Skeleton height={sizes.button} radius={radii.control} />
      <View style={styles.smallPrint}>
        <Skeleton width="90%" height={10} />
        <Skeleton width="55%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  card: { gap: spacing.md },
  smallPrint: { alignItems: 'center', gap: 6, paddingVertical: 3 },
});
