import type { CouncilInput } from '@tercet/domain/councilInput';
import type {
  AdvisorClient,
  AdvisorOutput,
  InstinctOutput,
  ModelCall,
  ModelResult,
  ScreeningOutput,
  SynthesisInput,
  SynthesisOutput,
} from '../functions/src/models/advisorClient';
import { selectStep, type FakeRole, type FakeScript } from './fakeAdvisor/fakeScript';
import { generateAdvice } from './fakeAdvisor/generateAdvice';
import { generateInstinct } from './fakeAdvisor/generateInstinct';
import { generateScreening } from './fakeAdvisor/generateScreening';
import { generateSynthesis } from './fakeAdvisor/generateSynthesis';
import { runStep } from './fakeAdvisor/runStep';

export type { FakeRole, FakeScript, FakeStep } from './fakeAdvisor/fakeScript';

export interface FakeCall extends ModelCall {
  role: FakeRole;
  input: CouncilInput | SynthesisInput;
  startedAtMs: number;
  endedAtMs: number | null;
}

type ScriptSource = FakeScript | ((question: string) => FakeScript | Promise<FakeScript>);

/** Older calls are dropped, so that memory stays constant in a long dev session or load run. */
const MAX_RECORDED_CALLS = 2000;
const CHARACTERS_PER_TOKEN = 4;

function estimateTokens(value: object): number {
  return Math.ceil(JSON.stringify(value).length / CHARACTERS_PER_TOKEN);
}

/** Answers deterministically from the question and options. A script adds delays, faults and overrides. */
export class FakeAdvisorClient implements AdvisorClient {
  readonly calls: FakeCall[] = [];
  private readonly script: ScriptSource;

  constructor(script: ScriptSource = {}) {
    this.script = script;
  }

  screenQuestion(input: CouncilInput, call: ModelCall): Promise<ModelResult<ScreeningOutput>> {
    return this.runCall('screening', input, call, generateScreening(input));
  }

  requestAdvice(
    input: CouncilInput,
    call: ModelCall,
    onReasoning: (reasoning: string) => void,
  ): Promise<ModelResult<AdvisorOutput>> {
    const advice = generateAdvice(input, call.provider);
    return this.runCall(call.provider, input, call, advice, ({ reasoning }, progress) => {
      onReasoning(reasoning.slice(0, Math.ceil(reasoning.length * progress)));
    });
  }

  requestInstinct(input: CouncilInput, call: ModelCall): Promise<ModelResult<InstinctOutput>> {
    return this.runCall('instinct', input, call, generateInstinct(input));
  }

  requestSynthesis(input: SynthesisInput, call: ModelCall): Promise<ModelResult<SynthesisOutput>> {
    return this.runCall('synthesis', input, call, generateSynthesis(input));
  }

  private async runCall<Output extends object>(
    role: FakeRole,
    input: CouncilInput,
    call: ModelCall,
    generatedOutput: Output,
    onProgress?: (output: Output, progress: number) => void,
  ): Promise<ModelResult<Output>> {
    const callIndex = this.countCalls(role, input.question);
    const record: FakeCall = { ...call, role, input, startedAtMs: Date.now(), endedAtMs: null };
    this.calls.push(record);
    if (this.calls.length > MAX_RECORDED_CALLS) this.calls.shift();

    try {
      const script =
        typeof this.script === 'function' ? await this.script(input.question) : this.script;
      const step = selectStep(script, role, callIndex);
      const output = { ...generatedOutput, ...step.output };
      await runStep(step, call.signal, (progress) => onProgress?.(output, progress));
      return { output, inputTokens: estimateTokens(input), outputTokens: estimateTokens(output) };
    } finally {
      record.endedAtMs = Date.now();
    }
  }

  private countCalls(role: FakeRole, question: string): number {
    return this.calls.filter((call) => call.role === role && call.input.question === question)
      .length;
  }
}
