import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { toastShown, type ToastContent } from '../store/slices/toast';
import { useAppDispatch } from './useStore';

/** Leaves a saved form with a toast. `isSavedRef` is for the form's `DiscardGuard`. */
export function useCloseAfterSave() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  const closeAfterSave = (toast: ToastContent) => {
    isSavedRef.current = true;
    dispatch(toastShown(toast));
    // The user may have left while the request was running.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return { isSavedRef, closeAfterSave };
}
