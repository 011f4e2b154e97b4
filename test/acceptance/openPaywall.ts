import {buildPersistedState} from '../builders';
import {createTestPhone} from '../createTestPhone';
import type {FakePhone} from '../fakes/createFakePhone';
import {installApp} from '../renderApp';

export const USER = {id: 'user', email: 'sam@example.com'};
export const START_TRIAL = 'Start 7 days free';

export function createSignedInPhone(entitlement = null) {
  const account = {user: USER, entitlement, pendingReceipts: []};
  const phone = createTestPhone({state: buildPersistedState({account})});
  phone.account.seedSession(USER, entitlement ?? undefined);
  return phone;
}

export async function openPaywall(phone: FakePhone) {
  const app = installApp(phone);
  await app.launch();
  await app.press('Settings');
  await app.press(/^Bedward Premium/);
  return app;
}
