import {getNightYear} from '../../domain/night';
import type {Night} from '../../domain/types';
import {getInitialState, type RootState} from '../rootReducer';
import {mainRowSchema, versionedRowSchema, yearRowSchema} from './rowSchemas';

/** Every row carries it. A change to a row's shape needs a new version and a migration. */
const FORMAT_VERSION = 1;

const MAIN_ROW_KEY = 'bedward:main';
const YEAR_ROW_PREFIX = 'bedward:nights:';

export const PERSISTED_KEYS = [
  'schedules',
  'overrides',
  'nights',
  'settings',
  'lockSelection',
  'milestones',
  'account',
  'testRun',
] as const;

export type PersistedState = Pick<RootState, (typeof PERSISTED_KEYS)[number]>;
export type Row = readonly [key: string, value: string];

export type ParseResult =
  | {status: 'parsed'; state: PersistedState}
  | {status: 'corrupt'; corruptRows: Row[]}
  | {status: 'newerFormat'};

export function isStateRowKey(key: string): boolean {
  return key === MAIN_ROW_KEY || key.startsWith(YEAR_ROW_PREFIX);
}

export function pickPersistedState(state: PersistedState): PersistedState {
  return {
    schedules: state.schedules,
    overrides: state.overrides,
    nights: state.nights,
    settings: state.settings,
    lockSelection: state.lockSelection,
    milestones: state.milestones,
    account: state.account,
    testRun: state.testRun,
  };
}

function serializeRow(key: string, content: object): Row {
  return [key, JSON.stringify({formatVersion: FORMAT_VERSION, ...content})];
}

export function serializeYearRow(year: string, nights: Night[]): Row {
  return serializeRow(YEAR_ROW_PREFIX + year, {nights});
}

export function serializeMainRow(state: PersistedState): Row {
  const {upcoming, inProgress} = state.nights;
  return serializeRow(MAIN_ROW_KEY, {
    ...pickPersistedState(state),
    nights: {upcoming, inProgress},
  });
}

export function parseRows(rows: Row[]): ParseResult {
  let main: ReturnType<typeof mainRowSchema.parse> =
    pickPersistedState(getInitialState());
  const recordedByYear: Record<string, Night[]> = {};
  const corruptRows: Row[] = [];

  for (const row of rows) {
    const [key, value] = row;
    try {
      const content: unknown = JSON.parse(value);
      if (versionedRowSchema.parse(content).formatVersion > FORMAT_VERSION) {
        return {status: 'newerFormat'};
      }
      if (key === MAIN_ROW_KEY) {
        main = mainRowSchema.parse(content);
      } else {
        const {nights} = yearRowSchema.parse(content);
        // Immer does not descend into a frozen array, so it never visits old nights.
        Object.freeze(nights);
        recordedByYear[key.slice(YEAR_ROW_PREFIX.length)] = nights;
      }
    } catch {
      corruptRows.push(row);
    }
  }

  if (corruptRows.length > 0) {
    return {status: 'corrupt', corruptRows};
  }

  // If only the year row of a write succeeded, the main row holds a stale copy of a resolved night.
  const isUnrecorded = (night: Night): boolean =>
    !recordedByYear[getNightYear(night)]?.some(({id}) => id === night.id);
  const nights = {
    upcoming: main.nights.upcoming.filter(isUnrecorded),
    inProgress: main.nights.inProgress.filter(isUnrecorded),
    recordedByYear,
  };
  return {status: 'parsed', state: {...main, nights}};
}
