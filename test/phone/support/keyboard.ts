import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { PHONE_METRICS } from './phoneMetrics';

export const KEYBOARD_HEIGHT = 336;

const { frame } = PHONE_METRICS;

async function emitKeyboardEvents(transition: 'Show' | 'Hide', height: number) {
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  const endCoordinates = { screenX: 0, screenY: frame.height - height, width: frame.width, height };
  await act(async () => {
    phases.forEach(phase =>
      DeviceEventEmitter.emit(`keyboard${phase}${transition}`, { endCoordinates }),
    );
  });
}

/** Lays out each `KeyboardAvoidingView` over the whole window, and emits the platform's events. */
export async function showKeyboard() {
  await act(async () => {
    for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
      view.children[0].props.onLayout({ persist() {}, nativeEvent: { layout: frame } });
    }
  });
  await emitKeyboardEvents('Show', KEYBOARD_HEIGHT);
}

export const hideKeyboard = () => emitKeyboardEvents('Hide', 0);

export function findAncestor(element, type) {
  return element.type === type ? element : findAncestor(element.parent, type);
}

/** The `paddingBottom` of the root view of the nearest `type` component around `element`. */
export function getBottomPadding(element, type) {
  return StyleSheet.flatten(findAncestor(element, type).children[0].props.style).paddingBottom;
}
