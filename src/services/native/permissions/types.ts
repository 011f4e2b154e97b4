import type {PermissionKind, PermissionStatus} from '../../../domain/types';

export interface PermissionAdapter {
  getStatus(): Promise<PermissionStatus>;
  /** Absent when the permission has no prompt and only a system setting changes it. */
  request?(): Promise<void>;
  openSettings(): Promise<void>;
}

/** A kind that is absent does not exist on the platform. */
export type PermissionAdapters = Partial<
  Record<PermissionKind, PermissionAdapter>
>;
