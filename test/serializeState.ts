import {
  type PersistedState,
  type Row,
  serializeMainRow,
  serializeYearRow,
} from '../src/redux/persistence/rowFormat';

/** Returns the storage rows of a phone on which the app saved `state`. */
export function serializeState(state: PersistedState): Row[] {
  return [
    serializeMainRow(state),
    ...Object.entries(state.nights.recordedByYear).map(([year, nights]) =>
      serializeYearRow(year, nights),
    ),
  ];
}
