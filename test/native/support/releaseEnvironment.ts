/** Well-formed settings. Tests compile them into bundles and never connect with them. */
export const RELEASE_ENVIRONMENT = {
  INTRAY_FIREBASE_PROJECT_ID: 'release-bundle-test',
  INTRAY_FIREBASE_API_KEY: 'release-bundle-test-api-key',
  INTRAY_FIREBASE_APP_ID: '1:1234567890:web:0123456789abcdef',
  INTRAY_FORCE_LONG_POLLING: 'false',
};
