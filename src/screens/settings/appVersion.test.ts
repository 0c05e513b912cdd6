import { version } from '../../../package.json';
import { APP_VERSION } from './appVersion';

test('APP_VERSION equals the version in package.json', () => {
  expect(APP_VERSION).toBe(version);
});
