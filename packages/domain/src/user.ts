import * as z from 'zod';
import { timestampSchema } from './timestamp';

export const planSchema = z.enum(['free', 'pro', 'trial']);

/** `users/{uid}`, without the fields that only the server reads. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: timestampSchema,
  plan: planSchema,
  planExpiresAt: timestampSchema.nullable(),
  /** Verdicts charged to the free plan in `monthKey` (UTC, `YYYY-MM`). */
  freeUsedThisMonth: z.number(),
  monthKey: z.string(),
  aiConsentAt: timestampSchema.nullable(),
  /** The UUID that binds store purchases to this user. */
  billingAccountId: z.string(),
});

export type Plan = z.infer<typeof planSchema>;
export type User = z.infer<typeof userSchema>;
