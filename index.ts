import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import * as z from 'zod';
import { createApp } from './src/createApp';
import { createNativeStoreBilling } from './src/services/billing/nativeStoreBilling';
import { applySystemAppearance } from './src/services/device/systemAppearance';
import { createDevicePersistence } from './src/services/firebase/devicePersistence';
import { createFirebaseClient } from './src/services/firebase/firebaseClient';
import { systemShareSheet } from './src/services/sharing/systemShareSheet';

const configSchema = z.object({
  version: z.string(),
  extra: z.object({
    settings: z.object({
      firebase: z.object({ apiKey: z.string(), projectId: z.string(), appId: z.string() }),
      publicBaseUrl: z.string().startsWith('https://'),
      applicationId: z.string(),
    }),
  }),
});

const { version, extra } = configSchema.parse(Constants.expoConfig);
const { firebase: firebaseOptions, publicBaseUrl, applicationId } = extra.settings;

registerRootComponent(
  createApp({
    settings: { publicBaseUrl, applicationId, version },
    firebase: createFirebaseClient(initializeApp(firebaseOptions), createDevicePersistence()),
    storeBilling: createNativeStoreBilling(),
    shareSheet: systemShareSheet,
    applySystemAppearance,
  }),
);
