import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderWithTheme } from '../../../../test/support/app/renderWithTheme';
import { Sheet } from './Sheet';

it('closes on the Android back button', () => {
  const onClose = jest.fn();
  renderWithTheme(<Sheet isVisible title="Share" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes on the VoiceOver escape gesture', () => {
  const onClose = jest.fn();
  renderWithTheme(<Sheet isVisible title="Share" onClose={onClose} />);

  fireEvent(screen.getByText('Share'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});
