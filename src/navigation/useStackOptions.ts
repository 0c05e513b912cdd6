import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from '../theme';

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
