import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {IsoInstant, Milestone, MilestoneKind} from '../../domain/types';

const initialState: Milestone[] = [];

export const milestonesSlice = createSlice({
  name: 'milestones',
  initialState,
  reducers: {
    milestonesEarned(
      milestones,
      action: PayloadAction<{kinds: MilestoneKind[]; earnedAt: IsoInstant}>,
    ) {
      const {kinds, earnedAt} = action.payload;
      for (const kind of kinds) {
        milestones.push({id: kind, kind, earnedAt, celebrated: false});
      }
    },
    /** Marks every milestone, so those earned together share one celebration. */
    milestonesCelebrated(milestones) {
      for (const milestone of milestones) {
        milestone.celebrated = true;
      }
    },
  },
});

export const {milestonesEarned, milestonesCelebrated} = milestonesSlice.actions;
