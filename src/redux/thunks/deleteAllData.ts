import {allDataDeleted} from '../rootReducer';
import type {AppThunk} from '../types';
import {signOut} from './account';
import {dismissWindDown} from './playback';

/** Resolves with false when the system refused part of the deletion. */
export const deleteAllData =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {persistence, reconciler, crashReporter}) => {
    try {
      // Tried before the reset, which unmounts the screen that reports a failure.
      await persistence.removeAllRows();
      dispatch(dismissWindDown());
      await dispatch(signOut());
      dispatch(allDataDeleted());
      await persistence.flush();
      // The second removal covers rows that were written since the first.
      await Promise.all([
        persistence.removeAllRows(),
        reconciler.clearDevice(),
      ]);
      return true;
    } catch (error) {
      crashReporter.captureError(error);
      return false;
    }
  };
