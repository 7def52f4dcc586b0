import { spacing } from '@tercet/tokens/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';

interface ProgressRowProps {
  badge: ReactNode;
  title: string;
  status?: ReactNode;
  /** What screen readers say instead of the row's text. */
  label: string;
  children: ReactNode;
}

/** One participant of a council: an advisor, or the verdict that combines them. */
export function ProgressRow({
  badge,
  title,
  status,
  label,
  children,
}: ProgressRowProps): ReactElement {
  return (
    <View accessible aria-label={label} style={styles.row}>
      {badge}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText weight={600}>{title}</AppText>
          {status}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
