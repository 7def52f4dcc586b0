import { radii, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { useTheme } from '../../../theme/ThemeProvider';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { getToneColors, type Tone } from '../../atoms/tone';

interface NoticeProps {
  message: string;
  icon: IconName;
  tone?: Tone;
}

/** A tinted line of text inside a card or a sheet. */
export function Notice({ message, icon, tone = 'warning' }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(tone);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} style={styles.icon} />
      <AppText variant="small" weight={500} color={foreground}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.notice,
  },
  icon: { marginTop: 1 },
});
