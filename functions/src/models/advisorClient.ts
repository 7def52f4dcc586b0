import type { Advisor } from '@tercet/domain/advisors';
import type { CouncilInput } from '@tercet/domain/councilInput';
import type { Instinct } from '@tercet/domain/instinct';

export interface ModelCall {
  /** Selects the provider: OpenAI for `gpt`, Anthropic for `claude`, Google for `gemini`. */
  provider: Advisor;
  modelId: string;
  signal: AbortSignal;
}

export interface ModelResult<Output> {
  output: Output;
  inputTokens: number;
  outputTokens: number;
}

export type ScreeningOutput =
  { result: 'valid' } | { result: 'junk'; reason: string } | { result: 'safety_risk' };

export interface AdvisorOutput {
  reasoning: string;
  /** Integer scores 0-10: one per input option in input order, or 2-4 of the advisor's own options. */
  optionVotes: { option: string; score: number }[];
  /** Index into `optionVotes`. */
  statedOptionIndex: number;
}

export type InstinctOutput = Pick<Instinct, 'stakes' | 'kind' | 'leaning'>;

export interface AnonymousAnswer {
  /** A token that ordinary text does not contain, replaced by the advisor's name afterwards. */
  label: string;
  reasoning: string;
  optionVotes: AdvisorOutput['optionVotes'];
  /** The advisor's computed vote, as an index into `optionVotes`. */
  topOptionIndex: number;
}

export interface SynthesisInput extends CouncilInput {
  answers: AnonymousAnswer[];
  /** The computed result to explain. Null for a question without options. */
  result: { recommendation: string; voteSplit: string; tiedOptions: string[] } | null;
}

/** The synthesizer's merge of the advisors' own options. All indexes point into `shortlist`. */
export interface MergedOptions {
  shortlist: string[];
  recommendedIndex: number;
  mappings: {
    label: string;
    /** One entry per entry of that answer's `optionVotes`; null when it is not on the shortlist. */
    shortlistIndexes: (number | null)[];
  }[];
}

export interface SynthesisOutput {
  rationale: string;
  agreed: string[];
  disagreements: { point: string; labels: string[] }[];
  reversalCondition: string;
  primaryRisk: string;
  firstAction: string;
  missingFacts: string[];
  /** Null for a question with options. */
  mergedOptions: MergedOptions | null;
}

/** Each method makes one request without retries, and rejects only with a `ModelError`. */
export interface AdvisorClient {
  screenQuestion: (input: CouncilInput, call: ModelCall) => Promise<ModelResult<ScreeningOutput>>;
  /** `onReasoning` receives the whole reasoning so far. */
  requestAdvice: (
    input: CouncilInput,
    call: ModelCall,
    onReasoning: (reasoning: string) => void,
  ) => Promise<ModelResult<AdvisorOutput>>;
  requestInstinct: (input: CouncilInput, call: ModelCall) => Promise<ModelResult<InstinctOutput>>;
  requestSynthesis: (
    input: SynthesisInput,
    call: ModelCall,
  ) => Promise<ModelResult<SynthesisOutput>>;
}
