import { randomBytes, randomUUID } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@tercet/domain/product';
import type { Subscription } from '@tercet/domain/subscription';
import { createTestUser, type TestUser } from '../../../test/support/createTestUser';
import type { ScreenState, StateContext } from '../screenState';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const SHARE_LINK_COUNT = 2;

async function createSubscriber(
  { backend }: StateContext,
  status: Subscription['status'],
): Promise<TestUser> {
  const currentPeriodEnd = new Date(Date.now() + WEEK_MS);
  const plan = status === 'trialing' ? 'trial' : 'pro';
  const user = await createTestUser(backend, { plan, planExpiresAt: currentPeriodEnd });
  await backend.firestore.doc(`subscriptions/${user.userId}`).set({
    userId: user.userId,
    platform: 'ios',
    externalCustomerId: randomUUID(),
    productId: PRO_PRODUCT_ID,
    status,
    currentPeriodEnd,
  });
  return user;
}

/** Without `status`, the user is on the free plan. */
async function openSettings(context: StateContext, status?: Subscription['status']): Promise<void> {
  const { backend } = context;
  const user = await (status ? createSubscriber(context, status) : createTestUser(backend));
  await backend.firestore.doc(`users/${user.userId}`).update({ email: 'sam@example.com' });
  for (let linkIndex = 0; linkIndex < SHARE_LINK_COUNT; linkIndex += 1) {
    await backend.firestore
      .doc(`shareLinks/${randomBytes(16).toString('base64url')}`)
      .set({ userId: user.userId, councilId: randomUUID(), revoked: false });
  }
  await context.openApp({ user });
  await context.press('Settings');
  await context.waitForText(`${SHARE_LINK_COUNT} active`);
}

function createSheetState(name: string, rowName: RegExp): ScreenState {
  return {
    name,
    prepare: async (context) => {
      await openSettings(context);
      await context.press(rowName);
    },
  };
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings-free', prepare: (context) => openSettings(context) },
  { name: 'settings-pro', prepare: (context) => openSettings(context, 'trialing') },
  { name: 'settings-payment-problem', prepare: (context) => openSettings(context, 'past_due') },
  createSheetState('settings-appearance', /^Appearance/),
  createSheetState('settings-withdraw-consent', /^AI consent/),
  createSheetState('settings-revoke', /^Revoke all share links/),
  createSheetState('settings-sign-out', /^Sign out/),
  {
    name: 'settings-exporting',
    prepare: async (context) => {
      await openSettings(context);
      await context.blockRequests('exportUserData', 'hang');
      await context.press('Export my data');
    },
  },
  {
    name: 'settings-offline',
    prepare: async (context) => {
      await openSettings(context);
      await context.goOffline();
      await context.waitForText('Some settings need a connection');
    },
  },
  {
    name: 'settings-delete-account',
    prepare: async (context) => {
      await openSettings(context, 'active');
      await context.press('Delete account');
      await context.page.getByLabel('Type DELETE to confirm').fill('DELETE');
    },
  },
];
