import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { useAppSelector } from '../../../src/hooks/common/storeHooks';
import { ServicesContext } from '../../../src/hooks/common/useServices';
import { UserIdContext } from '../../../src/hooks/session/useUserId';
import type { RootParamList } from '../../../src/navigation/routes';
import { RunningScreen } from '../../../src/screens/RunningScreen';
import { VerdictScreen } from '../../../src/screens/VerdictScreen';
import type { AppServices } from '../../../src/services/appServices';
import {
  watchCouncilDetails,
  type CouncilObserver,
} from '../../../src/services/council/watchCouncilDetails';
import { connectionChanged } from '../../../src/store/connectionSlice';
import { createAppStore } from '../../../src/store/createAppStore';
import { selectDraft } from '../../../src/store/draftSlice';
import { buildCouncil } from '../councilFixtures';
import { renderWithTheme } from './renderWithTheme';

const Stack = createStackNavigator<RootParamList>();

let lastObserver: CouncilObserver;

function DraftScreen() {
  return <Text>{`Draft: ${useAppSelector(selectDraft).question}`}</Text>;
}

/** The observer of the newest subscription, through which a test plays the server. */
export function getCouncilObserver() {
  return lastObserver;
}

/**
 * Renders Running or Verdict with the real store and navigator and no server. The test file must mock
 * `watchCouncilDetails` and `shareLinks`.
 */
export async function renderCouncilScreen(
  name: 'Running' | 'Verdict',
  councilId: string,
  { isOffline = false } = {},
) {
  jest.mocked(watchCouncilDetails).mockImplementation((_firebase, _councilId, observer) => {
    lastObserver = observer;
    return jest.fn();
  });
  const { userId } = buildCouncil();
  const store = createAppStore({ session: { userId, user: null } });
  store.dispatch(connectionChanged(!isOffline));

  renderWithTheme(
    <ServicesContext value={{} as AppServices}>
      <StoreProvider store={store}>
        <UserIdContext value={userId}>
          <NavigationContainer
            initialState={{ routes: [{ name: 'Tabs' }, { name, params: { councilId } }] }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
              <Stack.Screen name="Tabs" component={DraftScreen} />
              <Stack.Screen name="Running" component={RunningScreen} />
              <Stack.Screen name="Verdict" component={VerdictScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </UserIdContext>
      </StoreProvider>
    </ServicesContext>,
  );
  // Lets the read of the device cache finish.
  await act(async () => {});
}
