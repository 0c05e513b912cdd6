import type { Destination } from '../../domain/alerts/destination';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { toastDismissed } from '../store/slices/toast';
import { Toast } from './ui';
import { useAutoDismiss } from './useAutoDismiss';

const DURATION_MS = 5000;
const DURATION_WITH_BUTTON_MS = 8000;

export function ToastHost({ onOpen }: { onOpen(destination: Destination): void }) {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast.current);
  useAutoDismiss(toast, toast?.button ? DURATION_WITH_BUTTON_MS : DURATION_MS, toastDismissed);

  if (!toast) {
    return null;
  }
  const { message, button } = toast;
  const dismissToast = () => dispatch(toastDismissed());
  const action = button && {
    label: button.label,
    onPress: () => {
      dismissToast();
      if ('action' in button) {
        dispatch(button.action);
      } else {
        onOpen(button.destination);
      }
    },
  };
  return <Toast message={message} action={action} onDismiss={dismissToast} />;
}
