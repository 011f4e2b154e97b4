import type {IsoInstant} from '../../domain/types';
import {selectFormatter} from '../selectors/device';
import {selectLockedUntil, selectLockPlan} from '../selectors/plans';
import type {AppThunk} from '../types';

/** Stores the windows, re-registers only the activities that changed, and applies the current state. */
export const applyLockPlan =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {appLocker, t}) => {
    const state = getState();
    const {windows, activities} = selectLockPlan(state);
    const getShieldTitle = (endAt: IsoInstant): string =>
      t('lock.shieldTitle', {time: selectFormatter(state).formatTime(endAt)});

    // The windows go first: starting or stopping an activity makes the monitor evaluate them.
    appLocker.storeWindows(
      windows.map(window => ({
        ...window,
        shieldTitle: getShieldTitle(window.endAt),
      })),
    );
    const lockedUntil = selectLockedUntil(state);
    if (lockedUntil === null) {
      appLocker.unlock();
    } else {
      appLocker.lock(getShieldTitle(lockedUntil));
    }

    const registeredNames = appLocker.getActivityNames();
    for (const name of registeredNames) {
      if (!activities.some(activity => activity.name === name)) {
        appLocker.stopActivity(name);
      }
    }
    const isAuthorized = state.device.permissions.screenTime === 'granted';
    for (const activity of activities) {
      if (isAuthorized && !registeredNames.includes(activity.name)) {
        await appLocker.startActivity(activity);
      }
    }
  };
