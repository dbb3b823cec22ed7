import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiRemove'
>;

/** Returns the prefix of every storage key that belongs to `userId`. */
export function getUserKeyPrefix(userId: string): string {
  return `gallwise/users/${userId}/`;
}
