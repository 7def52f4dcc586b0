import { radii, sizes } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme/ThemeProvider';
import { Icon } from '../../atoms/Icon';
import { PressableArea } from '../../atoms/PressableArea';

interface SubmitButtonProps {
  blockedMessage: string | null;
  isSubmitting: boolean;
  onPress: () => void;
}

/** A blocked button reads as disabled but still receives the press, so that the app can say why. */
export function SubmitButton({
  blockedMessage,
  isSubmitting,
  onPress,
}: SubmitButtonProps): ReactElement {
  const { colors } = useTheme();
  const isBlocked = blockedMessage !== null && !isSubmitting;
  return (
    <PressableArea
      label="Submit"
      aria-disabled={isBlocked}
      aria-busy={isSubmitting}
      accessibilityHint={blockedMessage ?? undefined}
      onPress={onPress}
    >
      {/* Android sends no touch to a view with `aria-disabled`, only to its children. */}
      <View style={[styles.button, { backgroundColor: isBlocked ? colors.muted : colors.primary }]}>
        {isSubmitting ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon name="arrow-up" size={22} color={isBlocked ? 'secondaryText' : 'onPrimary'} />
        )}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
