import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {TFunction} from 'i18next';
import type {Services} from '../services/types';
import type {Persistence} from './persistence/createPersistence';
import type {Reconciler} from './reconciler/createReconciler';
import type {RootState} from './rootReducer';

export type {RootState};

export interface ThunkExtra extends Services {
  t: TFunction;
  persistence: Persistence;
  reconciler: Reconciler;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type AppStore = Store<RootState> & {dispatch: AppDispatch};
