import type { ColorName } from '@tercet/tokens/colors';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { PulsingDots } from './PulsingDots';

interface StatusLabelProps {
  label: string;
  color: ColorName;
  /** Without an icon, pulsing dots show that work is in progress. */
  icon?: IconName;
}

export function StatusLabel({ label, color, icon }: StatusLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon ? <Icon name={icon} size={16} color={color} /> : <PulsingDots color={color} />}
      <AppText variant="caption" weight={600} color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs + 1 },
});
