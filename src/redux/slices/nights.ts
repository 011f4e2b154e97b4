import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {getNightOutcome, getNightYear} from '../../domain/night';
import type {Night} from '../../domain/types';

interface NightsState {
  /** The planned nights, as they were handed to the operating system. */
  upcoming: Night[];
  /** Nights in the `ringing`, `inBed` or `windingDown` state. */
  inProgress: Night[];
  /** Resolved nights by the year of their date, oldest first. One storage row each. */
  recordedByYear: Record<string, Night[]>;
}

const initialState: NightsState = {
  upcoming: [],
  inProgress: [],
  recordedByYear: {},
};

function omitNight(nights: Night[], night: Night): Night[] {
  return nights.some(({id}) => id === night.id)
    ? nights.filter(({id}) => id !== night.id)
    : nights;
}

function insertInTimeOrder(nights: Night[], night: Night): Night[] {
  const index = nights.findIndex(
    other => other.scheduledAt > night.scheduledAt,
  );
  return index === -1
    ? [...nights, night]
    : [...nights.slice(0, index), night, ...nights.slice(index)];
}

function replaceYear(
  state: NightsState,
  year: string,
  nights: Night[],
): NightsState {
  return {...state, recordedByYear: {...state.recordedByYear, [year]: nights}};
}

function removeNight(state: NightsState, night: Night): NightsState {
  const recorded = state.recordedByYear[getNightYear(night)] ?? [];
  const remaining = omitNight(recorded, night);
  const next = {
    ...state,
    upcoming: omitNight(state.upcoming, night),
    inProgress: omitNight(state.inProgress, night),
  };
  return remaining === recorded
    ? next
    : replaceYear(next, getNightYear(night), remaining);
}

function saveNight(previous: NightsState, night: Night): NightsState {
  const state = removeNight(previous, night);
  if (getNightOutcome(night) === 'unresolved') {
    return {...state, inProgress: insertInTimeOrder(state.inProgress, night)};
  }
  const recorded = state.recordedByYear[getNightYear(night)] ?? [];
  return replaceYear(
    state,
    getNightYear(night),
    insertInTimeOrder(recorded, night),
  );
}

function updateNightInProgress(
  state: NightsState,
  nightId: string,
  changes: Partial<Night>,
): NightsState {
  const night = state.inProgress.find(({id}) => id === nightId);
  return night ? saveNight(state, {...night, ...changes}) : state;
}

// The reducers work on the original state: searching a draft would proxy every night of the year.
function getOriginal(draft: NightsState): NightsState {
  return original(draft) ?? draft;
}

export const nightsSlice = createSlice({
  name: 'nights',
  initialState,
  reducers: {
    nightsChanged(
      draft,
      {payload}: PayloadAction<{saved: Night[]; removed?: Night[]}>,
    ) {
      const {saved, removed = []} = payload;
      const state = removed.reduce(removeNight, getOriginal(draft));
      return saved.reduce(saveNight, state);
    },
    upcomingNightsPlanned(draft, {payload}: PayloadAction<Night[]>) {
      draft.upcoming = payload;
    },
    nightWindDownStarted: (
      draft,
      {payload}: PayloadAction<{nightId: string}>,
    ) =>
      updateNightInProgress(getOriginal(draft), payload.nightId, {
        state: 'windingDown',
      }),
    nightFinished: (
      draft,
      {payload}: PayloadAction<{nightId: string; windDownCompleted: boolean}>,
    ) =>
      updateNightInProgress(getOriginal(draft), payload.nightId, {
        state: 'done',
        windDownCompleted: payload.windDownCompleted,
      }),
  },
});

export const {
  nightsChanged,
  upcomingNightsPlanned,
  nightWindDownStarted,
  nightFinished,
} = nightsSlice.actions;
