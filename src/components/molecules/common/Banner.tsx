import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { useTheme } from '../../../theme/ThemeProvider';
import { AppText } from '../../atoms/AppText';
import { ContentColumn } from '../../atoms/ContentColumn';
import { Icon } from '../../atoms/Icon';
import { getToneColors, type Tone } from '../../atoms/tone';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  trailingText?: string;
}

/** A full-width strip under the header. */
export function Banner({
  message,
  icon,
  tone = 'warning',
  trailingText,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = getToneColors(tone);
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={{ backgroundColor: colors[background] }}
    >
      <ContentColumn style={styles.row}>
        <Icon name={icon} size={18} color={foreground} />
        <AppText variant="small" weight={500} color={foreground} style={styles.message}>
          {message}
        </AppText>
        {trailingText && (
          <AppText variant="caption" weight={500} color={foreground}>
            {trailingText}
          </AppText>
        )}
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  message: { flex: 1 },
});
