import {createSelector} from '@reduxjs/toolkit';
import {getTrend, getVisibleHistory} from '../../domain/history';
import type {RootState} from '../types';
import {selectIsPremium} from './entitlement';

export const selectVisibleHistory = createSelector(
  [(state: RootState) => state.nights.recordedByYear, selectIsPremium],
  (recordedByYear, isPremium) =>
    getVisibleHistory(
      Object.values(recordedByYear).flat().reverse(),
      isPremium,
    ),
);

/** Derived from the visible nights only, so it reveals nothing behind the upsell. */
export const selectTrend = createSelector([selectVisibleHistory], history =>
  getTrend(history.nights),
);
