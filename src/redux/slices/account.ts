import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AccountUser, Entitlement} from '../../domain/types';

export interface AccountState {
  user: AccountUser | null;
  /** The last answer of the server. */
  entitlement: Entitlement | null;
  /** Store receipts that the server has neither accepted nor refused, oldest first. */
  pendingReceipts: string[];
}

const initialState: AccountState = {
  user: null,
  entitlement: null,
  pendingReceipts: [],
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, action: PayloadAction<AccountUser>) {
      state.user = action.payload;
      state.entitlement = null;
    },
    /** Keeps `pendingReceipts`: they are paid for, and are sent after the next sign-in. */
    signedOut(state) {
      state.user = null;
      state.entitlement = null;
    },
    entitlementVerified(state, action: PayloadAction<Entitlement>) {
      state.entitlement = action.payload;
    },
    receiptQueued(state, action: PayloadAction<string>) {
      if (!state.pendingReceipts.includes(action.payload)) {
        state.pendingReceipts.push(action.payload);
      }
    },
    receiptSettled(state, action: PayloadAction<string>) {
      state.pendingReceipts = state.pendingReceipts.filter(
        receipt => receipt !== action.payload,
      );
    },
  },
});

export const {
  signedIn,
  signedOut,
  entitlementVerified,
  receiptQueued,
  receiptSettled,
} = accountSlice.actions;
