import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { TextButton } from '../common/TextButton';

interface RetryRowProps {
  message: string;
  onRetry: () => void;
}

export function RetryRow({ message, onRetry }: RetryRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="small" color="secondaryText" align="center">
        {message}
      </AppText>
      <TextButton label="Try again" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
