import { createAppStoreVerifier } from '../../../functions/src/billing/appStoreVerifier';
import { createSigningChain, encodeJwsPart } from '../../support/billing/createSigningChain';
import {
  buildTransaction,
  startMockAppStore,
  type MockAppStore,
} from '../../support/billing/startMockAppStore';

const untrustedChain = createSigningChain();
const RECEIPT_INVALID = { reason: 'receipt_invalid' };

let store: MockAppStore;
beforeEach(async () => void (store = await startMockAppStore()));
afterEach(() => store.server.close());

function readSubscription(receipt: string) {
  return store.createVerifier().readSubscription(receipt);
}

it.each(['Production', 'Sandbox'])('reads a %s receipt from that API', async (environment) => {
  const { receipt, externalCustomerId } = store.addPurchase({ environment });

  await readSubscription(receipt);

  expect(store.server.requests.map(({ path }) => path)).toEqual([
    `/${environment}/inApps/v1/subscriptions/${externalCustomerId}`,
  ]);
});

it.each(['Xcode', 'LocalTesting'])('rejects a receipt from the %s environment', async (name) => {
  const { receipt } = store.addPurchase({ environment: name });

  await expect(readSubscription(receipt)).rejects.toMatchObject(RECEIPT_INVALID);
});

it('rejects a receipt from an untrusted root without contacting the store', async () => {
  const receipt = untrustedChain.signPayload(buildTransaction(store.addPurchase()));

  await expect(readSubscription(receipt)).rejects.toMatchObject(RECEIPT_INVALID);
  expect(store.server.requests).toEqual([]);
});

it('rejects a receipt whose payload was changed after signing', async () => {
  const [header, , signature] = store.addPurchase().receipt.split('.');
  const payload = encodeJwsPart(buildTransaction(store.addPurchase()));

  await expect(readSubscription(`${header}.${payload}.${signature}`)).rejects.toMatchObject(
    RECEIPT_INVALID,
  );
});

it('rejects an unsigned receipt', async () => {
  const payload = encodeJwsPart(buildTransaction(store.addPurchase()));

  await expect(
    readSubscription(`${encodeJwsPart({ alg: 'none' })}.${payload}.`),
  ).rejects.toMatchObject(RECEIPT_INVALID);
});

it('rejects a signed receipt whose transaction the store does not know', async () => {
  const purchase = store.addPurchase();
  purchase.externalCustomerId = '1';

  await expect(readSubscription(purchase.receipt)).rejects.toMatchObject(RECEIPT_INVALID);
});

it('trusts any of several root certificates', async () => {
  const rootCertificates = `${untrustedChain.rootCertificate}, ${store.settings.rootCertificates}`;
  const verifier = createAppStoreVerifier({ ...store.settings, rootCertificates });

  expect(await verifier.readSubscription(store.addPurchase().receipt)).toMatchObject({
    hasAccess: true,
  });
});

it("selects the receipt's subscription among the customer's subscriptions", async () => {
  store.addPurchase({ state: 'paid' });
  const { receipt } = store.addPurchase({ state: 'expired' });

  expect(await readSubscription(receipt)).toMatchObject({ hasAccess: false });
});

it('rejects a subscription that has since changed to another product', async () => {
  const purchase = store.addPurchase();
  purchase.productId = 'other_product';

  await expect(readSubscription(purchase.receipt)).rejects.toMatchObject({
    reason: 'receipt_wrong_product',
  });
});

it('reports store_unavailable when the response fails verification', async () => {
  const purchase = store.addPurchase();
  purchase.applicationId = 'app.other';

  await expect(readSubscription(purchase.receipt)).rejects.toMatchObject({
    reason: 'store_unavailable',
  });
});

it('authorizes the request with the issuer id, key id and bundle identifier', async () => {
  await readSubscription(store.addPurchase().receipt);

  const [header, claims] = (store.server.requests[0]?.bearerToken ?? '')
    .split('.', 2)
    .map((part) => JSON.parse(Buffer.from(part, 'base64url').toString()));
  expect({ ...header, ...claims }).toMatchObject({
    kid: store.settings.keyId,
    iss: store.settings.issuerId,
    bid: store.settings.applicationId,
  });
});
