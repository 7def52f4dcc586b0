import type { Subscription } from '@tercet/domain/subscription';
import { fireEvent, screen } from '@testing-library/react-native';
import { findUnnamedControls } from '../../../../test/support/app/accessibility';
import { renderWithTheme } from '../../../../test/support/app/renderWithTheme';
import { DeleteAccountSheet } from './DeleteAccountSheet';

const APP_STORE_SUBSCRIPTION: Subscription = {
  userId: 'test-user',
  platform: 'ios',
  externalCustomerId: 'transaction',
  productId: 'product',
  status: 'active',
  currentPeriodEnd: 0,
};

function renderSheet(subscription: Subscription | null = null) {
  const handlers = { onManageSubscription: jest.fn(), onConfirm: jest.fn(), onClose: jest.fn() };
  renderWithTheme(
    <DeleteAccountSheet isVisible isPending={false} subscription={subscription} {...handlers} />,
  );
  return handlers;
}

function typeConfirmation(text: string) {
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

it.each(['DELETE', 'delete', ' Delete '])('allows deletion after "%s" is typed', (text) => {
  renderSheet();
  typeConfirmation(text);
  expect(screen.getByLabelText('Delete my account')).toBeEnabled();
});

it.each(['', 'DELET', 'do not delete'])('blocks deletion after "%s" is typed', (text) => {
  renderSheet();
  typeConfirmation(text);
  expect(screen.getByLabelText('Delete my account')).toBeDisabled();
});

it('requires the word again after the sheet was closed', () => {
  renderSheet();
  typeConfirmation('DELETE');
  fireEvent.press(screen.getByLabelText('Close'));
  expect(screen.getByLabelText('Delete my account')).toBeDisabled();
});

it('warns an App Store subscriber and links to the cancellation', () => {
  const { onManageSubscription } = renderSheet(APP_STORE_SUBSCRIPTION);
  fireEvent.press(screen.getByLabelText('Cancel in the App Store'));
  expect(screen.getByText(/Apple keeps charging/)).toBeOnTheScreen();
  expect(onManageSubscription).toHaveBeenCalled();
});

it('does not warn when App Store renewal is already off', () => {
  renderSheet({ ...APP_STORE_SUBSCRIPTION, status: 'canceled' });
  expect(screen.queryByText(/Apple keeps charging/)).toBeNull();
});

it('tells a Google Play subscriber that the subscription is cancelled', () => {
  renderSheet({ ...APP_STORE_SUBSCRIPTION, platform: 'android' });
  expect(screen.getByText(/We also cancel your Google Play subscription/)).toBeOnTheScreen();
});

it('names every control', () => {
  renderSheet(APP_STORE_SUBSCRIPTION);
  expect(findUnnamedControls()).toEqual([]);
});
