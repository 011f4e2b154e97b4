import {buildEntitlement, buildPersistedState} from '../../../test/builders';
import {FAKE_SIGN_IN_CODE} from '../../../test/fakes/createFakeAccount';
import {createFakePhone} from '../../../test/fakes/createFakePhone';
import {signReceipt} from '../../../test/fakes/testReceipts';
import {serializeState} from '../../../test/serializeState';
import {launchStore} from '../../../test/launchStore';
import {selectIsPremium} from '../selectors/entitlement';
import type {AccountState} from '../slices/account';
import {
  deleteAccount,
  requestSignInCode,
  signIn,
  signOut,
  startAccountSync,
} from './account';
import {deleteAllData} from './deleteAllData';
import {checkOut} from './purchase';

const NOW = '2027-01-14T12:00:00.000Z';
const DEADLINE_MS = 15_000;
const USER = {id: 'user', email: 'sam@example.com'};
const ACTIVE = buildEntitlement();
const EXPIRED_YESTERDAY = buildEntitlement({
  expiresAt: '2027-01-13T12:00:00.000Z',
});
const RECEIPT = signReceipt({
  subscriptionId: 'subscription',
  plan: 'monthly',
  expiresAt: '2027-02-13T12:00:00.000Z',
});

/** Returns a loaded store whose server agrees with the stored account. The sync is not started. */
async function setUp(stored: Partial<AccountState> = {}) {
  const phone = createFakePhone({now: NOW, platform: 'ios'});
  const account = {
    user: USER,
    entitlement: null,
    pendingReceipts: [],
    ...stored,
  };
  await phone.storage.multiSet(serializeState(buildPersistedState({account})));
  if (account.user) {
    phone.account.seedSession(account.user, account.entitlement ?? undefined);
  }
  const store = await launchStore(phone);
  const {dispatch, getState} = store;
  const settle = () => phone.clock.advanceBy(0);
  return {
    phone,
    store,
    dispatch,
    settle,
    getAccount: () => getState().account,
    isPremium: () => selectIsPremium(getState()),
    async startSync() {
      dispatch(startAccountSync());
      await settle();
    },
    async setNetwork(...args: Parameters<typeof phone.account.setNetwork>) {
      phone.account.setNetwork(...args);
      await settle();
    },
  };
}

describe('startAccountSync', () => {
  it('makes no request for a queued receipt while signed out', async () => {
    const app = await setUp({user: null, pendingReceipts: [RECEIPT]});

    await app.startSync();

    expect(app.phone.account.requests).toEqual([]);
  });

  it('ends the grace period when the server confirms the expiry', async () => {
    const app = await setUp({entitlement: EXPIRED_YESTERDAY});

    await app.startSync();

    expect(app.isPremium()).toBe(false);
  });

  it('keeps the cached entitlement while offline', async () => {
    const app = await setUp({entitlement: EXPIRED_YESTERDAY});
    await app.setNetwork('offline');

    await app.startSync();

    expect(app.getAccount().entitlement).toEqual(EXPIRED_YESTERDAY);
  });

  it('does not confirm an expiry while its renewal cannot be sent', async () => {
    const app = await setUp({
      entitlement: EXPIRED_YESTERDAY,
      pendingReceipts: [RECEIPT],
    });
    await app.setNetwork('offline', 'verifyReceipt');

    await app.startSync();

    expect(app.isPremium()).toBe(true);
  });

  it('sends a queued receipt again on return to the foreground', async () => {
    const app = await setUp({pendingReceipts: [RECEIPT]});
    await app.setNetwork('offline');
    await app.startSync();
    app.phone.lifecycle.setForeground(false);
    await app.setNetwork('online');

    app.phone.lifecycle.setForeground(true);
    await app.settle();

    expect(app.getAccount()).toMatchObject({
      entitlement: {premium: true},
      pendingReceipts: [],
    });
  });

  it('drops a receipt that the server refuses', async () => {
    const app = await setUp({pendingReceipts: ['forged']});

    await app.startSync();

    expect(app.getAccount().pendingReceipts).toEqual([]);
  });

  it('extends the entitlement when the store reports a renewal', async () => {
    const app = await setUp();
    await app.startSync();
    await app.dispatch(checkOut('monthly', new AbortController().signal));

    app.phone.billing.renew();
    await app.settle();

    expect(app.getAccount().entitlement?.expiresAt).toBe(
      '2027-02-17T12:00:00.000Z',
    );
  });

  it('signs out when the account was deleted on another phone', async () => {
    const app = await setUp({entitlement: ACTIVE});
    app.phone.account.server.usersByEmail.clear();

    await app.startSync();

    expect(app.getAccount()).toMatchObject({user: null, entitlement: null});
  });
});

describe('a late answer of the server', () => {
  it.each([
    ['sign-out', signOut],
    ['Delete all data', deleteAllData],
  ])('does not bring premium back after %s', async (_name, clearAccount) => {
    const app = await setUp({entitlement: ACTIVE, pendingReceipts: [RECEIPT]});
    await app.setNetwork('hang');
    await app.startSync();
    await app.dispatch(clearAccount());

    await app.setNetwork('online');

    expect(app.getAccount().entitlement).toBeNull();
  });

  it('does not overwrite a purchase that was verified meanwhile', async () => {
    const app = await setUp();
    await app.phone.billing.purchase('yearly');
    await app.setNetwork('hang', 'fetchEntitlement');
    await app.startSync();
    app.phone.billing.renew();
    await app.settle();
    const premiumStatuses = new Set<boolean>();
    app.store.subscribe(() => premiumStatuses.add(app.isPremium()));

    await app.setNetwork('online');

    expect([...premiumStatuses]).toEqual([true]);
  });
});

describe('signIn', () => {
  it('ends a session that opens after the deadline', async () => {
    const app = await setUp({user: null});
    await app.dispatch(requestSignInCode(USER.email));
    await app.setNetwork('hang');
    void app.dispatch(signIn(USER.email, FAKE_SIGN_IN_CODE));
    await app.phone.clock.advanceBy(DEADLINE_MS);

    await app.setNetwork('online');

    expect(app.phone.account.getSessionUser()).toBeNull();
    expect(app.getAccount().user).toBeNull();
  });

  it('sends a receipt that was queued while signed out', async () => {
    const app = await setUp({user: null, pendingReceipts: [RECEIPT]});
    await app.dispatch(requestSignInCode(USER.email));

    await app.dispatch(signIn(USER.email, FAKE_SIGN_IN_CODE));
    await app.settle();

    expect(app.isPremium()).toBe(true);
  });
});

describe('signOut', () => {
  it('clears the user and the entitlement while offline', async () => {
    const app = await setUp({entitlement: ACTIVE});
    await app.setNetwork('offline');

    await app.dispatch(signOut());

    expect(app.getAccount()).toMatchObject({user: null, entitlement: null});
  });
});

describe('deleteAccount', () => {
  it('signs out after the server deleted the account', async () => {
    const app = await setUp({entitlement: ACTIVE});

    const result = await app.dispatch(deleteAccount());

    expect(result.ok).toBe(true);
    expect(app.getAccount()).toMatchObject({user: null, entitlement: null});
  });

  it('stays signed in when the server cannot be reached', async () => {
    const app = await setUp();
    await app.setNetwork('offline');

    const result = await app.dispatch(deleteAccount());

    expect(result).toEqual({ok: false, reason: 'unreachable'});
    expect(app.getAccount().user).toEqual(USER);
  });
});
