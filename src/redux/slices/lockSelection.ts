import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LockSelection} from '../../domain/types';

export const lockSelectionSlice = createSlice({
  name: 'lockSelection',
  initialState: null as LockSelection | null,
  reducers: {
    lockSelectionChanged: (_, {payload}: PayloadAction<LockSelection | null>) =>
      payload,
  },
});

export const {lockSelectionChanged} = lockSelectionSlice.actions;
