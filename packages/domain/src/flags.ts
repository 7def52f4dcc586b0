import * as z from 'zod';

const countSchema = z.int().min(0);
const modelIdSchema = z.string().trim().min(1);

/** The fields of `config/flags`. Timeout maximums keep the slowest council inside its deadline. */
const flagsSchema = z.object({
  freeMonthlyLimit: countSchema,
  proDailyLimit: countSchema,
  unchargedDailyLimit: countSchema,
  overQuotaScreeningDailyLimit: countSchema,
  advisorTimeoutMs: z.int().min(1).max(120_000),
  screeningTimeoutMs: z.int().min(1).max(10_000),
  synthesisTimeoutMs: z.int().min(1).max(45_000),
  codeResendIntervalSeconds: countSchema,
  codeDailyLimitPerEmail: countSchema,
  codeDailyLimitPerEmailAndIp: countSchema,
  codeHourlyLimitPerIp: countSchema,
  reportDailyLimit: countSchema,
  gptModelId: modelIdSchema,
  claudeModelId: modelIdSchema,
  geminiModelId: modelIdSchema,
  gptFastModelId: modelIdSchema,
  claudeFastModelId: modelIdSchema,
  geminiFastModelId: modelIdSchema,
});

export type Flags = z.infer<typeof flagsSchema>;

export const DEFAULT_FLAGS: Flags = {
  freeMonthlyLimit: 3,
  proDailyLimit: 30,
  unchargedDailyLimit: 15,
  overQuotaScreeningDailyLimit: 10,
  advisorTimeoutMs: 45_000,
  screeningTimeoutMs: 5_000,
  synthesisTimeoutMs: 30_000,
  codeResendIntervalSeconds: 30,
  codeDailyLimitPerEmail: 30,
  codeDailyLimitPerEmailAndIp: 10,
  codeHourlyLimitPerIp: 60,
  reportDailyLimit: 10,
  gptModelId: 'gpt-6.2-sol',
  claudeModelId: 'claude-sonnet-5-6',
  geminiModelId: 'gemini-3.8-flash',
  gptFastModelId: 'gpt-6-luna',
  claudeFastModelId: 'claude-haiku-5-5',
  geminiFastModelId: 'gemini-3.5-flash-lite',
};

export interface ParsedFlags {
  flags: Flags;
  /** The flags that were missing or invalid and so have their default. */
  defaultedNames: string[];
}

export function parseFlags(document: Record<string, unknown> = {}): ParsedFlags {
  const validValues: Record<string, unknown> = {};
  const defaultedNames: string[] = [];
  for (const [name, schema] of Object.entries(flagsSchema.shape)) {
    const result = schema.safeParse(document[name]);
    if (result.success) validValues[name] = result.data;
    else defaultedNames.push(name);
  }
  return { flags: { ...DEFAULT_FLAGS, ...validValues }, defaultedNames };
}
