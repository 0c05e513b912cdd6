import { toastShown } from '../store/slices/toast';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Returns a function that puts `text` on the clipboard and confirms it in a toast. */
export function useCopyText() {
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  return (text: string, message = 'Copied') => {
    clipboard.setString(text);
    dispatch(toastShown({ message }));
  };
}
