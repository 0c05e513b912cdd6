import type { RuleCase } from '../support/ruleCase';
import { ACCESS_CASES } from './accessCases';
import { PERSONAL_CASES } from './personalCases';
import { POST_CASES } from './postCases';
import { READ_CASES } from './readCases';
import { SHAPE_CASES } from './shapeCases';
import { TEXT_CASES } from './textCases';

export const CASES_BY_TOPIC: Record<string, RuleCase[]> = {
  'access table': ACCESS_CASES,
  reads: READ_CASES,
  'messages and comments': POST_CASES,
  'personal documents': PERSONAL_CASES,
  'field shapes': SHAPE_CASES,
  'text lengths': TEXT_CASES,
};
