import type {Clock, KeyValueStorage} from '../../src/services/types';

/** Android writes a larger row successfully and fails to read it. */
export const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  /** The stored rows. Set one directly to seed or corrupt it. */
  readonly rows: Map<string, string>;
  /** Every row that the app wrote, oldest first. */
  readonly writes: {key: string; byteCount: number}[];
  /** Duration of each operation on the clock. */
  latencyMs: number;
  failsReads: boolean;
  failsWrites: boolean;
}

function countBytes(value: string): number {
  return new TextEncoder().encode(value).length;
}

export function createFakeStorage(clock: Clock): FakeStorage {
  async function beginOperation(kind: 'read' | 'write'): Promise<void> {
    if (storage.latencyMs > 0) {
      await new Promise<void>(resolve => {
        clock.setTimer(resolve, storage.latencyMs);
      });
    }
    if (kind === 'read' ? storage.failsReads : storage.failsWrites) {
      throw new Error(`The storage ${kind} failed.`);
    }
  }

  function readRow(key: string): string | null {
    const value = storage.rows.get(key) ?? null;
    if (value !== null && countBytes(value) > MAX_READABLE_ROW_BYTES) {
      throw new Error(`Row ${key} is too big to fit into CursorWindow.`);
    }
    return value;
  }

  const storage: FakeStorage = {
    rows: new Map(),
    writes: [],
    latencyMs: 0,
    failsReads: false,
    failsWrites: false,
    async getAllKeys() {
      await beginOperation('read');
      return [...storage.rows.keys()];
    },
    async multiGet(keys) {
      await beginOperation('read');
      return keys.map(key => [key, readRow(key)]);
    },
    async multiSet(rows) {
      await beginOperation('write');
      for (const [key, value] of rows) {
        storage.rows.set(key, value);
        storage.writes.push({key, byteCount: countBytes(value)});
      }
    },
    async multiRemove(keys) {
      await beginOperation('write');
      keys.forEach(key => storage.rows.delete(key));
    },
  };
  return storage;
}
