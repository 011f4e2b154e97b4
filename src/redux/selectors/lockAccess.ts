import {isLockableSelection, MAX_LOCKED_APP_COUNT} from '../../domain/lockPlan';
import {isPermissionMissing} from '../../domain/permission';
import type {RootState} from '../types';
import {selectIsPremium} from './entitlement';

/** False on a platform without app locking, where no screen offers it. */
export function selectIsLockSupported(state: RootState): boolean {
  return state.device.permissions.screenTime !== 'unsupported';
}

/** `undetermined` does not remove a lock: iOS can report it just after launch. */
export function selectCanLock(state: RootState): boolean {
  return (
    selectIsLockSupported(state) &&
    state.device.permissions.screenTime !== 'denied' &&
    isLockableSelection(state.lockSelection)
  );
}

/** Why a user who could lock apps gets no lock. */
export function selectLockProblem(
  state: RootState,
): 'noAccess' | 'tooManyApps' | null {
  if (!selectIsPremium(state) || !selectIsLockSupported(state)) {
    return null;
  }
  const {lockSelection} = state;
  if (isPermissionMissing(state.device.permissions.screenTime)) {
    return 'noAccess';
  }
  return lockSelection && lockSelection.appCount > MAX_LOCKED_APP_COUNT
    ? 'tooManyApps'
    : null;
}
