import type { CouncilInput } from '@tercet/domain/councilInput';
import type { InstinctOutput } from '../../functions/src/models/advisorClient';
import { rankOptions } from './generateVotes';
import { selectTopic } from './selectTopic';

export function generateInstinct(input: CouncilInput): InstinctOutput {
  const { stakes, kind } = selectTopic(input.question);
  return { stakes, kind, leaning: rankOptions(input)[0] ?? null };
}
