import {ALARM_PERMISSIONS, type PermissionKind} from '../../domain/types';
import {permissionsRead} from '../slices/device';
import type {AppThunk} from '../types';

/** Excludes the camera: reading its status evaluates the camera library, which launch avoids. */
export const RECONCILED_PERMISSIONS: PermissionKind[] = [
  ...ALARM_PERMISSIONS,
  'screenTime',
];

/** A status that cannot be read keeps its previous value. */
export const readPermissions =
  (kinds: PermissionKind[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {permissions, crashReporter}) => {
    const entries = await Promise.all(
      kinds.map(kind =>
        permissions.getStatus(kind).then(
          status => [[kind, status] as const],
          (error: unknown) => {
            crashReporter.captureError(error);
            return [];
          },
        ),
      ),
    );
    dispatch(permissionsRead(Object.fromEntries(entries.flat())));
  };

export const requestPermission =
  (kind: PermissionKind): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {permissions, crashReporter}) => {
    await permissions.request(kind).catch(crashReporter.captureError);
    await dispatch(readPermissions([...RECONCILED_PERMISSIONS, kind]));
  };

export const openPermissionSettings =
  (kind: PermissionKind): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {permissions, crashReporter}) =>
    permissions.openSettings(kind).catch(crashReporter.captureError);
