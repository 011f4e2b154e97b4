import type {Night} from '../src/domain/types';
import {
  isStateRowKey,
  parseRows,
  type PersistedState,
} from '../src/redux/persistence/rowFormat';
import {buildPersistedState} from './builders';
import {
  createFakePhone,
  type FakePhone,
  type FakePhoneOptions,
} from './fakes/createFakePhone';
import {serializeState} from './serializeState';

export interface TestPhoneOptions extends Partial<FakePhoneOptions> {
  /** Null is a fresh install. The default is a free user with 22:30 every night. */
  state?: PersistedState | null;
}

/** By default an iPhone at 18:00 local time on Monday 11 January 2027. */
export function createTestPhone({
  now = '2027-01-11T18:00',
  platform = 'ios',
  permissions,
  state = buildPersistedState(),
}: TestPhoneOptions = {}): FakePhone {
  const phone = createFakePhone({now, platform, permissions});
  for (const [key, value] of state ? serializeState(state) : []) {
    phone.storage.rows.set(key, value);
  }
  phone.appLocker.setSelection(state?.lockSelection ?? null);
  return phone;
}

/** Returns what the app would read if it were launched now. */
export function getStoredState(phone: FakePhone): PersistedState {
  const result = parseRows(
    [...phone.storage.rows].filter(([key]) => isStateRowKey(key)),
  );
  if (result.status !== 'parsed') {
    throw new Error(`The stored rows have status ${result.status}.`);
  }
  return result.state;
}

/** Returns the resolved nights, oldest first, then those in progress. */
export function getStoredNights(phone: FakePhone): Night[] {
  const {recordedByYear, inProgress} = getStoredState(phone).nights;
  return [...Object.values(recordedByYear).flat(), ...inProgress];
}

/** Returns the ISO instant of every ring that reached the user. */
export function getDeliveredRings(phone: FakePhone): string[] {
  return phone.notifier.deliveries
    .filter(({alert}) => alert !== 'notice')
    .map(({deliveredAt}) => deliveredAt.toISOString());
}

/** Returns the ISO instant of every pending ring, in time order. */
export function getPendingRings(phone: FakePhone): string[] {
  return phone.notifier
    .getPending()
    .filter(({alert}) => alert !== 'notice')
    .map(({triggerAt}) => triggerAt.toISOString());
}
