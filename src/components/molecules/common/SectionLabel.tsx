import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../atoms/AppText';

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="secondaryText" style={styles.label}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.xs } });
