import { getDayKey, getMonthKey } from '@tercet/domain/quota';
import { timestampSchema } from '@tercet/domain/timestamp';
import { userSchema } from '@tercet/domain/user';
import type { DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import * as z from 'zod';

/** Holds one question of the quota while its council is active. */
const reservationSchema = z.object({
  councilId: z.string(),
  /** `pro` covers the trial too. */
  quota: z.enum(['free', 'pro']),
  monthKey: z.string(),
  dayKey: z.string(),
  expiresAt: timestampSchema,
});

/** The quota fields of `users/{uid}`. Those with a default are absent until the first question. */
export const usageSchema = userSchema.pick({ monthKey: true, freeUsedThisMonth: true }).extend({
  dayKey: z.string().default(''),
  proUsedToday: z.number().default(0),
  unchargedToday: z.number().default(0),
  overQuotaScreenedToday: z.number().default(0),
  reservations: z.array(reservationSchema).default([]),
});

export type Reservation = z.infer<typeof reservationSchema>;
export type Usage = z.infer<typeof usageSchema>;

/** The usage at `nowMs`: counters of an earlier month or day are zero, and expired reservations are gone. */
export function parseUsage(userSnapshot: DocumentSnapshot, nowMs: number): Usage {
  const stored = usageSchema.parse(userSnapshot.data());
  const monthKey = getMonthKey(nowMs);
  const dayKey = getDayKey(nowMs);
  const isSameDay = stored.dayKey === dayKey;
  return {
    monthKey,
    dayKey,
    freeUsedThisMonth: stored.monthKey === monthKey ? stored.freeUsedThisMonth : 0,
    proUsedToday: isSameDay ? stored.proUsedToday : 0,
    unchargedToday: isSameDay ? stored.unchargedToday : 0,
    overQuotaScreenedToday: isSameDay ? stored.overQuotaScreenedToday : 0,
    reservations: stored.reservations.filter((reservation) => reservation.expiresAt > nowMs),
  };
}

/** The batch fails when the user document changed or was deleted after `userSnapshot` was read. */
export function writeUsage(batch: WriteBatch, userSnapshot: DocumentSnapshot, usage: Usage): void {
  const reservations = usage.reservations.map((reservation) => ({
    ...reservation,
    expiresAt: new Date(reservation.expiresAt),
  }));
  batch.update(
    userSnapshot.ref,
    { ...usage, reservations },
    { lastUpdateTime: userSnapshot.updateTime },
  );
}
