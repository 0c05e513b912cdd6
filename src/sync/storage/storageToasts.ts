import { toastShown } from '../../store/slices/toast';

export const READ_FAILURE_TOAST = toastShown({
  message: 'Some data saved on this phone could not be read.',
});

export const WRITE_FAILURE_TOAST = toastShown({
  message: 'Intray cannot save to this phone. Free up some space to keep unsent work safe.',
});
