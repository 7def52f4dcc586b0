import { spacing } from '@tercet/tokens/layout';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { IconBadge } from '../../atoms/IconBadge';

interface CheckoutNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Takes the place of the price while nothing can be bought. */
export function CheckoutNotice({ icon, title, message }: CheckoutNoticeProps): ReactElement {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`),
    [title, message],
  );
  return (
    <Card accessible style={styles.card}>
      <IconBadge icon={icon} tone="warning" size={40} />
      <View style={styles.text}>
        <AppText weight={600}>{title}</AppText>
        <AppText variant="small" color="secondaryText">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
