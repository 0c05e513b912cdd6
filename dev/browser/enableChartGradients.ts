import { Platform } from 'react-native';

// react-native-gifted-charts throws at import when it finds no native gradient package, unless
// the React Native version is one with built-in CSS gradients.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });
