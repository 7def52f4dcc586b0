import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Card } from './Card';

/** A card whose children are rows with a line between them. Rows bring their own padding. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, rowIndex) => (
        <View key={row.key} style={rowIndex > 0 && styles.separatedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, overflow: 'hidden' },
  separatedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
