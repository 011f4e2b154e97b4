import {addMinutes} from '../../src/domain/instant';
import {addDays, getNightInstant} from '../../src/domain/localDate';
import {
  EMPTY_SUMMARY,
  extendSummary,
  getReachedMilestoneKinds,
} from '../../src/domain/streak';
import {
  type LocalDate,
  type Milestone,
  type Night,
  WIND_DOWN_TYPES,
} from '../../src/domain/types';
import type {PersistedState} from '../../src/redux/persistence/rowFormat';
import {
  buildEntitlement,
  buildHistory,
  buildLockSelection,
  buildNight,
  buildPersistedState,
  buildSchedule,
  type PersistedStateOptions,
} from '../../test/builders';

const USER = {id: 'preview-user', email: 'sleeper@example.com'};

/** The most recent nights, newest first, repeated for a longer history. It gives a streak of 6. */
const NIGHT_PATTERN: Partial<Night>[] = [
  {lateMinutes: 4},
  {lateMinutes: 8},
  {lateMinutes: 3, checkMethod: 'manual'},
  {lateMinutes: 14},
  {lateMinutes: 0},
  {lateMinutes: 22, windDownCompleted: false},
  {lateMinutes: 47},
  {lateMinutes: 11},
  {state: 'skipped'},
  {lateMinutes: 6},
  {state: 'missed', alarmRepeats: 30},
  ...[9, 2, 17, 0, 5, 12, 26, 7].map(lateMinutes => ({lateMinutes})),
  {state: 'paused'},
  {state: 'paused'},
];

/** Returns `nightCount` nights of mixed outcomes that end yesterday. */
export function buildMixedHistory(
  nightCount: number,
  today: LocalDate,
): Night[] {
  return buildHistory(nightCount, addDays(today, -1), index => ({
    ...NIGHT_PATTERN[(nightCount - 1 - index) % NIGHT_PATTERN.length],
  }));
}

function varyWindDowns(history: Night[]): Night[] {
  return history.map((night, index) => ({
    ...night,
    windDown:
      night.windDown && WIND_DOWN_TYPES[index % WIND_DOWN_TYPES.length]!,
  }));
}

function buildCelebratedMilestones(
  history: Night[],
  today: LocalDate,
): Milestone[] {
  const earnedAt = getNightInstant(addDays(today, -1), '23:00');
  return getReachedMilestoneKinds(extendSummary(EMPTY_SUMMARY, history)).map(
    kind => ({
      id: kind,
      kind,
      earnedAt,
      celebrated: true,
    }),
  );
}

/** A free user with a 22:30 bedtime and 10 nights, unless `options` differs. */
export function buildFreeState(
  today: LocalDate,
  options: PersistedStateOptions = {},
): PersistedState {
  const {history = buildMixedHistory(10, today)} = options;
  return buildPersistedState({
    history,
    milestones: buildCelebratedMilestones(history, today),
    ...options,
  });
}

/** A signed-in user whose yearly plan ends `remainingDays` from `today`. */
export function buildAccount(
  today: LocalDate,
  remainingDays: number,
): PersistedState['account'] {
  const entitlement = buildEntitlement({
    userId: USER.id,
    premium: remainingDays > 0,
    expiresAt: getNightInstant(addDays(today, remainingDays), '12:00'),
    lastVerifiedAt: getNightInstant(today, '06:00'),
  });
  return {user: USER, entitlement, pendingReceipts: []};
}

/** A premium user with 45 nights and three locked entries, unless `options` differs. */
export function buildPremiumState(
  today: LocalDate,
  options: PersistedStateOptions = {},
): PersistedState {
  return buildFreeState(today, {
    account: buildAccount(today, 300),
    history: varyWindDowns(buildMixedHistory(45, today)),
    schedules: [buildSchedule({defaultWindDown: 'bodyScan'})],
    lockSelection: buildLockSelection({
      token: 'Games,Social,Videos',
      appCount: 2,
      categoryCount: 1,
    }),
    ...options,
  });
}

export function buildRingingNight(
  today: LocalDate,
  changes: Partial<Night> = {},
): Night {
  return buildNight({date: today, state: 'ringing', ...changes});
}

/** Tonight's night, already done, with its 8-hour lock running. */
export function buildLockedNight(today: LocalDate): Night {
  const night = buildNight({date: today, windDown: 'bodyScan'});
  return {
    ...night,
    lockStart: night.scheduledAt,
    lockEnd: addMinutes(night.scheduledAt, 480),
  };
}
