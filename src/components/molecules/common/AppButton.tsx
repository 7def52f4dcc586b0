import type { ColorName } from '@tercet/tokens/colors';
import { radii, sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { useTheme } from '../../../theme/ThemeProvider';
import { AppText } from '../../atoms/AppText';
import { Icon } from '../../atoms/Icon';
import { PressableArea } from '../../atoms/PressableArea';

const BUTTON_COLORS = {
  primary: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', border: 'border', foreground: 'text' },
  danger: { background: 'danger', border: 'danger', foreground: 'onPrimary' },
  disabled: { background: 'muted', border: 'muted', foreground: 'secondaryText' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: AppButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, border, foreground } = BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <PressableArea
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <AppText weight={600} color={foreground} align="center">
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
