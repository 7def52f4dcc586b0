import { DISCLAIMER } from '@tercet/domain/verdictWording';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../atoms/AppText';

export function Disclaimer(): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText" align="center" style={styles.text}>
      {DISCLAIMER}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
