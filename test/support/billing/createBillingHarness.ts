import {
  entitlementSchema,
  subscriptionSchema,
  type Entitlement,
  type StorePlatform,
  type Subscription,
} from '@tercet/domain/subscription';
import { getEffectivePlan } from '@tercet/domain/quota';
import type { Plan } from '@tercet/domain/user';
import { syncEntitlement } from '../../../functions/src/billing/syncEntitlement';
import { getSubscriptionRef, getUserRef } from '../../../functions/src/documentRefs';
import { createTestContext, type TestContext } from '../createTestContext';
import { createTestUser, type TestUser } from '../createTestUser';
import type { MockStore, PurchaseFields, PurchaseIds } from './mockStore';
import { startMockAppStore, type MockAppStore } from './startMockAppStore';
import { startMockPlayStore, type MockPlayStore } from './startMockPlayStore';

export const PLATFORMS: StorePlatform[] = ['ios', 'android'];

/** A test context with one user and the production verifiers on two mock stores. */
export interface BillingHarness {
  context: TestContext;
  user: TestUser;
  /** The store of the harness's platform. */
  store: MockStore;
  appStore: MockAppStore;
  playStore: MockPlayStore;
  /** Adds a purchase that is bound to `user` to `store`, without syncing it. */
  addPurchase: (fields?: Partial<PurchaseFields>) => PurchaseFields & PurchaseIds;
  syncPurchase: (purchase: { receipt: string }, user?: TestUser) => Promise<Entitlement>;
  readEntitlement: (user?: TestUser) => Promise<Entitlement>;
  readEffectivePlan: (user?: TestUser) => Promise<Plan>;
  readSubscription: (user?: TestUser) => Promise<Subscription | null>;
  /** The first step of an account deletion. */
  deleteUserDocument: () => Promise<unknown>;
  listBillingPaths: () => Promise<string[]>;
  dispose: () => Promise<unknown>;
}

export async function createBillingHarness(platform: StorePlatform): Promise<BillingHarness> {
  const stores = { ios: await startMockAppStore(), android: await startMockPlayStore() };
  const verifiers = { ios: stores.ios.createVerifier(), android: stores.android.createVerifier() };
  const context = createTestContext({ getReceiptVerifier: async (name) => verifiers[name] });
  const { firestore } = context;
  const user = await createTestUser(context);
  const store = stores[platform] as MockStore;

  async function readEntitlement({ userId } = user): Promise<Entitlement> {
    return entitlementSchema.parse((await getUserRef(firestore, userId).get()).data());
  }

  return {
    context,
    user,
    store,
    appStore: stores.ios,
    playStore: stores.android,
    addPurchase: (fields) =>
      store.addPurchase({ billingAccountId: user.billingAccountId, ...fields }),
    syncPurchase: ({ receipt }, { userId } = user) =>
      syncEntitlement(context, userId, { platform, receipt }),
    readEntitlement,
    readEffectivePlan: async (reader) =>
      getEffectivePlan(await readEntitlement(reader), context.getCurrentTimeMs()),
    async readSubscription({ userId } = user) {
      const snapshot = await getSubscriptionRef(firestore, userId).get();
      return snapshot.exists ? subscriptionSchema.parse(snapshot.data()) : null;
    },
    deleteUserDocument: () => getUserRef(firestore, user.userId).delete(),
    async listBillingPaths() {
      const results = await Promise.all(
        ['purchases', 'subscriptions'].map((name) => firestore.collection(name).get()),
      );
      return results.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
    },
    dispose: () =>
      Promise.all([stores.ios.server.close(), stores.android.server.close(), context.dispose()]),
  };
}
