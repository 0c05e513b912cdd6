import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { AppError } from '../../../domain/errors';
import { isAdmin } from '../../../domain/rights';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch } from '../../hooks/useStore';
import { toastShown } from '../../store/slices/toast';

/** Renders `children` for an admin, and sends anyone else Home. */
export function AdminGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasAccess = isAdmin(useProfile());
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!hasAccess && isFocused) {
      dispatch(toastShown({ message: new AppError('noAccess').message }));
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' }));
    }
  }, [dispatch, hasAccess, isFocused, navigation]);

  return hasAccess ? children : null;
}
