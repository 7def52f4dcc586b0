import { spacing } from '@tercet/tokens/layout';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { describeProAllowance } from '../../../wording/paywallWording';
import { AppText } from '../../atoms/AppText';
import { ContentColumn } from '../../atoms/ContentColumn';
import { FadeInView } from '../../atoms/FadeInView';
import { ScreenContainer } from '../../atoms/ScreenContainer';
import { IconTextRow } from '../../molecules/common/IconTextRow';
import { CheckoutPanel, type CheckoutPanelProps } from './CheckoutPanel';
import { PaywallHeader } from './PaywallHeader';

/** Below this height, in points at the default text size, a docked checkout leaves no room to scroll. */
const MIN_DOCKED_LAYOUT_HEIGHT = 520;

/** From this height, a docked checkout would be far from the benefits, so both are centered instead. */
const MIN_TABLET_HEIGHT = 1000;

interface ProOfferViewProps extends CheckoutPanelProps {
  message: string;
  proDailyLimit: number;
}

export function ProOfferView({
  message,
  proDailyLimit,
  ...panelProps
}: ProOfferViewProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCramped = height / fontScale < MIN_DOCKED_LAYOUT_HEIGHT;
  const isTablet = height >= MIN_TABLET_HEIGHT;
  const isDocked = !isCramped && !isTablet;
  const benefits = [
    {
      icon: 'infinite-outline',
      title: 'No monthly limit',
      description: describeProAllowance(proDailyLimit),
    },
    {
      icon: 'git-compare-outline',
      title: 'Room to explore',
      description: 'Try more options and follow-ups.',
    },
    {
      icon: 'close-circle-outline',
      title: 'Cancel any time',
      description: 'Your verdicts stay yours.',
    },
  ] as const;

  return (
    <ScreenContainer>
      <PaywallHeader message={isCramped ? undefined : message} onClose={panelProps.onClose} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
      >
        <ContentColumn style={[styles.benefits, isDocked && styles.dockedBenefits]}>
          {isCramped && <AppText weight={500}>{message}</AppText>}
          {benefits.map((benefit, index) => (
            <FadeInView key={benefit.title} index={index}>
              <IconTextRow {...benefit} />
            </FadeInView>
          ))}
        </ContentColumn>
        {!isDocked && <CheckoutPanel {...panelProps} />}
      </ScrollView>
      {isDocked && <CheckoutPanel {...panelProps} />}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  tabletContent: {
    justifyContent: 'center',
    alignSelf: 'center',
    width: 480,
    maxWidth: '100%',
    gap: spacing.xl,
  },
  benefits: { gap: spacing.lg, paddingTop: 20, paddingBottom: spacing.sm },
  dockedBenefits: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
});
