import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  IsoInstant,
  LocaleSettings,
  PermissionKind,
  PermissionStatus,
} from '../../domain/types';

export type StorageFailure = 'readFailed' | 'corrupt' | 'newerFormat';

/** A kind is absent until its status has been read. */
type PermissionStatuses = Partial<Record<PermissionKind, PermissionStatus>>;

interface DeviceState {
  /** The time of the latest reconcile, which runs whenever anything derived from it would change. */
  now: IsoInstant;
  locale: LocaleSettings;
  isForeground: boolean;
  permissions: PermissionStatuses;
  storageStatus: 'loading' | 'ready' | StorageFailure;
  hasWriteFailure: boolean;
  hasSchedulingFailure: boolean;
}

const initialState: DeviceState = {
  now: new Date(0).toISOString(),
  locale: {
    languageTag: 'en-US',
    uses24HourClock: false,
    firstWeekday: 0,
    timeZone: 'UTC',
  },
  isForeground: false,
  permissions: {},
  storageStatus: 'loading',
  hasWriteFailure: false,
  hasSchedulingFailure: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceRead(
      device,
      {payload}: PayloadAction<{now: IsoInstant; locale: LocaleSettings}>,
    ) {
      device.now = payload.now;
      // Assigning field by field keeps the identity of an unchanged locale.
      Object.assign(device.locale, payload.locale);
    },
    foregroundChanged(device, {payload}: PayloadAction<boolean>) {
      device.isForeground = payload;
    },
    permissionsRead(device, {payload}: PayloadAction<PermissionStatuses>) {
      Object.assign(device.permissions, payload);
    },
    storageStatusChanged(
      device,
      {payload}: PayloadAction<DeviceState['storageStatus']>,
    ) {
      device.storageStatus = payload;
    },
    writeSettled(device, {payload}: PayloadAction<{hasFailed: boolean}>) {
      device.hasWriteFailure = payload.hasFailed;
    },
    schedulingSettled(device, {payload}: PayloadAction<{hasFailed: boolean}>) {
      device.hasSchedulingFailure = payload.hasFailed;
    },
  },
});

export const {
  deviceRead,
  foregroundChanged,
  permissionsRead,
  storageStatusChanged,
  writeSettled,
  schedulingSettled,
} = deviceSlice.actions;
