import { radii } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';
import { BrandMark } from './BrandMark';
import { Icon } from './Icon';
import { getToneColors, type Tone } from './tone';

export type BadgeIconName = IconName | 'brand-mark';

interface IconBadgeProps {
  icon: BadgeIconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconBadge({ icon, tone = 'primary', size = 36 }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(tone);
  const iconSize = Math.round(size / 2);
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {icon === 'brand-mark' ? (
        <BrandMark size={iconSize} color={foreground} />
      ) : (
        <Icon name={icon} size={iconSize} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
