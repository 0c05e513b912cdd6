import { z } from 'zod';
import { idField } from '../fields';
import { accountInputs, type AccountResults } from './accounts';
import { itemInputs, type ItemResults } from './items';
import { organizationInputs, type OrganizationResults } from './organization';
import { projectInputs, type ProjectResults } from './projects';
import { queryInputs, type QueryResults } from './queries';

/** Each area is one callable function of the same name. */
const inputsByArea = {
  accounts: accountInputs,
  organization: organizationInputs,
  projects: projectInputs,
  items: itemInputs,
  queries: queryInputs,
};

export const operationInputs = {
  ...accountInputs,
  ...organizationInputs,
  ...projectInputs,
  ...itemInputs,
  ...queryInputs,
};

type Inputs = typeof operationInputs;
type Results = AccountResults & OrganizationResults & ProjectResults & ItemResults & QueryResults;

export type OperationArea = keyof typeof inputsByArea;
export type OperationName = keyof Inputs;
export type AreaOperationName<Area extends OperationArea> = keyof (typeof inputsByArea)[Area] &
  OperationName;
/** What a client sends. */
export type OperationInput<Name extends OperationName> = z.input<Inputs[Name]>;
/** What a handler receives: normalized, with defaults applied. */
export type ParsedInput<Name extends OperationName> = z.output<Inputs[Name]>;
export type OperationResult<Name extends OperationName> = Results[Name];

/** The body of every callable request. A write that repeats its `clientId` acts once. */
export const operationEnvelopeSchema = z.strictObject({
  operation: z.string(),
  clientId: idField,
  input: z.unknown(),
});

export function getOperationArea(name: OperationName): OperationArea {
  const areas = Object.keys(inputsByArea) as OperationArea[];
  const area = areas.find(candidate => name in inputsByArea[candidate]);
  if (!area) {
    throw new Error(`Operation "${name}" belongs to no area`);
  }
  return area;
}
