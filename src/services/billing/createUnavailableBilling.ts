import type {BillingFailure} from '../../domain/account';
import type {Billing} from '../types';

async function reportUnavailable(): Promise<BillingFailure> {
  return {ok: false, reason: 'storeUnavailable'};
}

/** The `Billing` of a build that has no store adapter. */
export function createUnavailableBilling(): Billing {
  return {
    getPlans: reportUnavailable,
    purchase: reportUnavailable,
    restore: reportUnavailable,
    onChange: () => () => {},
  };
}
