import type { AppThunk } from '../store/createStore';
import { toastShown } from '../store/slices/toast';
import { trayPermissionRead } from '../store/slices/trayPermission';

/** Shows the system's permission prompt or, once that has been denied, the system's settings. */
export function enableTrayAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { tray } }) => {
    try {
      if (getState().trayPermission.current === 'denied') {
        await tray.openSystemSettings();
      } else {
        await tray.requestPermission();
      }
      dispatch(trayPermissionRead(await tray.getPermission()));
    } catch {
      dispatch(
        toastShown({ message: 'Turn on notifications for Intray in your phone’s settings.' }),
      );
    }
  };
}
