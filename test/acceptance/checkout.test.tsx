import {fireEvent, screen} from '@testing-library/react-native';
import {buildEntitlement} from '../builders';
import {createTestPhone, getStoredState} from '../createTestPhone';
import {FAKE_SIGN_IN_CODE} from '../fakes/createFakeAccount';
import type {FakePhone} from '../fakes/createFakePhone';
import type {TestApp} from '../renderApp';
import {
  createSignedInPhone,
  openPaywall,
  START_TRIAL,
  USER,
} from './openPaywall';

const WELCOME = 'Welcome to Premium';
const SLOW_MS = 4000;

async function completeSignIn(app: TestApp) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), USER.email);
  await app.press('Send code');
  const codeField = screen.getByLabelText('Six-digit code');
  fireEvent.changeText(codeField, FAKE_SIGN_IN_CODE);
  await app.run(() => {});
}

function queryHeading(name: string) {
  return screen.queryByRole('heading', {name});
}

function getStoredEntitlement(phone: FakePhone) {
  return getStoredState(phone).account.entitlement;
}

describe('a purchase', () => {
  it('continues with the selected plan after sign-in', async () => {
    const app = await openPaywall(createTestPhone());
    await app.press(/^Monthly/, 'radio');
    await app.press('Start 3 days free');

    await completeSignIn(app);

    expect(queryHeading(WELCOME)).toBeOnTheScreen();
    expect(getStoredEntitlement(app.phone)).toMatchObject({plan: 'monthly'});
  });

  it('is dropped when the user leaves sign-in', async () => {
    const app = await openPaywall(createTestPhone());
    await app.press(START_TRIAL);

    await app.press('Back');

    expect(screen.getByRole('button', {name: START_TRIAL})).toBeEnabled();
  });

  it('is not made when the account turns out to be premium', async () => {
    const phone = createTestPhone();
    phone.account.seedSession(USER, buildEntitlement());
    const app = await openPaywall(phone);
    await app.press(START_TRIAL);

    await completeSignIn(app);

    expect(queryHeading(WELCOME)).toBeOnTheScreen();
    expect(phone.billing.storeAccount.purchase).toBeNull();
  });

  it('is not made while the server cannot be reached', async () => {
    const app = await openPaywall(createSignedInPhone());
    app.phone.account.setNetwork('offline');

    await app.press(START_TRIAL);

    expect(queryHeading("Can't reach Bedward")).toBeOnTheScreen();
    expect(app.phone.billing.storeAccount.purchase).toBeNull();
  });

  it("returns to the plans when the user closes the store's sheet", async () => {
    const app = await openPaywall(createSignedInPhone());
    app.phone.billing.setMode('cancel');

    await app.press(START_TRIAL);

    expect(screen.getByRole('button', {name: START_TRIAL})).toBeEnabled();
  });

  it('shows the reason and changes nothing when the store refuses', async () => {
    const app = await openPaywall(createSignedInPhone());
    app.phone.billing.setMode('fail');

    await app.press(START_TRIAL);

    expect(queryHeading('Declined by the store')).toBeOnTheScreen();
    expect(getStoredEntitlement(app.phone)).toMatchObject({premium: false});
  });

  it('shows progress when the store is slow', async () => {
    const app = await openPaywall(createSignedInPhone());
    app.phone.billing.setMode('hang');
    await app.press(START_TRIAL);

    await app.advanceBy(SLOW_MS);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('still grants premium when it succeeds after Cancel', async () => {
    const app = await openPaywall(createSignedInPhone());
    app.phone.billing.setMode('hang');
    await app.press(START_TRIAL);
    await app.advanceBy(SLOW_MS);
    await app.press('Cancel');

    await app.run(() => app.phone.billing.setMode('succeed'));

    expect(queryHeading(WELCOME)).toBeOnTheScreen();
  });

  it('does not open the store after Cancel', async () => {
    const app = await openPaywall(createSignedInPhone());
    app.phone.account.setNetwork('hang');
    await app.press(START_TRIAL);
    await app.advanceBy(SLOW_MS);
    await app.press('Cancel');

    await app.run(() => app.phone.account.setNetwork('online'));

    expect(app.phone.billing.storeAccount.purchase).toBeNull();
  });

  it('offers no second purchase while the first is unverified', async () => {
    const app = await openPaywall(createSignedInPhone());
    app.phone.account.setNetwork('offline', 'verifyReceipt');

    await app.press(START_TRIAL);

    expect(queryHeading('Your purchase is safe')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('is verified on the next launch after verification failed', async () => {
    const app = await openPaywall(createSignedInPhone());
    app.phone.account.setNetwork('offline', 'verifyReceipt');
    await app.press(START_TRIAL);
    app.kill();
    app.phone.account.setNetwork('online');

    await app.launch();

    expect(getStoredEntitlement(app.phone)).toMatchObject({premium: true});
  });
});

describe('Restore', () => {
  it("brings back the store account's subscription on a new phone", async () => {
    const phone = createTestPhone();
    await phone.billing.purchase('yearly');
    const app = await openPaywall(phone);
    await app.press('Restore');

    await completeSignIn(app);

    expect(queryHeading(WELCOME)).toBeOnTheScreen();
  });

  it("brings back the account's premium in a build without a store", async () => {
    const phone = createTestPhone();
    phone.billing.setMode('unavailable');
    phone.account.seedSession(USER, buildEntitlement());
    const app = await openPaywall(phone);
    await app.press('Restore');

    await completeSignIn(app);

    expect(queryHeading(WELCOME)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    const app = await openPaywall(createSignedInPhone());

    await app.press('Restore');

    expect(queryHeading('Nothing to restore')).toBeOnTheScreen();
  });

  it('restores nothing from an expired subscription', async () => {
    const app = await openPaywall(createSignedInPhone());
    app.phone.billing.storeAccount.purchase = {
      subscriptionId: 'subscription',
      plan: 'monthly',
      expiresAt: '2026-12-01T00:00:00.000Z',
    };

    await app.press('Restore');

    expect(queryHeading('Nothing to restore')).toBeOnTheScreen();
  });

  it('says when the subscription belongs to another account', async () => {
    const phone = createSignedInPhone();
    phone.account.seedSession({id: 'other', email: 'kim@example.com'});
    const purchase = await phone.billing.purchase('yearly');
    await phone.account.verifyReceipt(purchase.value);
    phone.account.seedSession(USER);
    const app = await openPaywall(phone);

    await app.press('Restore');

    expect(queryHeading('Linked to another account')).toBeOnTheScreen();
  });
});
