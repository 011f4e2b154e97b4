import type {Reducer} from '@reduxjs/toolkit';
import {
  type PersistConfig,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';
import type {Services} from '../../services/types';
import {storageStatusChanged, writeSettled} from '../slices/device';
import type {AppStore, RootState} from '../types';
import {createRowStore} from './createRowStore';
import {
  PERSISTED_KEYS,
  type PersistedState,
  pickPersistedState,
  type Row,
} from './rowFormat';

export interface Persistence {
  wrapReducer(
    reducer: Reducer<RootState>,
  ): ReturnType<typeof persistReducer<RootState>>;
  /** Resolves with true once the store is rehydrated; a failure goes to `device.storageStatus`. */
  load(options: {quarantineCorruptRows: boolean}): Promise<boolean>;
  /** Writes pending changes and retries a failed write; a failure goes to `device.hasWriteFailure`. */
  flush(): Promise<void>;
  removeAllRows(): Promise<void>;
}

export function createPersistence(
  {storage, clock, crashReporter}: Services,
  getStore: () => AppStore,
): Persistence {
  const rowStore = createRowStore(storage);
  let loadedState: PersistedState | undefined;
  let corruptRows: Row[] = [];

  // redux-persist treats a failed read as an empty store and overwrites the data,
  // so it is started only after a successful read.
  let persistor: Persistor | undefined;

  async function writeState(state: PersistedState): Promise<void> {
    try {
      await rowStore.write(state);
      getStore().dispatch(writeSettled({hasFailed: false}));
    } catch (error) {
      crashReporter.captureError(error);
      getStore().dispatch(writeSettled({hasFailed: true}));
    }
  }

  async function rehydrateStore(state: PersistedState): Promise<void> {
    loadedState = state;
    await new Promise<void>(resolve => {
      persistor = persistStore(getStore(), null, resolve);
    });
    loadedState = undefined;
  }

  const config: PersistConfig<RootState> = {
    key: 'root',
    whitelist: [...PERSISTED_KEYS],
    timeout: 0,
    getStoredState: async () =>
      loadedState && {
        ...loadedState,
        _persist: {version: -1, rehydrated: true},
      },
    // Without serialization, the engine receives the state object and maps it to rows.
    serialize: false,
    storage: {
      getItem: rowStore.read,
      setItem: (_key: string, state: PersistedState) =>
        writeState(pickPersistedState(state)),
      removeItem: rowStore.removeAll,
    },
  };

  return {
    wrapReducer: reducer => persistReducer(config, reducer),

    async load({quarantineCorruptRows}) {
      const {dispatch} = getStore();
      dispatch(storageStatusChanged('loading'));
      try {
        if (quarantineCorruptRows) {
          await rowStore.quarantine(corruptRows, clock.now().getTime());
        }
        const result = await rowStore.read();
        if (result.status === 'parsed') {
          await rehydrateStore(result.state);
          return true;
        }
        corruptRows = result.status === 'corrupt' ? result.corruptRows : [];
        dispatch(storageStatusChanged(result.status));
      } catch (error) {
        crashReporter.captureError(error);
        dispatch(storageStatusChanged('readFailed'));
      }
      return false;
    },

    async flush() {
      await persistor?.flush();
      const state = getStore().getState();
      if (state.device.hasWriteFailure) {
        await writeState(state);
      }
    },

    removeAllRows: rowStore.removeAll,
  };
}
