import { screen } from '@testing-library/react-native';
import { renderWithTheme } from '../../../../test/support/app/renderWithTheme';
import { AccountCard } from './AccountCard';

function renderCard({ isPro = false, hasPaymentProblem = false }) {
  renderWithTheme(
    <AccountCard
      account={{ email: 'sam@example.com', isPro }}
      planDescription="Free trial · renews Jan 17"
      hasPaymentProblem={hasPaymentProblem}
    />,
  );
}

it.each(['sam@example.com', 'Free trial · renews Jan 17', 'Pro'])(
  'shows "%s" to a subscriber',
  (text) => {
    renderCard({ isPro: true });
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('shows no Pro badge on the free plan', () => {
  renderCard({ isPro: false });
  expect(screen.queryByText('Pro')).toBeNull();
});

it('says what to do about a payment problem', () => {
  renderCard({ hasPaymentProblem: true });
  expect(screen.getByText(/Update your payment method/)).toBeOnTheScreen();
});
