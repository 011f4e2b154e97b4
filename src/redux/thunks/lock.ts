import {containsInstant, endLock, getLockWindow} from '../../domain/lockPlan';
import {advanceState} from '../reconciler/advanceState';
import {selectRecentNights} from '../selectors/nights';
import {nightsChanged} from '../slices/nights';
import type {AppThunk} from '../types';

/** Ends every running lock and notes the unlock on its night. */
export const unlockForEmergency = (): AppThunk => (dispatch, getState) => {
  dispatch(advanceState());
  const state = getState();
  const {now} = state.device;
  const saved = selectRecentNights(state)
    .filter(night => containsInstant(getLockWindow(night), now))
    .map(night => ({...endLock(night, now), unlockedAt: now}));
  dispatch(nightsChanged({saved}));
};
