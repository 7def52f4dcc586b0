import * as z from 'zod';

const requiredSchema = z.string('is required').trim().min(1, 'is required');

const environmentSchema = z.object({
  FIREBASE_API_KEY: requiredSchema,
  FIREBASE_PROJECT_ID: requiredSchema,
  FIREBASE_APP_ID: requiredSchema,
  PUBLIC_BASE_URL: requiredSchema
    .pipe(z.url({ protocol: /^https$/, error: 'must be an https:// URL' }))
    .transform((url) => url.replace(/\/$/, '')),
  APPLICATION_ID: requiredSchema.pipe(
    z
      .string()
      .regex(
        /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i,
        'must be a reverse domain name such as com.example.tercet',
      ),
  ),
  BUILD_NUMBER: z.coerce.number('must be a positive integer').int().min(1).default(1),
});

export interface AppSettings {
  firebase: { apiKey: string; projectId: string; appId: string };
  publicBaseUrl: string;
  applicationId: string;
  buildNumber: number;
}

/** Throws one error that names every missing or invalid variable. */
export function readAppSettings(environment: Record<string, string | undefined>): AppSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid app settings (see .env.example): ${problems.join('; ')}`);
  }
  return {
    firebase: {
      apiKey: data.FIREBASE_API_KEY,
      projectId: data.FIREBASE_PROJECT_ID,
      appId: data.FIREBASE_APP_ID,
    },
    publicBaseUrl: data.PUBLIC_BASE_URL,
    applicationId: data.APPLICATION_ID,
    buildNumber: data.BUILD_NUMBER,
  };
}
