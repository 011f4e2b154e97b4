import type {FirebaseOptions} from 'firebase/app';
import type {Persistence} from 'firebase/auth';
import type {AccountResult} from '../../domain/account';
import type {Account} from '../types';
import type {FirebaseClients} from './connectAccount';

export interface FirebaseAccountOptions {
  /** Null when the build has no Firebase project: every call then fails with `notConfigured`. */
  firebaseOptions: FirebaseOptions | null;
  getPersistence: () => Persistence | Promise<Persistence>;
  /** Runs once, after the clients are created and before they make any request. */
  configureClients?: (clients: FirebaseClients) => void;
}

/** Returns an `Account` that evaluates the Firebase SDK on first use, not at launch. */
export function createFirebaseAccount({
  firebaseOptions,
  getPersistence,
  configureClients,
}: FirebaseAccountOptions): Account {
  let connection: Promise<Account> | undefined;

  async function loadAccount(options: FirebaseOptions): Promise<Account> {
    const {connectAccount} = await import('./connectAccount');
    return connectAccount(options, await getPersistence(), configureClients);
  }

  async function sendRequest<Value>(
    request: (account: Account) => Promise<AccountResult<Value>>,
  ): Promise<AccountResult<Value>> {
    if (!firebaseOptions) {
      return {ok: false, reason: 'notConfigured'};
    }
    connection ??= loadAccount(firebaseOptions);
    // The SDK throws on creation when `firebaseOptions` lacks a required value.
    return connection.then(request, () => ({
      ok: false,
      reason: 'notConfigured',
    }));
  }

  return {
    requestCode: email => sendRequest(account => account.requestCode(email)),
    signIn: (email, code) =>
      sendRequest(account => account.signIn(email, code)),
    signOut: () => sendRequest(account => account.signOut()),
    fetchEntitlement: () => sendRequest(account => account.fetchEntitlement()),
    verifyReceipt: receipt =>
      sendRequest(account => account.verifyReceipt(receipt)),
    deleteAccount: () => sendRequest(account => account.deleteAccount()),
  };
}
