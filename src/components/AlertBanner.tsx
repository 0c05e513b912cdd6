import type { Destination } from '../../domain/alerts/destination';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectBanner } from '../store/selectors/alerts';
import { bannerDismissed } from '../store/slices/alerts';
import { enableTrayAlerts } from '../usecases/enableTrayAlerts';
import { ItemLabel } from './ItemLabel';
import { NOTIFICATION_APPEARANCES } from './notificationAppearance';
import { Toast } from './ui';
import { useAutoDismiss } from './useAutoDismiss';

const DURATION_MS = 7000;

/** The alert that is shown while the app is in front. */
export function AlertBanner({ onOpen }: { onOpen(destination: Destination): void }) {
  const dispatch = useAppDispatch();
  const banner = useAppSelector(selectBanner);
  const permission = useAppSelector(state => state.trayPermission.current);
  const eventIds = useAppSelector(state => state.alerts.bannerEventIds);
  useAutoDismiss(eventIds.length > 0 ? eventIds : null, DURATION_MS, bannerDismissed);

  if (!banner) {
    return null;
  }

  const { kind, headline, item, detail, destination } = banner;
  const dismissBanner = () => dispatch(bannerDismissed());
  const openBanner = () => {
    dismissBanner();
    onOpen(destination);
    // The user has just acted on an alert, so the purpose of the system's prompt is clear.
    if (permission === 'undetermined') {
      dispatch(enableTrayAlerts());
    }
  };

  return (
    <Toast
      {...NOTIFICATION_APPEARANCES[kind]}
      title={headline}
      message={item ? <ItemLabel itemKey={item.key} title={item.title} /> : detail}
      detail={item ? detail : undefined}
      action={{ label: 'Open', onPress: openBanner }}
      onDismiss={dismissBanner}
    />
  );
}
