import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import type { AppServices } from '../../services/appServices';
import { reconnectFirestore } from '../../services/firebase/reconnectFirestore';
import { connectionChanged, firestoreReachabilityChanged } from '../../store/connectionSlice';
import { createAppStore } from '../../store/createAppStore';
import { ServicesContext } from '../common/useServices';
import { useFirestoreReconnection } from './useFirestoreReconnection';

jest.mock('../../services/firebase/reconnectFirestore', () => ({ reconnectFirestore: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

function renderReconnection({ isConnected }: { isConnected: boolean }) {
  const store = createAppStore({ connection: { isConnected, isFirestoreReachable: true } });
  const services = {} as AppServices;
  renderHook(useFirestoreReconnection, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StoreProvider store={store}>{children}</StoreProvider>
      </ServicesContext>
    ),
  });
  return store;
}

function moveAppToForeground() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
}

it('reconnects an unreachable Firestore when the connection returns', () => {
  const store = renderReconnection({ isConnected: false });
  act(() => store.dispatch(firestoreReachabilityChanged(false)));

  act(() => store.dispatch(connectionChanged(true)));

  expect(reconnectFirestore).toHaveBeenCalledTimes(1);
});

it('reconnects an unreachable Firestore when the app comes to the foreground', () => {
  const store = renderReconnection({ isConnected: true });
  act(() => store.dispatch(firestoreReachabilityChanged(false)));

  moveAppToForeground();

  expect(reconnectFirestore).toHaveBeenCalledTimes(1);
});

it('leaves a reachable Firestore connected', () => {
  renderReconnection({ isConnected: true });

  moveAppToForeground();

  expect(reconnectFirestore).not.toHaveBeenCalled();
});
