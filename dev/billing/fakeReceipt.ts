import { subscriptionSchema } from '@tercet/domain/subscription';
import * as z from 'zod';

const FAKE_RECEIPT_PREFIX = 'fake-store-receipt:';

const fakeReceiptSchema = z.object({
  transactionId: z.string().min(1),
  billingAccountId: z.string(),
  status: subscriptionSchema.shape.status,
  /** Epoch milliseconds. */
  expiresAt: z.number(),
});

export type FakeReceipt = z.infer<typeof fakeReceiptSchema>;

/** The fake store has no server, so its receipt carries the subscription's whole state. */
export function encodeFakeReceipt(receipt: FakeReceipt): string {
  return FAKE_RECEIPT_PREFIX + JSON.stringify(receipt);
}

/** Returns null for text that `encodeFakeReceipt` did not produce. */
export function decodeFakeReceipt(text: string): FakeReceipt | null {
  if (!text.startsWith(FAKE_RECEIPT_PREFIX)) return null;
  try {
    return fakeReceiptSchema.parse(JSON.parse(text.slice(FAKE_RECEIPT_PREFIX.length)));
  } catch {
    return null;
  }
}
