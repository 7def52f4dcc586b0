import { radii, spacing } from '@tercet/tokens/layout';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { repeatRecentToast } from '../../../errors/toasts';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../atoms/AppText';
import { ContentColumn } from '../../atoms/ContentColumn';
import { Icon } from '../../atoms/Icon';

const TOAST_ICONS = {
  success: { name: 'checkmark-circle', color: 'primary' },
  info: { name: 'information-circle', color: 'primary' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

interface ToastCardProps {
  type: keyof typeof TOAST_ICONS;
  message: string | undefined;
  isVisible: boolean;
}

function ToastCard({ type, message, isVisible }: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    // The library keeps a hidden toast mounted off screen.
    <ContentColumn aria-hidden={!isVisible}>
      <View style={styles.card}>
        <Icon {...TOAST_ICONS[type]} size={22} />
        <AppText variant="small" weight={500}>
          {message}
        </AppText>
      </View>
    </ContentColumn>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastCard type="success" message={text1} isVisible={isVisible} />
  ),
  info: ({ text1, isVisible }) => <ToastCard type="info" message={text1} isVisible={isVisible} />,
  error: ({ text1, isVisible }) => <ToastCard type="error" message={text1} isVisible={isVisible} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => repeatRecentToast, []);
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} visibilityTime={5000} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
}));
