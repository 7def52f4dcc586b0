import * as z from 'zod';
import { timestampSchema } from './timestamp';

export const INSTINCT_KINDS = ['taste', 'facts', 'mixed'] as const;

/** `councils/{councilId}/instinct/current` */
export const instinctSchema = z.object({
  councilId: z.string(),
  stakes: z.string(),
  kind: z.enum(INSTINCT_KINDS),
  leaning: z.string().nullable(),
  createdAt: timestampSchema,
});

export type Instinct = z.infer<typeof instinctSchema>;
