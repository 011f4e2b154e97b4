import type {AccountFailure, AccountResult} from '../../domain/account';
import type {Account, Clock} from '../../services/types';
import {signedOut} from '../slices/account';
import type {AppThunk} from '../types';

const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves with `unreachable` after `REQUEST_TIMEOUT_MS`. `request` is not aborted. */
export function applyDeadline<Result>(
  request: Promise<Result>,
  clock: Clock,
): Promise<Result | AccountFailure> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () => resolve({ok: false, reason: 'unreachable'}),
      REQUEST_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(cancelTimer);
  });
}

/**
 * Sends a request as the stored user. The answer is discarded, with reason `signedOut`,
 * when that session ended while the request was in flight.
 */
export function sendUserRequest<Value>(
  send: (account: Account) => Promise<AccountResult<Value>>,
  onSuccess: (value: Value, userId: string) => void,
): AppThunk<Promise<AccountResult<Value>>> {
  return async (dispatch, getState, {account, clock}) => {
    const {user} = getState().account;
    if (!user) {
      return {ok: false, reason: 'signedOut'};
    }
    const result = await applyDeadline(send(account), clock);
    // Every sign-in stores a new object, so identity tells sessions apart.
    if (getState().account.user !== user) {
      return {ok: false, reason: 'signedOut'};
    }
    if (result.ok) {
      onSuccess(result.value, user.id);
    } else if (result.reason === 'signedOut') {
      dispatch(signedOut());
      await account.signOut();
    }
    return result;
  };
}
