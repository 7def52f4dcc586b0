import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { BrandMark } from '../../atoms/BrandMark';
import { Card } from '../../atoms/Card';

/** Holds the Instinct's position until it arrives, and stays if it never does. */
export function StageCard({ isScreening }: { isScreening: boolean }): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <BrandMark size={44} />
      <View style={styles.text}>
        <AppText weight={600}>
          {isScreening ? 'Reading your question' : 'Three separate views'}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {isScreening
            ? 'Next, three advisors answer it, each on its own.'
            : 'Each advisor answers without seeing the others’ answers.'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
