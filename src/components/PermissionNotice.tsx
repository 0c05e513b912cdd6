import type { StyleProp, ViewStyle } from 'react-native';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { enableTrayAlerts } from '../usecases/enableTrayAlerts';
import { Notice } from './ui';

const NOTICES = {
  undetermined: {
    kind: 'info',
    icon: 'notifications-outline',
    title: 'Know when work is handed to you',
    message: 'Allow notifications to hear about assignments and mentions outside Intray too.',
    actionLabel: 'Allow notifications',
  },
  denied: {
    kind: 'warning',
    icon: 'notifications-off-outline',
    title: 'Notifications are off on this phone',
    message: 'You still get them inside Intray.',
    actionLabel: 'Open system settings',
  },
} as const;

/** Leads to the notification permission while it is not granted. */
export function PermissionNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(state => state.trayPermission.current);
  if (permission === null || permission === 'granted') {
    return null;
  }
  const { actionLabel, ...notice } = NOTICES[permission];
  const action = { label: actionLabel, onPress: () => dispatch(enableTrayAlerts()) };
  return <Notice {...notice} action={action} style={style} />;
}
