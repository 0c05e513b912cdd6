import { compact, orderBy } from 'es-toolkit';
import type { CalendarDay } from './calendar';
import { formatHours } from './hours';
import { ITEM_TYPE_LABELS, PRIORITY_LABELS } from './labels';
import type { ItemChange, RouteEvent, RouteKind } from './models';
import type { Page } from './page';
import { joinWithAnd } from './text';
import { formatDayWithWeekday } from './timeText';

export type ActivityEvent = RouteEvent | ItemChange;

export interface ActivityContext {
  viewerId: string;
  itemCreatedAt: number;
  today: CalendarDay;
  getUserName(userId: string): string;
}

const ROUTE_VERBS: Record<RouteKind, string> = {
  assign: 'assigned',
  route: 'routed',
  reject: 'rejected',
};

/** Newest first. Omits events older than the end of an incomplete page, so there are no gaps. */
export function mergeActivityPages(pages: Page<ActivityEvent>[]): Page<ActivityEvent> {
  const incompletePages = pages.filter(page => page.hasMore);
  const cutoffAt = Math.max(0, ...incompletePages.map(page => page.records.at(-1)?.at ?? 0));
  const events = pages.flatMap(page => page.records).filter(event => event.at >= cutoffAt);
  return { records: orderBy(events, ['at'], ['desc']), hasMore: incompletePages.length > 0 };
}

function describeHandOver(event: RouteEvent, context: ActivityContext): string {
  const { kind, fromUserId, toUserId, state, reason, at } = event;
  const isCreation = kind === 'assign' && at === context.itemCreatedAt;
  const isSelfAssigned = toUserId === fromUserId;
  const recipient =
    toUserId === context.viewerId
      ? { name: 'you', reflexive: 'yourself' }
      : { name: context.getUserName(toUserId), reflexive: 'themselves' };

  const predicate = joinWithAnd(
    compact([
      isCreation && 'created it',
      !(isCreation && isSelfAssigned) &&
        `${ROUTE_VERBS[kind]} it to ${isSelfAssigned ? recipient.reflexive : recipient.name}`,
      kind === 'route' && state && `moved it to ${state.name}`,
    ]),
  );
  return reason ? `${predicate}: “${reason}”` : predicate;
}

function describeChange({ fields }: ItemChange, today: CalendarDay): string {
  const { title, description, type, state, priority, dueDate, estimateHours } = fields;
  return joinWithAnd(
    compact([
      title && `renamed it to “${title}”`,
      description && 'edited the description',
      type && `changed the type to ${ITEM_TYPE_LABELS[type]}`,
      state && `moved it to ${state.name}`,
      priority && `set the priority to ${PRIORITY_LABELS[priority]}`,
      dueDate && `set the due date to ${formatDayWithWeekday(dueDate, today)}`,
      dueDate === null && 'removed the due date',
      estimateHours && `set the estimate to ${formatHours(estimateHours)}`,
      estimateHours === null && 'removed the estimate',
    ]),
  );
}

/** A sentence such as "Ravi routed it to you". */
export function describeActivity(event: ActivityEvent, context: ActivityContext): string {
  const [actorId, predicate] =
    'fields' in event
      ? [event.actorId, describeChange(event, context.today)]
      : [event.fromUserId, describeHandOver(event, context)];
  return `${actorId === context.viewerId ? 'You' : context.getUserName(actorId)} ${predicate}`;
}
