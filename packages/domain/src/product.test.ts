import { getManageSubscriptionUrl } from './product';

it("links to the Apple Account's subscriptions on iOS", () => {
  expect(getManageSubscriptionUrl('ios', 'app.tercet')).toBe(
    'https://apps.apple.com/account/subscriptions',
  );
});

it("links to this app's Pro subscription on Android", () => {
  expect(getManageSubscriptionUrl('android', 'app.tercet')).toBe(
    'https://play.google.com/store/account/subscriptions?sku=tercet_pro_monthly&package=app.tercet',
  );
});
