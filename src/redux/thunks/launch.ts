import {selectIsStorageReady} from '../selectors/device';
import {foregroundChanged, storageStatusChanged} from '../slices/device';
import type {AppThunk} from '../types';
import {handleNotificationPress} from './alarm';
import {readPermissions, RECONCILED_PERMISSIONS} from './permissions';
import {subscribeToPlayback} from './playback';

/** Reconciles and rereads the permissions. Does nothing until storage has been read. */
export const refreshDevice =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {reconciler}) => {
    if (selectIsStorageReady(getState())) {
      await Promise.all([
        reconciler.reconcileDevice(),
        dispatch(readPermissions(RECONCILED_PERMISSIONS)),
      ]);
    }
  };

/** Reads storage and, when that succeeds, starts the reconciler. */
export const loadStoredData =
  (options = {quarantineCorruptRows: false}): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {persistence, reconciler}) => {
    const [isLoaded] = await Promise.all([
      persistence.load(options),
      dispatch(readPermissions(RECONCILED_PERMISSIONS)),
    ]);
    if (isLoaded) {
      const firstRun = reconciler.start();
      dispatch(storageStatusChanged('ready'));
      await firstRun;
    }
  };

/** Runs once per process, with or without a screen. */
export const launchApp =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, {lifecycle, notifier}) => {
    dispatch(foregroundChanged(lifecycle.isForeground()));
    dispatch(subscribeToPlayback());
    const loading = dispatch(loadStoredData());

    lifecycle.onChange(isForeground => {
      dispatch(foregroundChanged(isForeground));
      void dispatch(refreshDevice());
    });
    notifier.onEvent(async event => {
      await loading;
      if (event.type === 'pressed' && selectIsStorageReady(getState())) {
        dispatch(handleNotificationPress());
      }
      await dispatch(refreshDevice());
    });
    return loading;
  };
