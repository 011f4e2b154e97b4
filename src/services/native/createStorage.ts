import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../types';

/** AsyncStorage rejects a batch write with an array of errors. */
function throwFirstError([error]: Error[]): never {
  throw error;
}

export function createStorage(): KeyValueStorage {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),

    multiGet: keys => AsyncStorage.multiGet(keys),

    async multiSet(rows) {
      // AsyncStorage throws when `rows` is empty.
      if (rows.length > 0) {
        await AsyncStorage.multiSet(rows).catch(throwFirstError);
      }
    },

    multiRemove: keys => AsyncStorage.multiRemove(keys).catch(throwFirstError),
  };
}
