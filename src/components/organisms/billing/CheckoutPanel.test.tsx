import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { renderWithTheme } from '../../../../test/support/app/renderWithTheme';
import type { Checkout, Offer } from '../../../types/billing';
import { CheckoutPanel } from './CheckoutPanel';

const OFFER: Offer = {
  displayPrice: '¥1,500',
  billingPeriod: { count: 1, unit: 'month' },
  trialPeriod: { count: 3, unit: 'day' },
};

function renderPanel(overrides: Partial<Checkout> = {}) {
  const checkout: Checkout = {
    state: { status: 'ready', offer: OFFER },
    platform: 'ios',
    activeAction: null,
    subscribe: jest.fn(),
    restore: jest.fn(),
    retrySync: jest.fn(),
    reload: jest.fn(),
    ...overrides,
  };
  const callbacks = { onClose: jest.fn(), onOpenTerms: jest.fn(), onOpenPrivacy: jest.fn() };
  renderWithTheme(<CheckoutPanel checkout={checkout} nowMs={Date.now()} {...callbacks} />);
  return checkout;
}

function getFontSize(text: RegExp) {
  return StyleSheet.flatten(screen.getByText(text).props.style).fontSize;
}

it('sets the billed amount in larger type than any mention of the trial', () => {
  renderPanel();
  expect(getFontSize(/¥1,500 a month/)).toBeGreaterThan(
    Math.max(getFontSize(/First 3 days free/), getFontSize(/Start free trial/)),
  );
});

it.each(['loading', 'pending', 'unrecorded', 'store_unavailable'] as const)(
  'keeps Restore, Terms and Privacy but sells nothing in the state %s',
  (status) => {
    renderPanel({ state: { status } });
    expect(screen.queryByLabelText(/Subscribe|Start free trial/)).toBeNull();
    expect(screen.getAllByLabelText(/^(Restore|Terms|Privacy)$/)).toHaveLength(3);
  },
);

it('disables buying and Restore during a purchase', () => {
  renderPanel({ activeAction: 'subscribe' });
  expect(screen.getByLabelText('Start free trial')).toBeDisabled();
  expect(screen.getByLabelText('Restore')).toBeDisabled();
});

it.each([
  ['store_unavailable', 'Try again', 'reload'],
  ['unrecorded', 'Turn on Pro', 'retrySync'],
] as const)('in the state %s, "%s" calls %s', (status, label, action) => {
  const checkout = renderPanel({ state: { status } });
  fireEvent.press(screen.getByLabelText(label));
  expect(checkout[action]).toHaveBeenCalledTimes(1);
});
