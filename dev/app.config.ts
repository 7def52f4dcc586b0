import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createBaseAppConfig } from '../config/baseAppConfig';
import { DEV_APPLICATION_ID, LOOPBACK_HOST } from './backend/emulatorSettings';

const baseConfig = createBaseAppConfig('../assets');

const config: ExpoConfig = {
  ...baseConfig,
  name: 'Tercet Dev',
  ios: { ...baseConfig.ios, bundleIdentifier: DEV_APPLICATION_ID },
  android: { ...baseConfig.android, package: DEV_APPLICATION_ID },
  extra: {
    host: process.env.TERCET_DEV_HOST ?? LOOPBACK_HOST,
    hasSampleAnswers: process.env.TERCET_SAMPLE_ANSWERS !== 'false',
  },
};

export default config;
