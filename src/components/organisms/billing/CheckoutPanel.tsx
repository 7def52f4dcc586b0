import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentColumn } from '../../atoms/ContentColumn';
import { TextButton } from '../../molecules/common/TextButton';
import { CheckoutStep, type CheckoutStepProps } from './CheckoutStep';

export interface CheckoutPanelProps extends CheckoutStepProps {
  onOpenTerms: () => void;
  onOpenPrivacy: () => void;
}

export function CheckoutPanel({
  onOpenTerms,
  onOpenPrivacy,
  ...stepProps
}: CheckoutPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { activeAction, restore } = stepProps.checkout;
  const isRestoring = activeAction === 'restore';
  return (
    <ContentColumn style={{ paddingBottom: Math.max(insets.bottom, spacing.xs) }}>
      <View style={styles.step}>
        <CheckoutStep {...stepProps} />
      </View>
      <View style={styles.links}>
        <TextButton
          label={isRestoring ? 'Restoring…' : 'Restore'}
          color={activeAction === null ? 'primary' : 'secondaryText'}
          aria-busy={isRestoring}
          disabled={activeAction !== null}
          onPress={restore}
        />
        <TextButton label="Terms" role="link" onPress={onOpenTerms} />
        <TextButton label="Privacy" role="link" onPress={onOpenPrivacy} />
      </View>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
