import type { AppThunk } from '../store/createStore';
import { coalescedWritesQueued } from '../store/slices/coalescedWrites';
import { toastShown } from '../store/slices/toast';

function setShareDismissed(shareId: string, isDismissed: boolean) {
  return coalescedWritesQueued([
    { kind: 'setting', group: 'dismissedShares', name: shareId, value: isDismissed },
  ]);
}

/** Removes a share from Shared with me on every device, and offers Undo. */
export function dismissShare(shareId: string): AppThunk {
  return dispatch => {
    dispatch(setShareDismissed(shareId, true));
    dispatch(
      toastShown({
        message: 'Share dismissed',
        button: { label: 'Undo', action: setShareDismissed(shareId, false) },
      }),
    );
  };
}
