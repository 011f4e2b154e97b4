import type {AppLocker} from '../../types';

/** Android has no Screen Time API. appLocker.ios.ts is the implementation. */
export function createAppLocker(): AppLocker {
  return {
    storeWindows: () => {},
    getActivityNames: () => [],
    startActivity: () => Promise.resolve(),
    stopActivity: () => {},
    lock: () => {},
    unlock: () => {},
    clear: () => {},
  };
}
