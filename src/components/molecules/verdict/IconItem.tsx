import type { ColorName } from '@tercet/tokens/colors';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { Icon } from '../../atoms/Icon';

interface IconItemProps {
  icon: IconName;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A list item with an icon beside its first line. Screen readers read it as one element. */
export function IconItem({
  icon,
  color = 'primary',
  style,
  children,
}: IconItemProps): ReactElement {
  return (
    <View accessible style={[styles.item, style]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 10 },
  content: { flex: 1, gap: spacing.xs },
});
