/** @jsxImportSource preact */
import type { JSX } from 'preact';
import type { SiteConfig } from '../../siteConfig';
import { getAppStoreUrl, getPlayStoreUrl } from '../siteLinks';

export function StoreLinks({ siteConfig }: { siteConfig: SiteConfig }): JSX.Element {
  return (
    <div class="button-row">
      <a class="button outlined" href={getAppStoreUrl(siteConfig)}>
        App Store
      </a>
      <a class="button outlined" href={getPlayStoreUrl(siteConfig)}>
        Google Play
      </a>
    </div>
  );
}
