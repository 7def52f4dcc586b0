import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';

/** An error beside its field. Screen readers announce it when it appears or changes. */
export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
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
