import type { Advisor } from '@tercet/domain/advisors';
import type { InstinctOutput, SynthesisOutput } from '../../../functions/src/models/advisorClient';

/** Sample advice for one subject. Every text holds whichever option wins. */
export interface Topic
  extends
    Omit<InstinctOutput, 'leaning'>,
    Omit<SynthesisOutput, 'disagreements' | 'mergedOptions'> {
  /** Proposed when the question names fewer than two actions. */
  options: [string, string, string];
  /** `thesis` is plain text and `paragraphs` are Markdown. */
  angles: Record<Advisor, { thesis: string; paragraphs: string[] }>;
  costOfInaction: string;
}
