import { SHARE_PATH_PREFIX } from '@tercet/domain/appLinks';
import type { SiteConfig } from '../siteConfig';
import { getSitePath } from './siteLinks';

/** `/.well-known/apple-app-site-association`: only share links open the iOS app. */
export function buildAppleAppSiteAssociation(siteConfig: SiteConfig): object {
  const appIDs = [`${siteConfig.appleTeamId}.${siteConfig.applicationId}`];
  const components = [{ '/': `${getSitePath(siteConfig, SHARE_PATH_PREFIX)}*` }];
  return { applinks: { details: [{ appIDs, components }] } };
}

/** `/.well-known/assetlinks.json`. The Android manifest limits the paths. */
export function buildAssetLinks(siteConfig: SiteConfig): object {
  const target = {
    namespace: 'android_app',
    package_name: siteConfig.applicationId,
    sha256_cert_fingerprints: siteConfig.androidCertificateFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
