import * as z from 'zod';
import type { CouncilDetails } from './council';
import { councilInputSchema } from './councilInput';
import { MAX_NOTE_LENGTH } from './limits';
import { emailSchema, signInCodeSchema } from './signInInput';
import { storePlatformSchema, type Entitlement, type Subscription } from './subscription';
import { countCodePoints, normalizeText } from './text';
import type { User } from './user';
import type { SharedVerdict } from './verdict';

export const FUNCTIONS_REGION = 'us-central1';
export const DELETE_CONFIRMATION = 'DELETE';
export const REPORT_REASONS = ['harmful', 'offensive', 'inaccurate', 'other'] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

const councilRequestSchema = z.object({ councilId: z.uuid() });

const commentSchema = z
  .string()
  .nullish()
  .transform((comment) => normalizeText(comment ?? ''))
  .refine((comment) => countCodePoints(comment) <= MAX_NOTE_LENGTH, 'comment_too_long');

// The callable protocol sends `undefined` as `null`, so optional fields are nullish.
export const requestSchemas = {
  requestCode: z.object({ email: emailSchema }),
  verifyCode: z.object({ email: emailSchema, code: signInCodeSchema }),
  startCouncil: councilRequestSchema.and(councilInputSchema),
  cancelCouncil: councilRequestSchema,
  skipPendingAdvisor: councilRequestSchema,
  deleteCouncil: councilRequestSchema,
  createShareLink: councilRequestSchema,
  revokeShareLinks: z.object({ councilId: z.uuid().nullish() }),
  getShared: z.object({ token: z.string('share_unavailable') }),
  syncEntitlement: z.object({ platform: storePlatformSchema, receipt: z.string() }),
  reportVerdict: councilRequestSchema.extend({
    reason: z.enum(REPORT_REASONS),
    comment: commentSchema,
  }),
  exportUserData: z.object({ cursor: z.string().nullish() }),
  deleteAccount: z.object({ confirmation: z.literal(DELETE_CONFIRMATION) }),
};

export interface ExportPage {
  profile: User;
  subscription: Subscription | null;
  totalCouncilCount: number;
  councils: CouncilDetails[];
  nextCursor: string | null;
}

export interface CallableResponses {
  requestCode: { resendAfterSeconds: number };
  verifyCode: { customToken: string };
  startCouncil: { councilId: string };
  cancelCouncil: undefined;
  skipPendingAdvisor: undefined;
  deleteCouncil: undefined;
  createShareLink: { token: string; url: string };
  revokeShareLinks: undefined;
  getShared: SharedVerdict;
  syncEntitlement: Entitlement;
  reportVerdict: undefined;
  exportUserData: ExportPage;
  deleteAccount: undefined;
}

export type CallableName = keyof typeof requestSchemas;

/** What the app sends. */
export type CallableRequest<Name extends CallableName> = z.input<(typeof requestSchemas)[Name]>;

/** What a handler receives after validation. */
export type ParsedRequest<Name extends CallableName> = z.output<(typeof requestSchemas)[Name]>;
