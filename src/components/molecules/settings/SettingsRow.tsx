import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { useTheme } from '../../../theme/ThemeProvider';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { PressableRow } from '../../atoms/PressableRow';

interface SettingsRowProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  value?: string;
  color?: 'primary' | 'danger';
  /** The row leaves the app. */
  isExternal?: boolean;
  isBusy?: boolean;
}

/** One row of a `CardList`. The value wraps under the label when both do not fit. */
export function SettingsRow({
  label,
  icon,
  onPress,
  value,
  color,
  isExternal = false,
  isBusy = false,
}: SettingsRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableRow
      label={value === undefined ? label : `${label}, ${value}`}
      role={isExternal ? 'link' : 'button'}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.text}>
        <AppText weight={500} color={color}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText variant="small" color="secondaryText">
            {value}
          </AppText>
        )}
      </View>
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={isExternal ? 'open-outline' : 'chevron-forward'} size={18} />
      )}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
