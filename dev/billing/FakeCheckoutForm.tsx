import { radii, spacing } from '@tercet/tokens/layout';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/atoms/AppText';
import { BrandGradient } from '../../src/components/atoms/BrandGradient';
import { BrandMark } from '../../src/components/atoms/BrandMark';
import { CardList } from '../../src/components/atoms/CardList';
import { AppButton } from '../../src/components/molecules/common/AppButton';
import { ChoiceChip } from '../../src/components/molecules/common/ChoiceChip';
import { IconButton } from '../../src/components/molecules/common/IconButton';
import { RadioRow } from '../../src/components/molecules/common/RadioRow';
import { SectionLabel } from '../../src/components/molecules/common/SectionLabel';
import { describeOffer } from '../../src/wording/paywallWording';
import type { CheckoutOutcome, FakeStore } from './FakeStore';

export type Simulation = 'outage' | 'pending_payment';

export const SIMULATION_SECONDS = 20;

const TEST_CARDS: { outcome: CheckoutOutcome; label: string }[] = [
  { outcome: 'approved', label: 'Card 4242 · approves' },
  { outcome: 'declined', label: 'Card 0002 · declines' },
  { outcome: 'pending', label: `Card 3220 · takes ${SIMULATION_SECONDS} s` },
];

interface FakeCheckoutFormProps {
  store: FakeStore;
  onSimulate: (simulation: Simulation) => void;
}

export function FakeCheckoutForm({ store, onSimulate }: FakeCheckoutFormProps): ReactElement {
  const { isTrialUsed } = useSyncExternalStore(store.watchState, store.getState);
  const [outcome, setOutcome] = useState<CheckoutOutcome>('approved');
  const [nowMs] = useState(Date.now);
  const terms = describeOffer(store.buildOffer(), store.platform, nowMs);

  function confirmPayment(): void {
    if (outcome === 'pending') onSimulate('pending_payment');
    store.completeCheckout(outcome);
  }

  function startOutage(): void {
    onSimulate('outage');
    store.setState({ availability: 'unavailable' });
    store.completeCheckout('cancelled');
  }

  return (
    <View style={styles.form}>
      <View style={styles.row}>
        <AppText role="heading" variant="header" style={styles.fill}>
          Test store
        </AppText>
        <IconButton
          label="Cancel purchase"
          icon="close"
          onPress={() => store.completeCheckout('cancelled')}
        />
      </View>
      <View style={styles.row}>
        <BrandGradient style={styles.appIcon}>
          <BrandMark size={32} color="onGradient" />
        </BrandGradient>
        <View style={styles.fill}>
          <AppText weight={600}>{`Tercet Pro · ${terms.price}`}</AppText>
          <AppText variant="small" color="secondaryText">
            {terms.firstCharge}
          </AppText>
        </View>
      </View>
      <SectionLabel title="Test cards" />
      <CardList>
        {TEST_CARDS.map((card) => (
          <RadioRow
            key={card.outcome}
            label={card.label}
            isSelected={card.outcome === outcome}
            onPress={() => setOutcome(card.outcome)}
          />
        ))}
      </CardList>
      <View style={styles.chips}>
        <ChoiceChip
          role="switch"
          label="Trial used"
          icon="calendar-outline"
          isSelected={isTrialUsed}
          onPress={() => store.setState({ isTrialUsed: !isTrialUsed })}
        />
        <ChoiceChip
          role="switch"
          label={`Store down for ${SIMULATION_SECONDS} s`}
          icon="cloud-offline-outline"
          isSelected={false}
          onPress={startOutage}
        />
      </View>
      <AppButton label="Pay with test card" icon="card-outline" onPress={confirmPayment} />
      <AppText variant="caption" color="secondaryText" align="center">
        Development only. No money is charged.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  appIcon: { padding: spacing.md, borderRadius: radii.control },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
