import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {createFormatter} from '../../domain/formatter';
import {getNightDate} from '../../domain/localDate';
import type {LocalDate} from '../../domain/types';
import type {RootState} from '../types';

export const selectFormatter = createSelector(
  (state: RootState) => state.device.locale,
  createFormatter,
);

export const selectNightDate = createSelector(
  (state: RootState) => state.device.now,
  (state: RootState) => state.device.locale.timeZone,
  (now): LocalDate => getNightDate(new Date(now)),
  {memoize: lruMemoize},
);

export function selectIsStorageReady(state: RootState): boolean {
  return state.device.storageStatus === 'ready';
}
