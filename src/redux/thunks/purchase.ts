import type {
  AccountResult,
  BillingResult,
  Plan,
  CheckoutFailureReason,
} from '../../domain/account';
import type {PlanId} from '../../domain/types';
import {selectIsPremium} from '../selectors/entitlement';
import {receiptQueued} from '../slices/account';
import type {AppThunk} from '../types';
import {syncEntitlement, verifyReceipt} from './entitlement';
import {applyDeadline} from './serverRequest';

export type PlansResult = BillingResult<Plan[]> | AccountResult<Plan[]>;

/** The plan to buy, or `restore`. */
export type CheckoutAction = PlanId | 'restore';

type CheckoutThunk = AppThunk<Promise<CheckoutFailureReason | null>>;

export function loadPlans(): AppThunk<Promise<PlansResult>> {
  return (_dispatch, _getState, {billing, clock}) =>
    applyDeadline(billing.getPlans(), clock);
}

/** Queues `receipt` first, so that it outlives a failed verification or a killed process. */
function redeemReceipt(receipt: string): CheckoutThunk {
  return async (dispatch, getState) => {
    dispatch(receiptQueued(receipt));
    const result = await dispatch(verifyReceipt(receipt));
    if (!result.ok) {
      return result.reason;
    }
    return selectIsPremium(getState()) ? null : 'nothingToRestore';
  };
}

/**
 * Buys a plan or restores one, and resolves with null once the user is premium. The store has
 * no deadline, because the user may spend minutes in its sheet. `signal` only keeps that sheet
 * from opening: a purchase that has started is completed.
 */
export function checkOut(
  action: CheckoutAction,
  signal: AbortSignal,
): CheckoutThunk {
  return async (dispatch, getState, {billing}) => {
    // Nobody pays for an account that is premium already, or whose server cannot be reached.
    const sync = await dispatch(syncEntitlement());
    if (!sync.ok) {
      return sync.reason;
    }
    if (selectIsPremium(getState())) {
      return null;
    }
    if (signal.aborted) {
      return 'cancelled';
    }

    const result = await (action === 'restore'
      ? billing.restore()
      : billing.purchase(action));
    if (!result.ok) {
      return result.reason;
    }
    return result.value === null
      ? 'nothingToRestore'
      : dispatch(redeemReceipt(result.value));
  };
}
