import type { ItemType, Priority, WorkflowState } from '../../domain/models';
import type { SampleUserName } from './users';

/** One action on an item. In a chat `text`, `@` and a display name make a mention. */
export type SampleAction = { actor: SampleUserName } & (
  | { type: 'chat' | 'comment' | 'status'; text: string }
  | { type: 'route' | 'reject' | 'share'; recipient: SampleUserName; text: string }
  | { type: 'move'; stateId: string }
  | { type: 'logTime'; hours: number; daysAgo: number; text?: string }
  | { type: 'pin' | 'open' }
);

export interface SampleItem {
  title: string;
  description: string;
  type?: ItemType;
  priority?: Priority;
  assignee: SampleUserName;
  dueInDays?: number;
  estimateHours?: number;
  actions?: SampleAction[];
}

export interface SampleProject {
  key: string;
  name: string;
  /** Creates the project and its items. */
  lead: SampleUserName;
  members: SampleUserName[];
  /** Replaces the default workflow. */
  states?: Omit<WorkflowState, 'order'>[];
  items: SampleItem[];
}
