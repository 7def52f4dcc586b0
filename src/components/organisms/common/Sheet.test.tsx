import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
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

it('closes when another screen opens above its own', () => {
  const onClose = jest.fn();
  const Stack = createStackNavigator();
  const navigation = createNavigationContainerRef<{ Linked: undefined }>();
  renderWithTheme(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Owner">
          {() => <Sheet isVisible title="Share" onClose={onClose} />}
        </Stack.Screen>
        <Stack.Screen name="Linked">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  act(() => navigation.navigate('Linked'));

  expect(onClose).toHaveBeenCalledTimes(1);
});
