import * as z from 'zod';

export const requiredSchema = z.string().trim().min(1, 'is required');

/** Call this at run time: parameters have no value while the functions are being discovered. */
export function readSetting<Value>(
  parameter: { name: string; value: () => unknown },
  schema: z.ZodType<Value>,
): Value {
  const result = schema.safeParse(parameter.value());
  if (result.success) return result.data;
  const error = new Error(`${parameter.name}: ${result.error.issues[0]?.message}`);
  // Logs record an error's code but not its message.
  throw Object.assign(error, { code: `invalid_setting:${parameter.name}` });
}
