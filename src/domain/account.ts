import type {Entitlement, PlanId} from './types';

/** Values of `details.reason` in an error from a Cloud Function. */
export const SERVER_FAILURE_REASONS = [
  'invalidInput',
  'cooldown',
  'rateLimited',
  'mailFailed',
  'wrongCode',
  'expiredCode',
  'tooManyAttempts',
  'signedOut',
  'invalidReceipt',
  'receiptInUse',
] as const;
export type ServerFailureReason = (typeof SERVER_FAILURE_REASONS)[number];

export interface ServerFailureDetails {
  /** Set for `cooldown` and `rateLimited`. */
  retryAfterSeconds?: number;
  /** Set for `wrongCode`. */
  remainingAttempts?: number;
}

export interface AccountFailure extends ServerFailureDetails {
  ok: false;
  /** `unreachable` covers no network, a timeout and an unexpected server error. */
  reason: ServerFailureReason | 'unreachable' | 'notConfigured';
}

export interface BillingFailure {
  ok: false;
  /** `storeUnavailable` means that this build or device cannot make purchases at all. */
  reason: 'cancelled' | 'declined' | 'storeUnreachable' | 'storeUnavailable';
}

export interface Success<Value> {
  ok: true;
  value: Value;
}

export type AccountResult<Value = void> = Success<Value> | AccountFailure;
export type BillingResult<Value> = Success<Value> | BillingFailure;

/** The fields of `entitlements/{uid}` that the app caches. */
export type ServerEntitlement = Pick<
  Entitlement,
  'premium' | 'plan' | 'expiresAt'
>;

export const FREE_ENTITLEMENT: ServerEntitlement = {
  premium: false,
  plan: null,
  expiresAt: null,
};

export interface Plan {
  id: PlanId;
  /** The price of one period, formatted by the store. */
  price: string;
  /** 0 when the store offers this user no trial. */
  trialDays: number;
}

/** Why a purchase or a restore did not end in premium. */
export type CheckoutFailureReason =
  AccountFailure['reason'] | BillingFailure['reason'] | 'nothingToRestore';
