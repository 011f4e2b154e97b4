import type {AccountResult, ServerEntitlement} from '../../domain/account';
import {entitlementVerified, receiptSettled} from '../slices/account';
import type {AppThunk} from '../types';
import {sendUserRequest} from './serverRequest';

type EntitlementThunk = AppThunk<Promise<AccountResult<ServerEntitlement>>>;

/** Returns true when sending the same receipt again cannot give another result. */
function isReceiptSettled(result: AccountResult<unknown>): boolean {
  return (
    result.ok ||
    result.reason === 'invalidInput' ||
    result.reason === 'invalidReceipt' ||
    result.reason === 'receiptInUse'
  );
}

/** Sends a queued receipt. It stays queued until the server accepts or refuses it. */
export function verifyReceipt(receipt: string): EntitlementThunk {
  return async (dispatch, _getState, {clock}) => {
    const lastVerifiedAt = clock.now().toISOString();
    const result = await dispatch(
      sendUserRequest(
        account => account.verifyReceipt(receipt),
        (entitlement, userId) =>
          dispatch(
            entitlementVerified({...entitlement, userId, lastVerifiedAt}),
          ),
      ),
    );
    if (isReceiptSettled(result)) {
      dispatch(receiptSettled(receipt));
    }
    return result;
  };
}

function refreshEntitlement(): EntitlementThunk {
  return (dispatch, getState, {clock}) => {
    const lastVerifiedAt = clock.now().toISOString();
    const cachedEntitlement = getState().account.entitlement;
    return dispatch(
      sendUserRequest(
        account => account.fetchEntitlement(),
        (entitlement, userId) => {
          const current = getState().account;
          // A receipt that arrived during the read makes its answer stale.
          const isStale =
            current.entitlement !== cachedEntitlement ||
            current.pendingReceipts.length > 0;
          if (!isStale) {
            dispatch(
              entitlementVerified({...entitlement, userId, lastVerifiedAt}),
            );
          }
        },
      ),
    );
  };
}

/**
 * Sends the queued receipts, then reads the entitlement. The order matters: a read before a
 * renewal is sent would confirm the old expiry. Makes no request when signed out.
 */
export function syncEntitlement(): EntitlementThunk {
  return async (dispatch, getState) => {
    for (const receipt of getState().account.pendingReceipts) {
      const result = await dispatch(verifyReceipt(receipt));
      if (!isReceiptSettled(result)) {
        return result;
      }
    }
    return dispatch(refreshEntitlement());
  };
}
