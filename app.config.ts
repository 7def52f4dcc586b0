// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { SHARE_PATH_PREFIX } from '@tercet/domain/appLinks';
import type { ExpoConfig } from 'expo/config';
import { createRunOncePlugin, type ConfigPlugin } from 'expo/config-plugins';
import { readAppSettings } from './config/appSettings';
import { createBaseAppConfig } from './config/baseAppConfig';

// Prebuild applies expo-dev-client's plugin whenever that package resolves, and npm hoists it from
// the dev workspace. Marking the plugin as run keeps its URL scheme and network permission out.
const withoutDevClient: ConfigPlugin = createRunOncePlugin((config) => config, 'expo-dev-client');

export default function createAppConfig(): ExpoConfig {
  const { buildNumber, ...settings } = readAppSettings(process.env);
  const baseConfig = createBaseAppConfig('assets');
  const shareUrl = new URL(`${settings.publicBaseUrl}${SHARE_PATH_PREFIX}`);

  return withoutDevClient({
    ...baseConfig,
    platforms: ['ios', 'android'],
    ios: {
      ...baseConfig.ios,
      bundleIdentifier: settings.applicationId,
      buildNumber: String(buildNumber),
      associatedDomains: [`applinks:${shareUrl.host}`],
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      },
    },
    android: {
      ...baseConfig.android,
      package: settings.applicationId,
      versionCode: buildNumber,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: shareUrl.hostname, pathPrefix: shareUrl.pathname }],
        },
      ],
    },
    plugins: [
      ...(baseConfig.plugins ?? []),
      ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ],
    extra: { settings },
  });
}
