import {browserLocalPersistence} from 'firebase/auth';
import type {AccountResult} from '../../../src/domain/account';
import type {Account} from '../../../src/services/types';
import type {BillingMode} from '../../../test/fakes/createFakeBilling';
import type {FakePhone} from '../../../test/fakes/createFakePhone';
import {createEmulatorAccount} from '../../backend/createEmulatorAccount';
import type {PreviewOptions} from '../options';

/** The phone's connection to the server and the store. */
export interface Connectivity {
  backend: PreviewOptions['backend'];
  account: Account;
  isOffline(): boolean;
  setOffline(isOffline: boolean): void;
  getStoreMode(): BillingMode;
  /** Applies while the phone is online. */
  setStoreMode(mode: BillingMode): void;
}

export function createConnectivity(
  phone: FakePhone,
  backend: PreviewOptions['backend'],
): Connectivity {
  const server =
    backend === 'fake'
      ? phone.account
      : createEmulatorAccount({getPersistence: () => browserLocalPersistence});
  let isOffline = false;
  let storeMode: BillingMode = 'succeed';

  async function sendRequest<Value>(
    request: () => Promise<AccountResult<Value>>,
  ): Promise<AccountResult<Value>> {
    return isOffline ? {ok: false, reason: 'unreachable'} : request();
  }

  function updateBillingMode(): void {
    phone.billing.setMode(isOffline ? 'offline' : storeMode);
  }

  return {
    backend,
    account: {
      requestCode: email => sendRequest(() => server.requestCode(email)),
      signIn: (email, code) => sendRequest(() => server.signIn(email, code)),
      signOut: () => server.signOut(),
      fetchEntitlement: () => sendRequest(() => server.fetchEntitlement()),
      verifyReceipt: receipt =>
        sendRequest(() => server.verifyReceipt(receipt)),
      deleteAccount: () => sendRequest(() => server.deleteAccount()),
    },
    isOffline: () => isOffline,
    setOffline(value) {
      isOffline = value;
      updateBillingMode();
    },
    getStoreMode: () => storeMode,
    setStoreMode(mode) {
      storeMode = mode;
      updateBillingMode();
    },
  };
}
