import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import type { AlertDestination, Destination } from '../../domain/alerts/destination';
import type { StackRoute } from './routes';

export function createRouteAction({ name, params }: StackRoute): NavigationAction {
  return CommonActions.navigate(name, params);
}

/** An item is pushed, so that Back returns to what the user was doing. */
export function createDestinationAction(
  destination: Destination,
  visibleScreen: AlertDestination | null,
): NavigationAction {
  const { screen, ...params } = destination;
  if (screen === 'Notifications' || screen === 'Chats') {
    return StackActions.popTo('Tabs', { screen });
  }
  const isInView =
    screen === 'Item' &&
    visibleScreen?.screen === 'Item' &&
    visibleScreen.itemId === destination.itemId;
  return isInView ? CommonActions.navigate(screen, params) : StackActions.push(screen, params);
}
