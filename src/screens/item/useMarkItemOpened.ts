import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { WorkItem } from '../../../domain/models';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsForeground } from '../../store/selectors/device';
import { selectUnreadNotifications } from '../../store/selectors/notifications';
import { markItemOpened } from '../../usecases/markItemOpened';

/** Marks `item` opened while it is in view, and again at each new assignment or notification. */
export function useMarkItemOpened(item: WorkItem) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const unreadCount = useAppSelector(
    state => selectUnreadNotifications(state).filter(({ itemId }) => itemId === item.id).length,
  );
  const markCurrentItemOpened = useEffectEvent(() => dispatch(markItemOpened(item)));

  useEffect(() => {
    if (isFocused && isForeground) {
      markCurrentItemOpened();
    }
  }, [isFocused, isForeground, item.assignedAt, unreadCount]);
}
