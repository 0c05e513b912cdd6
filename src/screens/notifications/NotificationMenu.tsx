import type { ItemNotification } from '../../../domain/models';
import { getNotificationHeadline } from '../../../domain/notificationText';
import { ItemLabel } from '../../components/ItemLabel';
import { getMuteToggle } from '../../components/muteToggle';
import { ActionSheet, type SheetAction } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsMuted } from '../../store/selectors/settings';
import { setItemMuted } from '../../usecases/setItemMuted';
import { setNotificationsRead } from '../../usecases/setNotificationsRead';
import { getReadToggle } from './readToggle';

interface NotificationMenuProps {
  /** Null hides the menu. */
  notification: ItemNotification | null;
  onClose(): void;
}

export function NotificationMenu({ notification, onClose }: NotificationMenuProps) {
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector(
    state => notification !== null && selectIsMuted(state, notification.itemId),
  );
  const muteToggle = getMuteToggle(isMuted);

  const listActions = ({ id, read, itemId, itemKey }: ItemNotification): SheetAction[] => [
    { ...getReadToggle(read), onPress: () => dispatch(setNotificationsRead([id], !read)) },
    {
      label: `${muteToggle.label} ${itemKey}`,
      icon: muteToggle.icon,
      onPress: () => dispatch(setItemMuted(itemId, !isMuted)),
    },
  ];

  return (
    <ActionSheet
      isVisible={notification !== null}
      title={notification ? getNotificationHeadline(notification) : ''}
      subtitle={
        notification && <ItemLabel itemKey={notification.itemKey} title={notification.itemTitle} />
      }
      actions={notification ? listActions(notification) : []}
      onClose={onClose}
    />
  );
}
