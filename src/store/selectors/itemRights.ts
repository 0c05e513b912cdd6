import { ERROR_MESSAGES } from '../../../domain/errors';
import { canManageProject, canUpdateItem } from '../../../domain/rights';
import type { RootState } from '../rootReducer';
import { selectIsOnline } from './device';
import { selectProject } from './directory';
import { selectItem, selectItemDenial } from './items';
import { selectProfile } from './session';

/** `edit` is an in-line edit. */
export type ItemAction = 'route' | 'reject' | 'share' | 'logTime' | 'edit' | 'comment' | 'delete';

const UPDATE_ACTIONS: ItemAction[] = ['route', 'reject', 'edit'];
const ONLINE_ACTIONS: ItemAction[] = ['route', 'reject', 'share', 'delete'];

/** Why the user cannot take `action` on the item now, or null if they can. */
export function selectItemActionBlocker(
  state: RootState,
  itemId: string,
  action: ItemAction,
): string | null {
  const user = selectProfile(state);
  const item = selectItem(state, itemId);
  const project = selectProject(state, item?.projectId);

  if (!user || !item || !project) {
    return selectItemDenial(state, itemId) === 'deleted'
      ? ERROR_MESSAGES.notFound
      : ERROR_MESSAGES.noAccess;
  }
  if (project.archived) {
    return ERROR_MESSAGES.archived;
  }
  if (UPDATE_ACTIONS.includes(action) && !canUpdateItem(user, project, item)) {
    return `Only the assignee or a project lead can ${action} this item.`;
  }
  if (action === 'delete' && !canManageProject(user, project)) {
    return 'Only a project lead can delete this item.';
  }
  if (ONLINE_ACTIONS.includes(action) && !selectIsOnline(state)) {
    return `You need a connection to ${action} this item.`;
  }
  return null;
}
