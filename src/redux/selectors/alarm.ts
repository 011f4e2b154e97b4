import {getRingInstant} from '../../domain/night';
import type {IsoInstant} from '../../domain/types';
import type {RootState} from '../types';
import {selectCheckInNight, selectRingingNight} from './nights';

/** The part of the night that decides which screen is on top. */
export type NightPhase = 'idle' | 'checkInAvailable' | 'alarm' | 'windDown';

export function selectIsTestRinging(state: RootState): boolean {
  const {testRun, device} = state;
  return (
    testRun !== null && !testRun.isAlarmOver && testRun.ringAt <= device.now
  );
}

/** The latest ring of the ringing night or test run; null when nothing rings. */
export function selectLatestRing(state: RootState): IsoInstant | null {
  const night = selectRingingNight(state);
  if (night) {
    return getRingInstant(night, night.alarmRepeats);
  }
  return state.testRun && selectIsTestRinging(state)
    ? state.testRun.ringAt
    : null;
}

export function selectNightPhase(state: RootState): NightPhase {
  if (state.playback.session) {
    return 'windDown';
  }
  const latestRing = selectLatestRing(state);
  if (latestRing !== null && latestRing !== state.alarm.closedRingAt) {
    return 'alarm';
  }
  // The Bed Check of a test run that timed out must not check in the real night.
  return selectCheckInNight(state) && state.testRun === null
    ? 'checkInAvailable'
    : 'idle';
}
