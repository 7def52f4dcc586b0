import { sizes, spacing } from '@tercet/tokens/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../atoms/AppText';
import { BrandGradient } from '../../atoms/BrandGradient';
import { BrandMark } from '../../atoms/BrandMark';
import { ContentColumn } from '../../atoms/ContentColumn';
import { IconButton } from '../../molecules/common/IconButton';

// At a larger scale the title would leave no room for the controls beside it on a narrow phone.
const MAX_TITLE_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  hasBrandMark?: boolean;
  /** For a screen that draws the gradient behind the header itself. */
  isTransparent?: boolean;
  onBack?: () => void;
  /** Pills or icon buttons at the end of the bar. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  hasBrandMark = false,
  isTransparent = false,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const Background = isTransparent ? View : BrandGradient;
  return (
    <Background style={{ paddingTop: insets.top }}>
      <ContentColumn style={styles.bar}>
        {onBack && (
          <View style={styles.backButton}>
            <IconButton
              label="Back"
              icon="chevron-back"
              size={24}
              color="onGradient"
              onPress={onBack}
            />
          </View>
        )}
        {hasBrandMark && <BrandMark size={26} color="onGradient" />}
        <AppText
          role="heading"
          variant="header"
          color="onGradient"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {children}
      </ContentColumn>
    </Background>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flexGrow: 1, flexShrink: 0 },
});
