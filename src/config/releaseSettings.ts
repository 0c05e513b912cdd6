import { z } from 'zod';
import type { FirebaseSettings } from '../repositories/firebaseClient';

const FUNCTIONS_REGION = 'us-central1';

const requiredString = z.string({ error: 'is not set' }).trim();

const environmentSchema = z.object({
  INTRAY_FIREBASE_PROJECT_ID: requiredString
    .regex(/^[a-z][a-z0-9-]{4,28}[a-z0-9]$/, 'must be a project ID, such as acme-intray')
    .refine(projectId => !/^demo-/.test(projectId), 'must not be an emulator-only project'),
  INTRAY_FIREBASE_API_KEY: requiredString.regex(/^[\w.-]{20,}$/, "must be the web app's apiKey"),
  INTRAY_FIREBASE_APP_ID: requiredString.regex(
    /^\d+:\d+:web:\w+$/,
    "must be the web app's appId, such as 1:1234:web:abcd",
  ),
  INTRAY_FORCE_LONG_POLLING: z
    .string()
    .trim()
    .pipe(z.stringbool({ truthy: ['true'], falsy: ['false', ''], error: 'must be true or false' }))
    .default(false),
});

/** Throws one error that names every missing or invalid variable in `environment`. */
export function parseReleaseSettings(
  environment: Record<string, string | undefined>,
): FirebaseSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(
      [
        'Invalid release settings. Set them in .env.release (see docs/deployment.md):',
        ...error.issues.map(issue => `  ${issue.path.join('.')} ${issue.message}`),
      ].join('\n'),
    );
  }
  return {
    options: {
      projectId: data.INTRAY_FIREBASE_PROJECT_ID,
      apiKey: data.INTRAY_FIREBASE_API_KEY,
      appId: data.INTRAY_FIREBASE_APP_ID,
    },
    functionsRegion: FUNCTIONS_REGION,
    forceLongPolling: data.INTRAY_FORCE_LONG_POLLING,
  };
}
