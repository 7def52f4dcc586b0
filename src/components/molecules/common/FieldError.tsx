import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { useAnnouncement } from '../../atoms/useAnnouncement';

/** An error beside its field. */
export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
      <AppText variant="small" color="danger">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 2 },
});
