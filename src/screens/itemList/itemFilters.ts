import { omit } from 'es-toolkit';
import { STATE_CATEGORIES } from '../../../domain/models';
import type { ItemFilter } from '../../../domain/operations/queries';

/** Chooser values that no id can equal, since an id never starts with an underscore. */
export const ANY_VALUE = '_any';
export const INACTIVE_VALUE = '_inactive';

export type StatusValue = 'all' | 'open' | 'overdue';

/** The status `inactive` shows in the assignee chooser, and selects open items only. */
export function getStatusValue({ status }: ItemFilter): StatusValue {
  return status === 'inactive' ? 'open' : (status ?? 'all');
}

export function applyStatus(filter: ItemFilter, status: StatusValue): ItemFilter {
  return status === 'all' ? omit(filter, ['status']) : { ...filter, status };
}

export function getStateValue({ stateId, stateCategory }: ItemFilter): string {
  return stateId ?? stateCategory ?? ANY_VALUE;
}

/** `value` is a state id within a project, and a state category across projects. */
export function applyState(filter: ItemFilter, value: string): ItemFilter {
  if (value === ANY_VALUE) {
    return omit(filter, ['stateId', 'stateCategory']);
  }
  return filter.projectId === null
    ? { ...filter, stateCategory: STATE_CATEGORIES.find(category => category === value) }
    : { ...filter, stateId: value };
}

export function getAssigneeValue({ status, assigneeId }: ItemFilter): string {
  return status === 'inactive' ? INACTIVE_VALUE : (assigneeId ?? ANY_VALUE);
}

export function applyAssignee(filter: ItemFilter, value: string): ItemFilter {
  const anyoneFilter = applyStatus(omit(filter, ['assigneeId']), getStatusValue(filter));
  if (value === INACTIVE_VALUE) {
    return { ...anyoneFilter, status: 'inactive' };
  }
  return value === ANY_VALUE ? anyoneFilter : { ...anyoneFilter, assigneeId: value };
}

export function hasConditions(filter: ItemFilter): boolean {
  return Object.keys(omit(filter, ['projectId'])).length > 0;
}
