import {
  AuthorizationStatus,
  getAuthorizationStatus,
  pollAuthorizationStatus,
  requestAuthorization,
  userDefaultsGet,
  userDefaultsSet,
} from 'react-native-device-activity';
import type {PermissionStatus} from '../../../domain/types';

const WAS_APPROVED_KEY = 'wasApproved';

const PERMISSION_STATUSES = {
  [AuthorizationStatus.notDetermined]: 'undetermined',
  [AuthorizationStatus.denied]: 'denied',
  [AuthorizationStatus.approved]: 'granted',
} as const;

/**
 * iOS reports `notDetermined` for a moment after launch, even with access
 * approved. If the previous read was `approved`, this waits up to 2.5 s for the
 * real status. Users who never approved do not wait.
 */
export async function getScreenTimeStatus(): Promise<PermissionStatus> {
  const status = userDefaultsGet<boolean>(WAS_APPROVED_KEY)
    ? await pollAuthorizationStatus()
    : getAuthorizationStatus();
  userDefaultsSet(WAS_APPROVED_KEY, status === AuthorizationStatus.approved);
  return PERMISSION_STATUSES[status];
}

/** Shows the system prompt. Read the outcome with `getScreenTimeStatus`. */
export async function requestScreenTime(): Promise<void> {
  try {
    await requestAuthorization('individual');
  } catch {
    // iOS rejects when the user declines or cancels, which is an outcome and not a failure.
  }
}
