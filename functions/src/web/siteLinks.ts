import { APP_SCHEME, SHARE_PATH_PREFIX } from '@tercet/domain/appLinks';
import type { SiteConfig } from '../siteConfig';

/** A same-origin link. `publicBaseUrl` can have a path prefix, as a function's own URL does. */
export function getSitePath({ publicBaseUrl }: SiteConfig, path: string): string {
  return new URL(`${publicBaseUrl}${path}`).pathname;
}

export function getAppShareUrl(token: string): string {
  return `${APP_SCHEME}:/${SHARE_PATH_PREFIX}${token}`;
}

export function getAppStoreUrl({ appleAppId }: SiteConfig): string {
  return `https://apps.apple.com/app/id${appleAppId}`;
}

export function getPlayStoreUrl({ applicationId }: SiteConfig): string {
  return `https://play.google.com/store/apps/details?id=${applicationId}`;
}
