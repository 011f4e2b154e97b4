import {configureStore} from '@reduxjs/toolkit';
import type {TFunction} from 'i18next';
import type {Services} from '../services/types';
import {createPersistence} from './persistence/createPersistence';
import {createReconciler} from './reconciler/createReconciler';
import {rootReducer} from './rootReducer';
import {launchApp} from './thunks/launch';
import type {AppStore, ThunkExtra} from './types';

/** Creates the one store of this process, starts reading storage, and then starts the reconciler. */
export function createStore(services: Services, t: TFunction): AppStore {
  const getStore = (): AppStore => store;
  const persistence = createPersistence(services, getStore);
  const reconciler = createReconciler(services, persistence, getStore);
  const extraArgument: ThunkExtra = {...services, t, persistence, reconciler};

  const store = configureStore({
    reducer: persistence.wrapReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks walk every stored night on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  void store.dispatch(launchApp());
  return store;
}
