import {createTaskQueue} from '../../domain/createTaskQueue';
import type {Night} from '../../domain/types';
import type {KeyValueStorage} from '../../services/types';
import {
  isStateRowKey,
  type ParseResult,
  parseRows,
  type PersistedState,
  type Row,
  serializeMainRow,
  serializeYearRow,
} from './rowFormat';

const UNREADABLE_ROW_PREFIX = 'unreadable:';

interface RowStore {
  read(): Promise<ParseResult>;
  /** Writes the rows that differ from the last successful read or write. */
  write(state: PersistedState): Promise<void>;
  /** Moves `rows` to keys that `read` ignores. */
  quarantine(rows: Row[], timestamp: number): Promise<void>;
  removeAll(): Promise<void>;
}

export function createRowStore(storage: KeyValueStorage): RowStore {
  const enqueueTask = createTaskQueue();
  let storedMainValue = '';
  let storedYears: Record<string, Night[]> = {};

  async function writeChangedRows(state: PersistedState): Promise<void> {
    const {recordedByYear} = state.nights;
    const yearRows = Object.entries(recordedByYear)
      .filter(([year, nights]) => nights !== storedYears[year])
      .map(([year, nights]) => serializeYearRow(year, nights));
    // Year rows go first: a resolved night leaves the main row only once it is stored in its year.
    if (yearRows.length > 0) {
      await storage.multiSet(yearRows);
    }
    storedYears = recordedByYear;

    const mainRow = serializeMainRow(state);
    if (mainRow[1] !== storedMainValue) {
      await storage.multiSet([mainRow]);
      storedMainValue = mainRow[1];
    }
  }

  return {
    async read() {
      const keys = (await storage.getAllKeys()).filter(isStateRowKey);
      const rows = keys.length > 0 ? await storage.multiGet(keys) : [];
      // A listed key without a value is an unreadable row, not an empty one.
      const result = parseRows(rows.map(([key, value]) => [key, value ?? '']));
      if (result.status === 'parsed') {
        storedMainValue = serializeMainRow(result.state)[1];
        storedYears = result.state.nights.recordedByYear;
      }
      return result;
    },
    write: state => enqueueTask(() => writeChangedRows(state)),
    async quarantine(rows, timestamp) {
      await storage.multiSet(
        rows.map(([key, value]) => [
          `${UNREADABLE_ROW_PREFIX}${timestamp}:${key}`,
          value,
        ]),
      );
      await storage.multiRemove(rows.map(([key]) => key));
    },
    removeAll: () =>
      enqueueTask(async () => {
        const keys = await storage.getAllKeys();
        if (keys.length > 0) {
          await storage.multiRemove(keys);
        }
      }),
  };
}
