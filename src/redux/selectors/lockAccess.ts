import {isLockableSelection} from '../../domain/lockPlan';
import type {RootState} from '../types';

/** False on a platform without app locking, where no screen offers it. */
export function selectIsLockSupported(state: RootState): boolean {
  return state.device.permissions.screenTime !== 'unsupported';
}

/** `undetermined` does not prevent locking: iOS can report it just after launch. */
export function selectCanLock(state: RootState): boolean {
  return (
    selectIsLockSupported(state) &&
    state.device.permissions.screenTime !== 'denied' &&
    isLockableSelection(state.lockSelection)
  );
}
