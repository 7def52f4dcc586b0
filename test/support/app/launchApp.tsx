import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';
import { createDevAppSettings, createEmulatorClient } from '../../../dev/app/emulatorClient';
import { LOOPBACK_HOST } from '../../../dev/backend/emulatorSettings';
import { FakeCheckoutSheet } from '../../../dev/billing/FakeCheckoutSheet';
import { FakeStore } from '../../../dev/billing/FakeStore';
import { createApp } from '../../../src/createApp';
import type { AppServices } from '../../../src/services/appServices';
import { createDevicePersistence } from '../../../src/services/firebase/devicePersistence';
import type { TestUser } from '../createTestUser';
import { backend } from './backend';
import { mockDevice } from './device';
import { recoverListenStream } from './recoverListenStream';

interface StartOptions {
  /** The link that cold-starts the app. */
  initialUrl?: string;
  isOffline?: boolean;
}

interface LaunchOptions extends StartOptions {
  /** Starts with this user's session. Without one, the app opens signed out. */
  user?: TestUser;
  store?: FakeStore;
}

let stopRunningApp: (() => Promise<void>) | null = null;

async function stopApp() {
  await stopRunningApp?.();
  stopRunningApp = null;
}

afterEach(stopApp);

async function startApp(
  standIns: Pick<AppServices, 'shareSheet'> & { store: FakeStore },
  { user, initialUrl, isOffline = false }: LaunchOptions,
) {
  await stopApp();
  const device = mockDevice(initialUrl ?? null, isOffline);
  const firebase = createEmulatorClient(LOOPBACK_HOST, createDevicePersistence());
  recoverListenStream(firebase.firestore);
  if (user)
    await signInWithCustomToken(firebase.auth, await backend.auth.createCustomToken(user.userId));
  if (isOffline) await disableNetwork(firebase.firestore);

  const services: AppServices = {
    settings: createDevAppSettings(LOOPBACK_HOST, '1.0.0'),
    firebase,
    storeBilling: standIns.store,
    shareSheet: standIns.shareSheet,
    applySystemAppearance: jest.fn(),
  };
  const App = createApp(services);
  const { unmount } = render(
    <>
      <App />
      <FakeCheckoutSheet store={standIns.store} />
    </>,
  );
  stopRunningApp = async () => {
    unmount();
    await terminate(firebase.firestore);
    await deleteApp(firebase.auth.app);
  };

  // Real listeners update the tree at any time, which `act` cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await (user && !initialUrl
    ? screen.findByLabelText('Your question')
    : screen.findAllByRole('heading'));
  return { device, services };
}

/** Renders the whole app, freshly installed, with the real Firebase SDK on the emulators. */
export async function launchApp({ store = new FakeStore(), ...options }: LaunchOptions = {}) {
  await stopApp();
  await AsyncStorage.clear();
  const shareSheet = {
    shareLink: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    shareJson: jest.fn().mockResolvedValue(undefined),
    removeSharedJson: jest.fn(),
  };
  let current = await startApp({ store, shareSheet }, options);

  return {
    store,
    shareSheet,
    get services() {
      return current.services;
    },
    /** Ends the app and starts it again. Device storage and the store's purchases remain. */
    async restart(startOptions: StartOptions = {}) {
      current = await startApp({ store, shareSheet }, startOptions);
    },
    async setOffline(isOffline: boolean) {
      // Firestore first: the app reconnects on the device's event, and must not be enabled twice.
      const networkChange = isOffline ? disableNetwork : enableNetwork;
      const firestoreChange = networkChange(current.services.firebase.firestore);
      act(() => current.device.setOffline(isOffline));
      await firestoreChange;
    },
    openUrl: (url: string) => act(() => current.device.openUrl(url)),
  };
}
