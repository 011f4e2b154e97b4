import {allDataDeleted} from '../rootReducer';
import type {AppThunk} from '../types';
import {signOut} from './account';
import {dismissWindDown} from './playback';

/** Resolves with false when the system refused part of the deletion. */
export const deleteAllData =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {persistence, reconciler, crashReporter}) => {
    try {
      dispatch(dismissWindDown());
      await dispatch(signOut());
      dispatch(allDataDeleted());
      await persistence.flush();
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
