import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** The real implementation is AsyncStorage itself. */
export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'multiSet' | 'multiRemove'
>;
