import type {
  AccountResult,
  BillingResult,
  Plan,
  ServerEntitlement,
} from '../../domain/account';
import type {AccountUser, PlanId} from '../../domain/types';
import type {Unsubscribe} from './device';

/** The sign-in and entitlement server. No method rejects, and none has a deadline of its own. */
export interface Account {
  requestCode(email: string): Promise<AccountResult>;
  signIn(email: string, code: string): Promise<AccountResult<AccountUser>>;
  /** Ends the session on this device. Works offline. */
  signOut(): Promise<AccountResult>;
  fetchEntitlement(): Promise<AccountResult<ServerEntitlement>>;
  /** Resolves with the entitlement after `receipt` was applied. Idempotent. */
  verifyReceipt(receipt: string): Promise<AccountResult<ServerEntitlement>>;
  deleteAccount(): Promise<AccountResult>;
}

/** The app store. No method rejects. A receipt is opaque: only the server reads it. */
export interface Billing {
  getPlans(): Promise<BillingResult<Plan[]>>;
  /** Resolves with the receipt. It cannot be aborted and can take minutes. */
  purchase(plan: PlanId): Promise<BillingResult<string>>;
  /** Resolves with the newest receipt of the store account, or null when it has none. */
  restore(): Promise<BillingResult<string | null>>;
  /** Reports receipts that the app did not ask for, such as renewals. */
  onChange(listener: (receipt: string) => void): Unsubscribe;
}
