export const ADVISORS = ['gpt', 'claude', 'gemini'] as const;

export type Advisor = (typeof ADVISORS)[number];

export const ADVISOR_NAMES: Record<Advisor, string> = {
  gpt: 'GPT',
  claude: 'Claude',
  gemini: 'Gemini',
};

/** A verdict needs at least this many finished advisors. */
export const MIN_ADVISOR_COUNT = 2;

/** Builds a record with one entry per advisor. */
export function mapAdvisors<Value>(getValue: (advisor: Advisor) => Value): Record<Advisor, Value> {
  return { gpt: getValue('gpt'), claude: getValue('claude'), gemini: getValue('gemini') };
}
