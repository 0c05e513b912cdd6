import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ERROR_MESSAGES } from '../../domain/errors';
import { useAppDispatch } from '../hooks/useStore';
import { toastShown } from '../store/slices/toast';

interface AccessGateProps {
  hasAccess: boolean;
  children: ReactNode;
}

/** Renders `children` while `hasAccess` holds, and otherwise sends the user Home. */
export function AccessGate({ hasAccess, children }: AccessGateProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!hasAccess && isFocused) {
      dispatch(toastShown({ message: ERROR_MESSAGES.noAccess }));
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' }));
    }
  }, [dispatch, hasAccess, isFocused, navigation]);

  return hasAccess ? children : null;
}
