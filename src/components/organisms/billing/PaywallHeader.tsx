import { sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../atoms/AppText';
import { BrandGradient } from '../../atoms/BrandGradient';
import { BrandMark } from '../../atoms/BrandMark';
import { ContentColumn } from '../../atoms/ContentColumn';
import { IconButton } from '../../molecules/common/IconButton';

/** Below this height, in points at the default text size, the brand mark would push the benefits out of view. */
const MIN_FULL_LAYOUT_HEIGHT = 760;

interface PaywallHeaderProps {
  message?: string;
  onClose: () => void;
}

export function PaywallHeader({ message, onClose }: PaywallHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  return (
    <BrandGradient style={{ paddingTop: insets.top }}>
      <ContentColumn style={[styles.column, isCompact ? styles.compactColumn : styles.fullColumn]}>
        <View style={styles.closeButton}>
          <IconButton label="Close" icon="close" size={26} color="onGradient" onPress={onClose} />
        </View>
        {!isCompact && <BrandMark size={68} color="onGradient" />}
        <AppText
          role="heading"
          variant={isCompact ? 'header' : 'display'}
          color="onGradient"
          align="center"
          style={styles.title}
        >
          Tercet Pro
        </AppText>
        {message && (
          <AppText variant={isCompact ? 'small' : 'body'} color="onGradient" align="center">
            {message}
          </AppText>
        )}
      </ContentColumn>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  fullColumn: { gap: 10, paddingVertical: spacing.xxl },
  compactColumn: { gap: spacing.xs, paddingVertical: 15 },
  closeButton: { position: 'absolute', top: 6, left: 6 },
  title: { marginHorizontal: sizes.touchTarget },
});
