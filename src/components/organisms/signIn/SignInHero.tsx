import { TAGLINE } from '@tercet/domain/verdictWording';
import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../atoms/AppText';
import { BrandGradient } from '../../atoms/BrandGradient';
import { BrandMark } from '../../atoms/BrandMark';

const WINDOW_HEIGHT_SHARE = 0.44;

export function SignInHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  return (
    <BrandGradient style={[styles.hero, { minHeight, paddingTop: insets.top + spacing.xl }]}>
      <BrandMark size={72} color="onGradient" />
      <AppText role="heading" variant="display" color="onGradient">
        Tercet
      </AppText>
      <AppText color="onGradient" align="center">
        {TAGLINE}
      </AppText>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
