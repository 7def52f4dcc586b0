import type { ThemePreference } from '../theme/themePreference';
import type { StoreBilling } from './billing/storeBilling';
import type { FirebaseClient } from './firebase/firebaseClient';
import type { ShareSheet } from './sharing/shareSheet';

export interface AppSettings {
  /** Where the public pages are served, without a trailing slash. */
  publicBaseUrl: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  version: string;
}

/** Everything that an entry point chooses. */
export interface AppServices {
  settings: AppSettings;
  firebase: FirebaseClient;
  storeBilling: StoreBilling;
  shareSheet: ShareSheet;
  /** Makes system-drawn surfaces, such as the keyboard and the navigation bar, follow the app's theme. */
  applySystemAppearance: (preference: ThemePreference) => void;
}
