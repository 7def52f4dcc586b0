import { sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableArea, type PressableAreaProps } from './PressableArea';

/** A row of a `CardList` that is one control. */
export function PressableRow(props: Omit<PressableAreaProps, 'style'>): ReactElement {
  return <PressableArea style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
