import { startMockPlayStore, type MockPlayStore } from '../../support/billing/startMockPlayStore';

let store: MockPlayStore;
beforeEach(async () => void (store = await startMockPlayStore()));
afterEach(() => store.server.close());

function listPostBodies(): unknown[] {
  const posts = store.server.requests.filter(({ method }) => method === 'POST');
  return posts.map(({ body }) => JSON.parse(body));
}

describe('readSubscription', () => {
  it('keeps slashes in a token inside one path segment', async () => {
    await expect(store.createVerifier().readSubscription('a/b?c')).rejects.toThrow();

    expect(store.server.requests[0]?.path).toMatch(/\/subscriptionsv2\/tokens\/a%2Fb%3Fc$/);
  });

  it('names the earlier account for a resubscription in the Play Store', async () => {
    const { receipt } = store.addPurchase({ expiredBillingAccountId: 'earlier-account' });

    expect(await store.createVerifier().readSubscription(receipt)).toMatchObject({
      billingAccountId: 'earlier-account',
    });
  });

  it('sends one request when the store fails', async () => {
    store.server.setFault(503);

    await expect(
      store.createVerifier().readSubscription(store.addPurchase().receipt),
    ).rejects.toThrow();

    expect(store.server.requests).toHaveLength(1);
  });
});

describe('cancelSubscription', () => {
  it.each(['trial', 'paid', 'gracePeriod', 'billingRetry', 'paused'] as const)(
    'stops the renewals of a subscription in state %s',
    async (state) => {
      await store.createVerifier().cancelSubscription?.(store.addPurchase({ state }).receipt);

      expect(listPostBodies()).toEqual([
        { cancellationContext: { cancellationType: 'USER_REQUESTED_STOP_RENEWALS' } },
      ]);
    },
  );

  it.each(['renewalOff', 'expired', 'gone'] as const)(
    'sends no cancellation for a subscription in state %s',
    async (state) => {
      await store.createVerifier().cancelSubscription?.(store.addPurchase({ state }).receipt);

      expect(store.server.requests.map(({ method }) => method)).toEqual(['GET']);
    },
  );

  it('rejects when the state cannot be read', async () => {
    store.server.setFault(503);

    await expect(
      store.createVerifier().cancelSubscription?.(store.addPurchase().receipt),
    ).rejects.toMatchObject({ reason: 'store_unavailable' });
  });
});
