import moment from 'moment';
import type {BillingResult, Plan} from '../../src/domain/account';
import type {PlanId} from '../../src/domain/types';
import type {Billing, Clock} from '../../src/services/types';
import {signReceipt, type Purchase} from './testReceipts';

const PLANS: Record<PlanId, Plan> = {
  yearly: {id: 'yearly', price: '$29.99', trialDays: 7},
  monthly: {id: 'monthly', price: '$4.99', trialDays: 3},
};
const PERIOD_UNITS = {yearly: 'year', monthly: 'month'} as const;

/**
 * `cancel`, `fail` and `hang` apply to `purchase` and `restore`.
 * `loading`, `offline` and `unavailable` apply to `getPlans` too.
 */
export const BILLING_MODES = [
  'succeed',
  'cancel',
  'fail',
  'hang',
  'loading',
  'offline',
  'unavailable',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

/** The user's account at the store. Pass the same object to a second fake for a new phone. */
interface StoreAccount {
  purchase: Purchase | null;
}

interface FakeBilling extends Billing {
  storeAccount: StoreAccount;
  getMode(): BillingMode;
  /** Calls that are waiting continue in the new mode, so `hang` then `succeed` is a late success. */
  setMode(mode: BillingMode): void;
  /** Extends the subscription by one period and reports it through `onChange`. No effect without one. */
  renew(): void;
}

export function createFakeBilling(
  clock: Pick<Clock, 'now'>,
  storeAccount: StoreAccount = {purchase: null},
): FakeBilling {
  const receiptListeners = new Set<(receipt: string) => void>();
  const waitingCalls: (() => void)[] = [];
  let mode: BillingMode = 'succeed';

  async function waitWhileMode(...modes: BillingMode[]): Promise<void> {
    while (modes.includes(mode)) {
      await new Promise<void>(resolve => waitingCalls.push(resolve));
    }
  }

  function queryStore<Value>(getValue: () => Value): BillingResult<Value> {
    switch (mode) {
      case 'offline':
        return {ok: false, reason: 'storeUnreachable'};
      case 'unavailable':
        return {ok: false, reason: 'storeUnavailable'};
      default:
        return {ok: true, value: getValue()};
    }
  }

  async function runTransaction<Value>(
    getValue: () => Value,
  ): Promise<BillingResult<Value>> {
    await waitWhileMode('hang', 'loading');
    switch (mode) {
      case 'cancel':
        return {ok: false, reason: 'cancelled'};
      case 'fail':
        return {ok: false, reason: 'declined'};
      default:
        return queryStore(getValue);
    }
  }

  /** A store account gets one trial. */
  function getPlan(id: PlanId): Plan {
    return storeAccount.purchase ? {...PLANS[id], trialDays: 0} : PLANS[id];
  }

  function createSubscription(plan: PlanId): string {
    const {trialDays} = getPlan(plan);
    const now = moment(clock.now());
    const periodEnd =
      trialDays > 0
        ? now.add(trialDays, 'days')
        : now.add(1, PERIOD_UNITS[plan]);
    storeAccount.purchase = {
      subscriptionId:
        storeAccount.purchase?.subscriptionId ??
        Math.random().toString(36).slice(2),
      plan,
      expiresAt: periodEnd.toISOString(),
    };
    return signReceipt(storeAccount.purchase);
  }

  return {
    storeAccount,
    async getPlans() {
      await waitWhileMode('loading');
      return queryStore(() => [getPlan('yearly'), getPlan('monthly')]);
    },
    purchase: plan => runTransaction(() => createSubscription(plan)),
    restore: () =>
      runTransaction(
        () => storeAccount.purchase && signReceipt(storeAccount.purchase),
      ),
    onChange(listener) {
      receiptListeners.add(listener);
      return () => receiptListeners.delete(listener);
    },
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
      waitingCalls.splice(0).forEach(resume => resume());
    },
    renew() {
      const {purchase} = storeAccount;
      if (!purchase) {
        return;
      }
      const expiresAt = moment(purchase.expiresAt)
        .add(1, PERIOD_UNITS[purchase.plan])
        .toISOString();
      storeAccount.purchase = {...purchase, expiresAt};
      const receipt = signReceipt(storeAccount.purchase);
      receiptListeners.forEach(listener => listener(receipt));
    },
  };
}
