import {
  blockSelection,
  getActivities,
  resetBlocks,
  startMonitoring,
  stopMonitoring,
  userDefaultsClear,
  userDefaultsRemove,
  userDefaultsSet,
} from 'react-native-device-activity';
import type {AppLocker, ShieldWindow} from '../../types';
import {SELECTION_ID, SHIELD_TITLE_KEY, WINDOWS_KEY} from './appGroup';

/** Returns the JSON that LockWindow.swift decodes, with instants in epoch milliseconds. */
function serializeWindows(windows: ShieldWindow[]): string {
  return JSON.stringify(
    windows.map(({startAt, endAt, shieldTitle}) => ({
      startAt: Date.parse(startAt),
      endAt: Date.parse(endAt),
      shieldTitle,
    })),
  );
}

export function createAppLocker(): AppLocker {
  return {
    storeWindows(windows) {
      userDefaultsSet(WINDOWS_KEY, serializeWindows(windows));
    },

    getActivityNames: () => getActivities(),

    startActivity: ({name, start, end}) =>
      startMonitoring(
        name,
        {intervalStart: start, intervalEnd: end, repeats: true},
        [],
      ),

    stopActivity: name => stopMonitoring([name]),

    lock(shieldTitle) {
      userDefaultsSet(SHIELD_TITLE_KEY, shieldTitle);
      // blockSelection adds to the previous blocklist, which may hold deselected apps.
      resetBlocks();
      blockSelection({activitySelectionId: SELECTION_ID});
    },

    unlock: () => resetBlocks(),

    clear() {
      // The windows go first, so that a monitor callback during the cleanup cannot lock again.
      userDefaultsRemove(WINDOWS_KEY);
      stopMonitoring();
      resetBlocks();
      userDefaultsClear();
    },
  };
}
