import {getNightOutcome} from './night';
import {MILESTONE_KINDS, type MilestoneKind, type Night} from './types';

interface ProgressSummary {
  currentStreak: number;
  bestStreak: number;
  /** Nights in state `done`, on time or late. */
  doneCount: number;
}

export const EMPTY_SUMMARY: ProgressSummary = {
  currentStreak: 0,
  bestStreak: 0,
  doneCount: 0,
};

export const MILESTONE_RULES: Record<
  MilestoneKind,
  {measure: 'bestStreak' | 'doneCount'; target: number}
> = {
  streak3: {measure: 'bestStreak', target: 3},
  streak7: {measure: 'bestStreak', target: 7},
  nights10: {measure: 'doneCount', target: 10},
  streak30: {measure: 'bestStreak', target: 30},
  nights50: {measure: 'doneCount', target: 50},
};

/**
 * Returns `summary` continued through `nights` (oldest first). A late or missed night
 * ends the streak; a skipped, paused or unresolved night changes nothing.
 */
export function extendSummary(
  summary: ProgressSummary,
  nights: readonly Night[],
): ProgressSummary {
  let {currentStreak, bestStreak, doneCount} = summary;
  for (const night of nights) {
    switch (getNightOutcome(night)) {
      case 'onTime':
        currentStreak += 1;
        bestStreak = Math.max(bestStreak, currentStreak);
        doneCount += 1;
        break;
      case 'late':
        currentStreak = 0;
        doneCount += 1;
        break;
      case 'missed':
        currentStreak = 0;
        break;
    }
  }
  return {currentStreak, bestStreak, doneCount};
}

export function getReachedMilestoneKinds(
  summary: ProgressSummary,
): MilestoneKind[] {
  return MILESTONE_KINDS.filter(kind => {
    const {measure, target} = MILESTONE_RULES[kind];
    return summary[measure] >= target;
  });
}
