import type {AccountResult} from '../../domain/account';
import type {AccountUser} from '../../domain/types';
import type {Unsubscribe} from '../../services/types';
import {receiptQueued, signedIn, signedOut} from '../slices/account';
import type {AppThunk} from '../types';
import {syncEntitlement} from './entitlement';
import {applyDeadline, sendUserRequest} from './serverRequest';

/** Syncs the entitlement now, on every return to the foreground and on every store receipt. */
export function startAccountSync(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {billing, lifecycle}) => {
    const unsubscribeBilling = billing.onChange(receipt => {
      dispatch(receiptQueued(receipt));
      void dispatch(syncEntitlement());
    });
    const unsubscribeLifecycle = lifecycle.onChange(isForeground => {
      if (isForeground) {
        void dispatch(syncEntitlement());
      }
    });
    void dispatch(syncEntitlement());
    return () => {
      unsubscribeBilling();
      unsubscribeLifecycle();
    };
  };
}

export function requestSignInCode(
  email: string,
): AppThunk<Promise<AccountResult>> {
  return (_dispatch, _getState, {account, clock}) =>
    applyDeadline(account.requestCode(email), clock);
}

export function signIn(
  email: string,
  code: string,
): AppThunk<Promise<AccountResult<AccountUser>>> {
  return async (dispatch, getState, {account, clock}) => {
    const request = account.signIn(email, code);
    const result = await applyDeadline(request, clock);
    if (result.ok) {
      dispatch(signedIn(result.value));
      void dispatch(syncEntitlement());
    } else {
      // A request that timed out can still open a session that the app knows nothing of.
      void request.then(async lateResult => {
        if (
          lateResult.ok &&
          lateResult.value.id !== getState().account.user?.id
        ) {
          await account.signOut();
        }
      });
    }
    return result;
  };
}

/** Clears the user and the cached entitlement at once. Works offline. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {account, clock}) => {
    if (getState().account.user) {
      dispatch(signedOut());
      await applyDeadline(account.signOut(), clock);
    }
  };
}

/** Deletes the account on the server, then signs out. On `unreachable` nothing changes locally. */
export function deleteAccount(): AppThunk<Promise<AccountResult>> {
  return dispatch =>
    dispatch(
      sendUserRequest(
        account => account.deleteAccount(),
        () => void dispatch(signOut()),
      ),
    );
}
