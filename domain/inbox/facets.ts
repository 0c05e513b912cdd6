import { sortBy, uniqBy } from 'es-toolkit';
import type { CalendarDay, Week } from '../calendar';
import { ITEM_TYPE_LABELS, PRIORITY_LABELS } from '../labels';
import type { Project, WorkItem } from '../models';
import { ITEM_TYPES, PRIORITIES, STATE_CATEGORIES } from '../models/enums';
import { foldText } from '../text';
import type { FilterFacet } from './prefs';

export interface FacetOption {
  value: string;
  label: string;
}

/** A property by which the inbox is grouped or filtered. */
export interface Facet {
  /** In display order. */
  options: FacetOption[];
  /** Runs for every item on each regrouping, so it only compares strings and reads maps. */
  getValue(item: WorkItem): string;
}

export type Facets = Record<FilterFacet | 'due', Facet>;

export const FACET_LABELS: Record<keyof Facets, string> = {
  project: 'Project',
  state: 'State',
  priority: 'Priority',
  type: 'Type',
  due: 'Due date',
};

export const DUE_LABELS = {
  overdue: 'Overdue',
  today: 'Today',
  thisWeek: 'This week',
  later: 'Later',
  noDate: 'No due date',
};

export interface InboxCalendar {
  today: CalendarDay;
  week: Week;
}

function getDueGroup(
  { dueDate }: WorkItem,
  { today, week }: InboxCalendar,
): keyof typeof DUE_LABELS {
  if (dueDate === null) {
    return 'noDate';
  }
  if (dueDate <= today) {
    return dueDate === today ? 'today' : 'overdue';
  }
  return dueDate <= week.lastDay ? 'thisWeek' : 'later';
}

/** State ids are unique only within a project, so states that share a name count as one. */
function createStateFacet(projects: Project[]): Facet {
  const openStates = sortBy(
    projects.flatMap(project => project.states).filter(state => state.category !== 'done'),
    [state => STATE_CATEGORIES.indexOf(state.category), 'order'],
  );
  const valuesByProjectId = new Map(
    projects.map(project => [
      project.id,
      new Map(project.states.map(state => [state.id, foldText(state.name)])),
    ]),
  );
  return {
    options: uniqBy(
      openStates.map(state => ({ value: foldText(state.name), label: state.name })),
      option => option.value,
    ),
    getValue: item => valuesByProjectId.get(item.projectId)?.get(item.stateId) ?? '',
  };
}

/** `projects` are in display order. */
export function createFacets(projects: Project[], calendar: InboxCalendar): Facets {
  return {
    project: {
      options: projects.map(project => ({ value: project.id, label: project.name })),
      getValue: item => item.projectId,
    },
    state: createStateFacet(projects),
    priority: {
      options: PRIORITIES.map(value => ({ value, label: PRIORITY_LABELS[value] })).reverse(),
      getValue: item => item.priority,
    },
    type: {
      options: ITEM_TYPES.map(value => ({ value, label: ITEM_TYPE_LABELS[value] })),
      getValue: item => item.type,
    },
    due: {
      options: Object.entries(DUE_LABELS).map(([value, label]) => ({ value, label })),
      getValue: item => getDueGroup(item, calendar),
    },
  };
}
