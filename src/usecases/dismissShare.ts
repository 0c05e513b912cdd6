import type { AppThunk } from '../store/createStore';
import { toastShown } from '../store/slices/toast';
import { queueFlagWrite, setFlag } from './setFlag';

/** Removes a share from Shared with me on every device, and offers Undo. */
export function dismissShare(shareId: string): AppThunk {
  return dispatch => {
    if (dispatch(setFlag('dismissedShares', shareId, true))) {
      const action = queueFlagWrite('dismissedShares', shareId, false);
      dispatch(toastShown({ message: 'Share dismissed', button: { label: 'Undo', action } }));
    }
  };
}
