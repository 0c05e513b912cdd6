import path from 'node:path';
import { Linter } from 'eslint';
import config from '../eslint.config';
import { PROJECT_ROOT } from './projectRoot';

function getViolatedRules(file, code) {
  return new Linter({ cwd: PROJECT_ROOT })
    .verify(code, config, path.join(PROJECT_ROOT, file))
    .map(problem => problem.ruleId);
}

test.each([
  ['src/screens/example.ts', "import '../repositories/firebaseClient';"],
  ['src/components/ui/example.ts', "import 'firebase/firestore';"],
  ['src/hooks/example.ts', "import '../services/createDeviceMonitor';"],
  ['src/services/example.ts', "import '../repositories/firebaseClient';"],
  ['src/example.ts', "import '../dev/ports';"],
  ['functions/src/example.ts', "import '../../src/theme';"],
  ['domain/example.ts', "import 'react-native';"],
  ['domain/example.ts', 'export const sorted = [2, 1].toSorted();'],
])('rejects in %s: %s', (file, code) => {
  expect(getViolatedRules(file, code)).toEqual([expect.stringContaining('no-restricted-')]);
});

test.each([
  ['src/repositories/example.ts', "import 'firebase/firestore';"],
  ['src/screens/example.ts', "export type { PushService } from '../services/PushService';"],
  ['src/example.test.ts', "import '../dev/ports';"],
])('allows in %s: %s', (file, code) => {
  expect(getViolatedRules(file, code)).toEqual([]);
});
