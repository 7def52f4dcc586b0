/** The operator's public details, used by share links, public pages and the app-link files. */
export interface SiteConfig {
  /** Where `servePublicPage` is reachable, without a trailing slash. */
  publicBaseUrl: string;
  operatorName: string;
  operatorEmail: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  appleTeamId: string;
  /** The numeric App Store id. */
  appleAppId: number;
  /** SHA-256 fingerprints of the Play app-signing certificate. */
  androidCertificateFingerprints: string[];
}
