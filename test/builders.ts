import {addMinutes, getUtcOffsetMinutes} from '../src/domain/instant';
import {addDays, getNightInstant} from '../src/domain/localDate';
import {getNightYear} from '../src/domain/night';
import {DEFAULT_DRAFT} from '../src/domain/scheduleForm';
import type {
  Entitlement,
  LocalDate,
  LockSelection,
  Night,
  Schedule,
  Settings,
} from '../src/domain/types';
import {
  type PersistedState,
  pickPersistedState,
} from '../src/redux/persistence/rowFormat';
import {getInitialState} from '../src/redux/rootReducer';

const SCHEDULE_ID = 'schedule';

/** 22:30 every night, repeats every 5 minutes, lock 480 minutes. */
export function buildSchedule(changes: Partial<Schedule> = {}): Schedule {
  return {
    ...DEFAULT_DRAFT,
    id: SCHEDULE_ID,
    active: true,
    createdAt: '2027-01-01T12:00:00.000Z',
    ...changes,
  };
}

/** A 22:30 night in the current time zone: `done` and 4 minutes late unless `changes` differs. */
export function buildNight(changes: Partial<Night> = {}): Night {
  const {date = '2027-01-10', scheduleId = SCHEDULE_ID} = changes;
  const {state = 'done', scheduledAt = getNightInstant(date, '22:30')} =
    changes;
  const isCheckedIn = ['inBed', 'windingDown', 'done'].includes(state);
  const {lateMinutes = isCheckedIn ? 4 : 0} = changes;
  const hasWindDown = !['missed', 'skipped', 'paused'].includes(state);
  return {
    id: `${scheduleId}:${date}`,
    date,
    scheduleId,
    scheduledAt,
    utcOffsetMinutes: getUtcOffsetMinutes(scheduledAt),
    snoozeMinutes: 5,
    alarmRepeats: Math.floor(lateMinutes / 5),
    inBedAt: isCheckedIn ? addMinutes(scheduledAt, lateMinutes) : null,
    lateMinutes,
    checkMethod: isCheckedIn ? 'camera' : 'none',
    windDown: hasWindDown ? 'breathing' : null,
    windDownCompleted: state === 'done',
    lockStart: null,
    lockEnd: null,
    unlockedAt: null,
    state,
    ...changes,
  };
}

/** `nightCount` consecutive nights that end on `lastDate`, oldest first. */
export function buildHistory(
  nightCount: number,
  lastDate: LocalDate,
  getChanges: (index: number) => Partial<Night> = () => ({}),
): Night[] {
  return Array.from({length: nightCount}, (_, index) =>
    buildNight({
      date: addDays(lastDate, index - nightCount + 1),
      ...getChanges(index),
    }),
  );
}

export function buildEntitlement(
  changes: Partial<Entitlement> = {},
): Entitlement {
  return {
    userId: 'user',
    premium: true,
    plan: 'yearly',
    expiresAt: '2099-01-01T00:00:00.000Z',
    lastVerifiedAt: '2027-01-01T00:00:00.000Z',
    ...changes,
  };
}

export function buildLockSelection(
  changes: Partial<LockSelection> = {},
): LockSelection {
  return {
    id: 'apps',
    token: 'token',
    appCount: 6,
    categoryCount: 0,
    ...changes,
  };
}

export interface PersistedStateOptions extends Partial<
  Omit<PersistedState, 'nights' | 'settings'>
> {
  /** Resolved nights, oldest first. */
  history?: Night[];
  inProgress?: Night[];
  settings?: Partial<Settings>;
  /** Caches an entitlement without a signed-in user, so that no server is read. */
  entitlement?: Entitlement;
}

/** An onboarded free user with one default schedule, unless `options` differs. */
export function buildPersistedState({
  history = [],
  inProgress = [],
  settings,
  entitlement,
  ...slices
}: PersistedStateOptions = {}): PersistedState {
  const initialState = pickPersistedState(getInitialState());
  const recordedByYear: Record<string, Night[]> = {};
  for (const night of history) {
    (recordedByYear[getNightYear(night)] ??= []).push(night);
  }
  return {
    ...initialState,
    schedules: [buildSchedule()],
    nights: {upcoming: [], inProgress, recordedByYear},
    settings: {...initialState.settings, onboarded: true, ...settings},
    account: {...initialState.account, entitlement: entitlement ?? null},
    ...slices,
  };
}
