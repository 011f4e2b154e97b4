import {getReachedMilestoneKinds} from '../../domain/streak';
import {selectIsPremium} from '../selectors/entitlement';
import {selectMilestones, selectProgressSummary} from '../selectors/progress';
import {milestonesCelebrated, milestonesEarned} from '../slices/milestones';
import type {AppThunk} from '../types';

/** Records each reached milestone once. Dispatches nothing when none is new. */
export function awardMilestones(): AppThunk<void> {
  return (dispatch, getState, {clock}) => {
    const milestones = selectMilestones(getState());
    const kinds = getReachedMilestoneKinds(
      selectProgressSummary(getState()),
    ).filter(kind => !milestones.some(milestone => milestone.kind === kind));
    if (kinds.length > 0) {
      dispatch(milestonesEarned({kinds, earnedAt: clock.now().toISOString()}));
      // A free user's milestones are locked, and would be stale news after an upgrade.
      if (!selectIsPremium(getState())) {
        dispatch(milestonesCelebrated());
      }
    }
  };
}
