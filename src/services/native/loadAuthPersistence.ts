import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Persistence} from 'firebase/auth';

/** Keeps the Firebase session in AsyncStorage. It evaluates Firebase, which a launch does not need. */
export function loadAuthPersistence(): Persistence {
  // Only Firebase's React Native build exports this function, and its types omit it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const {getReactNativePersistence} = require('firebase/auth');
  return getReactNativePersistence(AsyncStorage);
}
