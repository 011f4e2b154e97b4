import {randomUUID} from 'node:crypto';
import {fetchInbox} from '../../dev/backend/inbox';
import type {PhoneDriver} from '../../dev/browser/openPhone';
import {expectVisible, launchPhone} from './harness';

// The first call of each function starts its emulator process.
const SERVER_TIMEOUT_MS = 60_000;

let email: string;

async function launchEmulatorPhone() {
  const phone = await launchPhone({
    scenario: 'free',
    backend: 'emulators',
    // The server compares a receipt's expiry with the real time.
    date: new Date().toISOString().slice(0, 10),
  });
  phone.page.setDefaultTimeout(SERVER_TIMEOUT_MS);
  return phone;
}

async function openPaywall(phone: PhoneDriver) {
  await phone.tap('Settings');
  await phone.tap(/^Bedward Premium/);
}

async function signInWithMailedCode(phone: PhoneDriver) {
  await phone.page.getByLabel('E-mail address').fill(email);
  await phone.tap('Send code');
  const codeField = phone.page.getByLabel('Six-digit code');
  await codeField.waitFor();
  const message = (await fetchInbox()).find(({to}) => to === email)!;
  await codeField.pressSequentially(/\d{6}/.exec(message.text)![0]);
}

async function buyPremium() {
  const phone = await launchEmulatorPhone();
  await openPaywall(phone);
  await phone.tap('Start 7 days free');
  await signInWithMailedCode(phone);
  await phone.getText('Welcome to Premium').waitFor();
  return phone;
}

beforeEach(() => {
  email = `sam.${randomUUID()}@example.com`;
});

describe('premium, against the Firebase emulators', () => {
  it('goes from the code mail to premium', async () => {
    const phone = await buyPremium();

    await expectVisible(phone.getText('Your yearly plan is active'));
  });

  it('restores premium on a new phone', async () => {
    await buyPremium();
    const newPhone = await launchEmulatorPhone();
    await openPaywall(newPhone);

    await newPhone.tap('Restore');
    await signInWithMailedCode(newPhone);

    await expectVisible(newPhone.getText('Your yearly plan is active'));
  });

  it('deletes the account with the session of an earlier launch', async () => {
    const phone = await buyPremium();
    // Without a purchase at the store, only the account could bring premium back.
    await phone.page.evaluate(() => {
      window.simulator.phone.billing.storeAccount.purchase = null;
    });
    await phone.page.reload();
    await phone.tap('Settings');

    await phone.tap('Delete account');
    await phone.tap('Delete my account');

    await phone.tap(/^Bedward Premium/);
    await phone.tap('Restore');
    await signInWithMailedCode(phone);
    await expectVisible(phone.getText('Nothing to restore'));
  });

  it('makes no network request on a signed-out launch', async () => {
    const phone = await launchEmulatorPhone();
    const requestUrls: string[] = [];
    phone.page.on('request', request => requestUrls.push(request.url()));

    await phone.page.reload();
    await openPaywall(phone);

    const origins = new Set(requestUrls.map(url => new URL(url).origin));
    expect([...origins]).toEqual([new URL(phone.page.url()).origin]);
  });
});
