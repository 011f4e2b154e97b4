import type {PermissionStatus} from '../../../domain/types';

// Android has no Screen Time API. authorization.ios.ts is the implementation.

export function getScreenTimeStatus(): Promise<PermissionStatus> {
  return Promise.resolve('unsupported');
}

export function requestScreenTime(): Promise<void> {
  return Promise.resolve();
}
