import { Platform } from 'react-native';

/** Defines a suite in the Jest project of `platform` only. */
export function describeOnPlatform(platform: 'android' | 'ios', defineTests: () => void) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
