import {
  advanceNight,
  findRezonedNight,
  getDueNights,
} from '../../domain/advanceNights';
import {getTestAlarmTimeout} from '../../domain/testRun';
import type {Night} from '../../domain/types';
import {planUpcomingNights} from '../../domain/upcomingNights';
import {
  selectPlanningInput,
  selectRecentNights,
  selectRingingNight,
} from '../selectors/nights';
import {rezonedNightChanged} from '../slices/alarm';
import {deviceRead} from '../slices/device';
import {nightsChanged, upcomingNightsPlanned} from '../slices/nights';
import {settingsChanged} from '../slices/settings';
import {testAlarmEnded, testRunEnded} from '../slices/testRun';
import {awardMilestones} from '../thunks/milestones';
import {dismissWindDown} from '../thunks/playback';
import type {AppThunk} from '../types';

const advanceNights = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const context = {
    now: state.device.now,
    scheduleIds: state.schedules.map(schedule => schedule.id),
    playingNightId: state.playback.session?.nightId ?? null,
  };
  const recentNights = selectRecentNights(state);
  const dueNights = getDueNights(state.nights.upcoming, context.now);
  const rezonedNight = findRezonedNight(state.nights.upcoming, context.now);
  if (rezonedNight) {
    dispatch(rezonedNightChanged(rezonedNight));
  }
  const saved: Night[] = [];
  const removed: Night[] = [];
  for (const night of [...recentNights, ...dueNights]) {
    const advanced = advanceNight(night, context);
    if (advanced === null) {
      removed.push(night);
    } else if (advanced !== night || dueNights.includes(night)) {
      saved.push(advanced);
    }
  }
  if (saved.length > 0 || removed.length > 0) {
    dispatch(nightsChanged({saved, removed}));
  }
};

const planNights = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const upcoming = planUpcomingNights(
    selectPlanningInput(state),
    new Date(state.device.now),
  );
  // An equal plan keeps its identity, so nothing is rendered or written.
  if (JSON.stringify(upcoming) !== JSON.stringify(state.nights.upcoming)) {
    dispatch(upcomingNightsPlanned(upcoming));
  }
};

/** A real alarm ends a test run; an unanswered test alarm times out. */
const advanceTestRun = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  if (state.testRun === null) {
    return;
  }
  if (selectRingingNight(state)) {
    dispatch(testRunEnded());
  } else if (state.device.now >= getTestAlarmTimeout(state.testRun)) {
    dispatch(testAlarmEnded());
  }
};

/** Ends a wind-down that a new alarm interrupts or whose night timed out. */
const advanceWindDown = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const {session} = state.playback;
  if (session === null) {
    return;
  }
  const hasTimedOut =
    session.nightId !== null &&
    session.status !== 'finished' &&
    !state.nights.inProgress.some(night => night.id === session.nightId);
  if (hasTimedOut || selectRingingNight(state)) {
    dispatch(dismissWindDown());
  }
};

/** An alarm that rings during an abandoned onboarding must reach the screen. */
const advanceOnboarding = (): AppThunk => (dispatch, getState) => {
  if (selectRingingNight(getState())) {
    dispatch(settingsChanged({onboarded: true}));
  }
};

/** Brings the state up to the clock. Synchronous and idempotent; it schedules nothing. */
export const advanceState =
  (): AppThunk =>
  (dispatch, _getState, {clock, deviceSettings}) => {
    dispatch(
      deviceRead({
        now: clock.now().toISOString(),
        locale: deviceSettings.getLocaleSettings(),
      }),
    );
    dispatch(advanceNights());
    dispatch(planNights());
    dispatch(advanceOnboarding());
    dispatch(advanceTestRun());
    dispatch(advanceWindDown());
    dispatch(awardMilestones());
  };
