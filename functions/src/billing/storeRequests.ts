import type { StorePlatform } from '@tercet/domain/subscription';
import { CallableError } from '../callableError';
import { describeError, type LogFields } from '../logger';
import type { ServerContext } from '../serverContext';
import type { Purchase } from './purchase';

/** The message of a billing `CallableError` holds only fixed text and codes, so it can be logged. */
export function describeBillingError(error: unknown): LogFields {
  return error instanceof CallableError
    ? { reason: error.reason, detail: error.message }
    : describeError(error);
}

export async function readPurchase(
  context: ServerContext,
  platform: StorePlatform,
  receipt: string,
): Promise<Purchase> {
  const verifier = await context.getReceiptVerifier(platform);
  const readAt = context.getCurrentTimeMs();
  return { ...(await verifier.readSubscription(receipt)), platform, receipt, readAt };
}

/**
 * Call this only after the purchase is recorded: Google refunds an unacknowledged purchase after
 * three days. A failure is only logged, because the scheduled refresh tries again.
 */
export async function acknowledgePurchase(
  context: ServerContext,
  userId: string,
  { platform, receipt, hasAccess, needsAcknowledgement }: Purchase,
): Promise<void> {
  if (!hasAccess || !needsAcknowledgement) return;
  try {
    const verifier = await context.getReceiptVerifier(platform);
    await verifier.acknowledgePurchase?.(receipt);
  } catch (error) {
    context.logger.error('purchase_acknowledgement_failed', {
      userId,
      platform,
      ...describeBillingError(error),
    });
  }
}
