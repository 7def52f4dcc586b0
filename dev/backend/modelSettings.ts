import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { mapAdvisors, type Advisor } from '@tercet/domain/advisors';
import type { ModelSettings } from '../../functions/src/models/createModelClient';

type Environment = Record<string, string | undefined>;

const VARIABLE_PREFIXES: Record<Advisor, string> = {
  gpt: 'OPENAI',
  claude: 'ANTHROPIC',
  gemini: 'GEMINI',
};

export const API_KEY_NAMES = Object.values(VARIABLE_PREFIXES).map((prefix) => `${prefix}_API_KEY`);

function readEnvFile(path: string): Environment {
  // TextDecoder removes a byte order mark.
  return existsSync(path) ? parseEnv(new TextDecoder().decode(readFileSync(path))) : {};
}

/**
 * Reads the providers' keys and optional base URLs. The environment overrides the file.
 * Returns null unless all three keys are set, and throws when the file holds an incomplete set.
 * An incomplete set in the environment is no error, because other tools use the same variable names.
 */
export function readModelSettings(
  envFilePath = join(__dirname, '..', '.env.local'),
  environment: Environment = process.env,
): ModelSettings | null {
  const fileVariables = readEnvFile(envFilePath);

  function readVariable(name: string): string {
    return environment[name] || fileVariables[name] || '';
  }

  const missingNames = API_KEY_NAMES.filter((name) => readVariable(name) === '');
  if (missingNames.length > 0) {
    if (API_KEY_NAMES.every((name) => !fileVariables[name])) return null;
    throw new Error(`${envFilePath} must set all three keys; missing ${missingNames.join(', ')}`);
  }
  return mapAdvisors((advisor) => ({
    apiKey: readVariable(`${VARIABLE_PREFIXES[advisor]}_API_KEY`),
    baseUrl: readVariable(`${VARIABLE_PREFIXES[advisor]}_BASE_URL`) || undefined,
  }));
}
