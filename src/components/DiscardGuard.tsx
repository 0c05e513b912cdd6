import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type RefObject } from 'react';
import { ConfirmDialog } from './ui';

interface DiscardGuardProps {
  isDirty: boolean;
  /** Set to true just before leaving after a save, when `isDirty` has not re-rendered yet. */
  isSavedRef: RefObject<boolean>;
}

/** Asks before the screen closes with unsaved input. */
export function DiscardGuard({ isDirty, isSavedRef }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) =>
    isSavedRef.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  // iOS can freeze when a modal opens while it is cancelling a back swipe.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isDirty });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isDirty, navigation]);

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDanger
      title="Discard what you typed?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
