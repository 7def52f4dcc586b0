import { radii, spacing } from '@tercet/tokens/layout';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { FakeCheckoutForm, SIMULATION_SECONDS, type Simulation } from './FakeCheckoutForm';
import type { FakeStore } from './FakeStore';

const SHEET_MAX_WIDTH = 480;

function CheckoutModal({ store }: { store: FakeStore }): ReactElement | null {
  const styles = useStyles();
  const { checkout } = useSyncExternalStore(store.watchState, store.getState);
  const [simulation, setSimulation] = useState<Simulation | null>(null);

  // The sheet cannot be opened during an outage or a pending payment, so both end by themselves.
  useEffect(() => {
    if (simulation === null) return undefined;
    const timeout = setTimeout(() => {
      if (simulation === 'outage') store.setState({ availability: 'available' });
      else store.approvePendingPurchases();
      setSimulation(null);
    }, SIMULATION_SECONDS * 1000);
    return () => clearTimeout(timeout);
  }, [store, simulation]);

  if (!checkout) return null;
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => store.completeCheckout('cancelled')}
    >
      <View style={styles.backdrop}>
        <ScrollView alwaysBounceVertical={false} style={styles.sheet}>
          <FakeCheckoutForm store={store} onSimulate={setSimulation} />
        </ScrollView>
      </View>
    </Modal>
  );
}

/** Stands in for the system's payment sheet, so it renders outside the app and its providers. */
export function FakeCheckoutSheet({ store }: { store: FakeStore }): ReactElement {
  return (
    <ThemeProvider preference="system">
      <CheckoutModal store={store} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    paddingTop: spacing.sm + (initialWindowMetrics?.insets.top ?? 0),
    paddingBottom: spacing.sm + (initialWindowMetrics?.insets.bottom ?? 0),
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: SHEET_MAX_WIDTH,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
