import {getWindDownTimeout} from '../../domain/advanceNights';
import {getPremiumEnd} from '../../domain/entitlement';
import {getNextNightStart} from '../../domain/localDate';
import {
  getEarlyCheckInStart,
  getNextRepeat,
  getRingTimeout,
} from '../../domain/night';
import {getTestAlarmTimeout} from '../../domain/testRun';
import type {IsoInstant} from '../../domain/types';
import type {RootState} from '../types';
import {selectPendingNight} from './nights';
import {selectLockPlan} from './plans';

/** The next instant at which time alone changes the state, a plan or a screen. */
export function selectNextDeadline(state: RootState): IsoInstant {
  const {device, nights, testRun} = state;
  const pendingNight = selectPendingNight(state);
  const [lockWindow] = selectLockPlan(state).windows;
  const deadlines = [
    nights.upcoming[0]?.scheduledAt,
    pendingNight && getEarlyCheckInStart(pendingNight),
    ...nights.inProgress.flatMap(night =>
      night.state === 'ringing'
        ? [getNextRepeat(night), getRingTimeout(night)]
        : [getWindDownTimeout(night)],
    ),
    lockWindow?.startAt,
    lockWindow?.endAt,
    getPremiumEnd(state.account.entitlement),
    testRun?.ringAt,
    testRun && getTestAlarmTimeout(testRun),
  ];
  return deadlines.reduce<IsoInstant>(
    (earliest, deadline) =>
      deadline && deadline > device.now && deadline < earliest
        ? deadline
        : earliest,
    getNextNightStart(new Date(device.now)),
  );
}
