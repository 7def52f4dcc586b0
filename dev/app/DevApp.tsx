import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import * as z from 'zod';
import { createApp } from '../../src/createApp';
import { applySystemAppearance } from '../../src/services/device/systemAppearance';
import { createDevicePersistence } from '../../src/services/firebase/devicePersistence';
import { systemShareSheet } from '../../src/services/sharing/systemShareSheet';
import { FakeCheckoutSheet } from '../billing/FakeCheckoutSheet';
import { FakeStore } from '../billing/FakeStore';
import { browserShareSheet } from './browserShareSheet';
import { createDevAppSettings, createEmulatorClient } from './emulatorClient';
import { SampleAnswersLabel } from './SampleAnswersLabel';

const configSchema = z.object({
  version: z.string(),
  extra: z.object({ host: z.string(), hasSampleAnswers: z.boolean() }),
});

const { version, extra } = configSchema.parse(Constants.expoConfig);
const isBrowser = Platform.OS === 'web';
const fakeStore = new FakeStore();
// Lets the debugger console and the screenshot states call `fakeStore.setState`.
Object.assign(globalThis, { fakeStore });

const App = createApp({
  settings: createDevAppSettings(extra.host, version),
  firebase: createEmulatorClient(
    extra.host,
    isBrowser ? browserLocalPersistence : createDevicePersistence(),
  ),
  storeBilling: fakeStore,
  shareSheet: isBrowser ? browserShareSheet : systemShareSheet,
  applySystemAppearance: isBrowser ? () => undefined : applySystemAppearance,
});

export function DevApp(): ReactElement {
  return (
    <>
      <App />
      <FakeCheckoutSheet store={fakeStore} />
      {extra.hasSampleAnswers && <SampleAnswersLabel />}
    </>
  );
}
