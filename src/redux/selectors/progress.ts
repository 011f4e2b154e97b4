import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {EMPTY_SUMMARY, extendSummary} from '../../domain/streak';
import type {Milestone, MilestoneKind} from '../../domain/types';
import type {RootState} from '../types';

// An unchanged year keeps its array, so only the year that changed is read again.
const extendSummaryByYear = weakMapMemoize(extendSummary);

export const selectProgressSummary = createSelector(
  [(state: RootState) => state.nights.recordedByYear],
  // The keys are integer-like, so `Object.values` returns the years in ascending order.
  recordedByYear =>
    Object.values(recordedByYear).reduce(
      (summary, nights) => extendSummaryByYear(summary, nights),
      EMPTY_SUMMARY,
    ),
);

export function selectCurrentStreak(state: RootState): number {
  return selectProgressSummary(state).currentStreak;
}

export function selectMilestones(state: RootState): Milestone[] {
  return state.milestones;
}

/** Returns the kind of the latest milestone that has not been celebrated, or null. */
export function selectUncelebratedMilestone(
  state: RootState,
): MilestoneKind | null {
  return (
    state.milestones.filter(milestone => !milestone.celebrated).at(-1)?.kind ??
    null
  );
}
