import * as z from 'zod';
import { timestampSchema } from './timestamp';
import { planSchema } from './user';

export const storePlatformSchema = z.enum(['ios', 'android']);

/** `subscriptions/{uid}`, without the fields that only the server reads. */
export const subscriptionSchema = z.object({
  userId: z.string(),
  platform: storePlatformSchema,
  /** Apple's `originalTransactionId` or Google's purchase token. */
  externalCustomerId: z.string(),
  productId: z.string(),
  status: z.enum(['trialing', 'active', 'past_due', 'canceled']),
  currentPeriodEnd: timestampSchema,
});

export const entitlementSchema = z.object({
  plan: planSchema,
  planExpiresAt: timestampSchema.nullable(),
});

export type StorePlatform = z.infer<typeof storePlatformSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
