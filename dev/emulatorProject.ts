/** The `demo-` prefix makes the Firebase CLI refuse to contact production services. */
export const EMULATOR_PROJECT_ID = 'demo-intray';
export const FUNCTIONS_REGION = 'us-central1';
