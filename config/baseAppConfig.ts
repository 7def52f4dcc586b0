import path from 'node:path';
import { APP_SCHEME } from '@tercet/domain/appLinks';
import { brandGradient, darkColors, lightColors } from '@tercet/tokens/colors';
import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { PRIVACY_MANIFEST } from './privacyManifest';

// Expo's template and libraries declare these. The app writes only to its own cache directory.
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

/**
 * The part of the app config that needs no settings. `assetsDirectory` is relative to the Expo
 * project. Expo compiles only `app.config.ts` itself, so that file must first `import 'tsx/cjs'`.
 */
export function createBaseAppConfig(assetsDirectory: string): ExpoConfig {
  function getAssetPath(name: string): string {
    return path.posix.join(assetsDirectory, `${name}.png`);
  }

  return {
    name: 'Tercet',
    slug: 'tercet',
    version,
    scheme: APP_SCHEME,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon'),
    ios: {
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      // A backup would copy the session and the cached verdicts off the device.
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon-foreground'),
        backgroundImage: getAssetPath('adaptive-icon-background'),
        // The foreground has one color, so it also serves as the mask of the themed icon.
        monochromeImage: getAssetPath('adaptive-icon-foreground'),
        backgroundColor: brandGradient.colors[0],
      },
    },
    web: { favicon: getAssetPath('favicon') },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-light'),
          imageWidth: 112,
          backgroundColor: lightColors.background,
          dark: { image: getAssetPath('splash-dark'), backgroundColor: darkColors.background },
        },
      ],
    ],
  };
}
