import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import {
  parseLinkDestination,
  parseAlertDestination,
  type Destination,
} from '../../domain/alerts/destination';
import { useHasOpenModal } from '../components/ui/OpenModals';
import { useServices } from '../hooks/useServices';
import { useAppDispatch } from '../hooks/useStore';
import { visibleScreenChanged } from '../store/slices/alerts';
import { createDestinationAction } from './createDestinationAction';

export type ContainerRef = NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;

/**
 * Opens the destinations of pressed alerts and of links. The latest one waits for `canNavigate`,
 * which covers a cold start and signing in, and for any open modal to close.
 */
export function useDestinations(containerRef: ContainerRef, canNavigate: boolean) {
  const dispatch = useAppDispatch();
  const { device, tray } = useServices();
  const hasOpenModal = useHasOpenModal();
  const [pendingDestination, setPendingDestination] = useState<Destination | null>(null);

  const getVisibleScreen = useCallback(() => {
    const route = containerRef.isReady() ? containerRef.getCurrentRoute() : undefined;
    // An item is in view on any of its tabs.
    return parseAlertDestination({ ...route?.params, screen: route?.name, tab: undefined });
  }, [containerRef]);

  const openDestination = useCallback(
    (destination: Destination | null) => setPendingDestination(pending => destination ?? pending),
    [],
  );

  useEffect(
    () => tray.onPress(payload => openDestination(parseAlertDestination(payload))),
    [tray, openDestination],
  );
  useEffect(
    () => device.onLinkOpen(url => openDestination(parseLinkDestination(url))),
    [device, openDestination],
  );

  useEffect(() => {
    if (canNavigate && !hasOpenModal && pendingDestination) {
      containerRef.dispatch(createDestinationAction(pendingDestination, getVisibleScreen()));
      setPendingDestination(null);
    }
  }, [canNavigate, hasOpenModal, pendingDestination, containerRef, getVisibleScreen]);

  useEffect(() => {
    const reportVisibleScreen = () => dispatch(visibleScreenChanged(getVisibleScreen()));
    reportVisibleScreen();
    return containerRef.addListener('state', reportVisibleScreen);
  }, [containerRef, dispatch, getVisibleScreen]);

  return openDestination;
}
