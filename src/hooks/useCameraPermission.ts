import {useEffect} from 'react';
import type {PermissionStatus} from '../domain/types';
import {readPermissions} from '../redux/thunks/permissions';
import {useAppDispatch, useAppSelector} from './store';
import {useIsActive} from './useIsActive';

/** Reads the status whenever the screen becomes active. Undefined until the first read. */
export function useCameraPermission(): PermissionStatus | undefined {
  const dispatch = useAppDispatch();
  const isActive = useIsActive();
  useEffect(() => {
    if (isActive) {
      void dispatch(readPermissions(['camera']));
    }
  }, [dispatch, isActive]);
  return useAppSelector(state => state.device.permissions.camera);
}
