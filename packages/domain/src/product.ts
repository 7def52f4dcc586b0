import type { StorePlatform } from './subscription';

/** The id of the Pro subscription in both App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = 'tercet_pro_monthly';

export function getManageSubscriptionUrl(platform: StorePlatform, applicationId: string): string {
  if (platform === 'ios') return 'https://apps.apple.com/account/subscriptions';
  const query = `sku=${PRO_PRODUCT_ID}&package=${encodeURIComponent(applicationId)}`;
  return `https://play.google.com/store/account/subscriptions?${query}`;
}
