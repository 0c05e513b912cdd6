import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>;

/** Uses a named instance, because only its `setMany` is atomic. */
export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('intray');
}
