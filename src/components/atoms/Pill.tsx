import { radii, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { getToneColors, type Tone } from './tone';

interface PillProps {
  label: string;
  icon?: IconName;
  /** `onGradient` is for pills in the header. */
  tone?: Tone | 'onGradient';
}

const GRADIENT_COLORS = { foreground: 'onGradient', background: 'gradientPill' } as const;

export function Pill({ label, icon, tone = 'primary' }: PillProps): ReactElement {
  const { colors } = useTheme();
  const isOnGradient = tone === 'onGradient';
  const { foreground, background } = isOnGradient ? GRADIENT_COLORS : getToneColors(tone);
  return (
    <View
      style={[
        styles.pill,
        isOnGradient && styles.headerPill,
        { backgroundColor: colors[background] },
      ]}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="caption" weight={600} color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  headerPill: { paddingHorizontal: spacing.md, paddingVertical: 7 },
});
