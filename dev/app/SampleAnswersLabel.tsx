import { lightColors } from '@tercet/tokens/colors';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

/** Tells a newcomer that the advice comes from the fake advisors. */
export function SampleAnswersLabel(): ReactElement {
  return (
    <View testID="sample-answers-label" style={styles.row}>
      <Text style={styles.text}>Sample answers, not real models</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  text: {
    paddingHorizontal: 8,
    borderRadius: 6,
    backgroundColor: lightColors.warningTint,
    color: lightColors.warning,
    fontSize: 10,
    lineHeight: 13,
    fontWeight: '600',
  },
});
