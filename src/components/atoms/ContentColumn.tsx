import { sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Adds the screen margins, and centers the content on a tablet. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
