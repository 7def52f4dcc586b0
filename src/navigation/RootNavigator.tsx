import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../hooks/common/useServices';
import { useSessionSync } from '../hooks/session/useSessionSync';
import { UserIdContext } from '../hooks/session/useUserId';
import { PaywallScreen } from '../screens/PaywallScreen';
import { RunningScreen } from '../screens/RunningScreen';
import { SharedVerdictScreen } from '../screens/SharedVerdictScreen';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/SignInEmailScreen';
import { VerdictScreen } from '../screens/VerdictScreen';
import { useTheme, type Theme } from '../theme/ThemeProvider';
import { AccountSync } from './AccountSync';
import { createLinking } from './linking';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParamList>();

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, surface, text, border } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, card: surface, text, border },
  };
}

/** Gives each council its own screen, so that none inherits the state of another. */
function getCouncilId({ params }: { params: { councilId: string } }): string {
  return params.councilId;
}

export function RootNavigator(): ReactElement {
  const { publicBaseUrl } = useServices().settings;
  const userId = useSessionSync();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linking = useMemo(
    () => createLinking(publicBaseUrl, userId !== null),
    [publicBaseUrl, userId],
  );

  useEffect(() => void SystemUI.setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} onReady={SplashScreen.hide}>
      <UserIdContext value={userId}>
        {userId !== null && <AccountSync key={userId} />}
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            cardStyle: { flex: 1 },
            // Without an animation, the navigator would turn off the back swipe.
            gestureEnabled: Platform.OS === 'ios',
            ...(isMotionReduced && { animation: 'none' }),
          }}
        >
          {userId === null ? (
            <Stack.Group>
              <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
              <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
            </Stack.Group>
          ) : (
            // A closing screen can outlive the session, so each screen keeps its own user id.
            <Stack.Group
              navigationKey={userId}
              screenLayout={({ children }) => (
                <UserIdContext value={userId}>{children}</UserIdContext>
              )}
            >
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Running" component={RunningScreen} getId={getCouncilId} />
              <Stack.Screen name="Verdict" component={VerdictScreen} getId={getCouncilId} />
              <Stack.Screen
                name="Paywall"
                component={PaywallScreen}
                options={isMotionReduced ? undefined : TransitionPresets.ModalSlideFromBottomIOS}
              />
            </Stack.Group>
          )}
          <Stack.Screen
            name="SharedVerdict"
            component={SharedVerdictScreen}
            navigationKey={userId ?? 'signed-out'}
            getId={({ params }) => params.token}
          />
        </Stack.Navigator>
      </UserIdContext>
    </NavigationContainer>
  );
}
