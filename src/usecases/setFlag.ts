import { LIMITS } from '../../domain/limits';
import type { FlagGroup } from '../../domain/models';
import { formatCount } from '../../domain/text';
import type { AppThunk } from '../store/createStore';
import { selectSettings } from '../store/selectors/settings';
import { coalescedWritesQueued } from '../store/slices/coalescedWrites';
import { toastShown } from '../store/slices/toast';

const LIMIT_MESSAGES: Record<FlagGroup, string> = {
  mutedItems: `You can mute up to ${formatCount(LIMITS.flagsPerUser, 'item')}. Unmute one first.`,
  dismissedShares: `You can dismiss up to ${formatCount(LIMITS.flagsPerUser, 'share')}.`,
};

/** Does not check the limit. */
export function queueFlagWrite(group: FlagGroup, id: string, value: boolean) {
  return coalescedWritesQueued([{ kind: 'setting', group, name: id, value }]);
}

/** Queues the change and returns true, or says that the group is full and returns false. */
export function setFlag(group: FlagGroup, id: string, value: boolean): AppThunk<boolean> {
  return (dispatch, getState) => {
    const flags = { ...selectSettings(getState())[group], [id]: value };
    if (value && Object.values(flags).filter(Boolean).length > LIMITS.flagsPerUser) {
      dispatch(toastShown({ message: LIMIT_MESSAGES[group] }));
      return false;
    }
    dispatch(queueFlagWrite(group, id, value));
    return true;
  };
}
