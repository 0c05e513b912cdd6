import { noop } from 'es-toolkit';
import { AppRegistry } from 'react-native';

/**
 * Registers the headless task that MainActivity.kt starts to keep timers running in the background.
 * The task never settles: its native timeout ends it.
 */
export function registerBackgroundTimerTask(): void {
  AppRegistry.registerHeadlessTask('BackgroundTimers', () => () => new Promise(noop));
}
