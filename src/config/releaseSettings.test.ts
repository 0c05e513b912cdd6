import { mapValues } from 'es-toolkit';
import { RELEASE_ENVIRONMENT } from '../../test/native/support/releaseEnvironment';
import { parseReleaseSettings } from './releaseSettings';

const parseWith = overrides => parseReleaseSettings({ ...RELEASE_ENVIRONMENT, ...overrides });

test('the variables become Firebase options', () => {
  expect(parseWith({}).options).toEqual({
    projectId: RELEASE_ENVIRONMENT.INTRAY_FIREBASE_PROJECT_ID,
    apiKey: RELEASE_ENVIRONMENT.INTRAY_FIREBASE_API_KEY,
    appId: RELEASE_ENVIRONMENT.INTRAY_FIREBASE_APP_ID,
  });
});

test('whitespace around a value is ignored', () => {
  expect(parseWith(mapValues(RELEASE_ENVIRONMENT, value => ` ${value}\n`))).toEqual(parseWith({}));
});

test.each([
  [undefined, false],
  ['', false],
  ['false', false],
  ['true', true],
  ['TRUE', true],
])('INTRAY_FORCE_LONG_POLLING=%j gives %s', (value, expected) => {
  expect(parseWith({ INTRAY_FORCE_LONG_POLLING: value }).forceLongPolling).toBe(expected);
});

test('one error names every missing variable', () => {
  expect(() => parseReleaseSettings({})).toThrow(
    /PROJECT_ID is not set.*API_KEY is not set.*APP_ID is not set/s,
  );
});

test.each([
  ['INTRAY_FIREBASE_PROJECT_ID', 'Acme Intray', 'must be a project ID'],
  ['INTRAY_FIREBASE_PROJECT_ID', 'demo-intray', 'must not be an emulator-only project'],
  ['INTRAY_FIREBASE_API_KEY', '', "must be the web app's apiKey"],
  ['INTRAY_FIREBASE_APP_ID', '1:1234:android:abcd', "must be the web app's appId"],
  ['INTRAY_FORCE_LONG_POLLING', 'sometimes', 'must be true or false'],
])('%s=%j is rejected', (name, value, message) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name} ${message}`);
});
