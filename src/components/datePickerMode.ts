import { Platform } from 'react-native';

/**
 * Android's date picker is a dialog that reports one confirmed day. An inline calendar reports
 * every change, its month wheel's too, so it needs a confirm button.
 */
export const IS_DATE_PICKER_DIALOG = Platform.OS === 'android';
