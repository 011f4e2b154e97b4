import {deleteApp, getApps} from 'firebase/app';
import {getAuth, inMemoryPersistence} from 'firebase/auth';
import {createEmulatorAccount} from '../../dev/backend/createEmulatorAccount';
import {createFirebaseAccount} from '../../src/services/firebase/createFirebaseAccount';
import type {Account} from '../../src/services/types';
import {createFakeBilling} from '../fakes/createFakeBilling';
import {
  adminAuth,
  clearBackend,
  createReceipt,
  generateEmail,
  readLatestCode,
} from './backend';

const getPersistence = () => inMemoryPersistence;

let account: Account;
let email: string;

async function signIn() {
  await account.requestCode(email);
  return account.signIn(email, await readLatestCode(email));
}

async function deleteApps() {
  await Promise.all(getApps().map(deleteApp));
}

function expireIdToken() {
  const user = getAuth().currentUser!;
  const getIdToken = user.getIdToken.bind(user);
  jest.spyOn(user, 'getIdToken').mockImplementation(() => getIdToken(true));
}

beforeEach(async () => {
  await clearBackend();
  account = createEmulatorAccount({getPersistence});
  email = generateEmail();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await deleteApps();
});

describe("the app's Firebase client", () => {
  it('goes from the code mail to premium', async () => {
    await signIn();
    const purchase = await createFakeBilling({now: () => new Date()}).purchase(
      'yearly',
    );

    await account.verifyReceipt(purchase.value);

    expect(await account.fetchEntitlement()).toMatchObject({
      ok: true,
      value: {premium: true, plan: 'yearly'},
    });
  });

  it('resolves a sign-in with the Auth user', async () => {
    const result = await signIn();

    const {uid} = await adminAuth.getUserByEmail(email);
    expect(result).toEqual({ok: true, value: {id: uid, email}});
  });

  it('reads a free entitlement for a new user', async () => {
    await signIn();

    expect(await account.fetchEntitlement()).toEqual({
      ok: true,
      value: {premium: false, plan: null, expiresAt: null},
    });
  });

  it('reads premium after a sign-in on a new phone', async () => {
    await signIn();
    await account.verifyReceipt(createReceipt());
    await deleteApps();
    account = createEmulatorAccount({getPersistence});

    await signIn();

    expect(await account.fetchEntitlement()).toMatchObject({
      value: {premium: true},
    });
  });

  it("passes on the server's reason and details", async () => {
    await account.requestCode(email);

    expect(await account.requestCode(email)).toEqual({
      ok: false,
      reason: 'cooldown',
      retryAfterSeconds: expect.any(Number),
    });
  });

  it('reports `signedOut` after a sign-out', async () => {
    await signIn();

    await account.signOut();

    expect(await account.fetchEntitlement()).toEqual({
      ok: false,
      reason: 'signedOut',
    });
  });

  it('deletes the account', async () => {
    await signIn();

    const result = await account.deleteAccount();

    expect(result.ok).toBe(true);
    expect((await adminAuth.listUsers()).users).toEqual([]);
  });

  it('reports `signedOut` once the token of a deleted user expires', async () => {
    const {value: user} = await signIn();
    await adminAuth.deleteUser(user.id);
    expireIdToken();

    expect(await account.fetchEntitlement()).toEqual({
      ok: false,
      reason: 'signedOut',
    });
  });

  it('reports `unreachable` when the connection drops', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('offline'));

    expect(await account.requestCode(email)).toEqual({
      ok: false,
      reason: 'unreachable',
    });
  });

  it('reports `unreachable` behind a captive portal', async () => {
    jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(new Response('<html>Log in to Wi-Fi</html>'));

    expect(await account.requestCode(email)).toEqual({
      ok: false,
      reason: 'unreachable',
    });
  });

  it('reports `unreachable`, not `signedOut`, when a token refresh has no network', async () => {
    await signIn();
    jest
      .spyOn(getAuth().currentUser!, 'getIdToken')
      .mockRejectedValue({code: 'auth/network-request-failed'});

    expect(await account.verifyReceipt(createReceipt())).toEqual({
      ok: false,
      reason: 'unreachable',
    });
  });

  it('creates no Firebase app before the first call', () => {
    expect(getApps()).toEqual([]);
  });

  it.each([
    ['no options', null],
    ['options without an API key', {projectId: 'demo-bedward'}],
  ])(
    'reports `notConfigured` for %s',
    async (_description, firebaseOptions) => {
      account = createFirebaseAccount({firebaseOptions, getPersistence});

      expect(await account.requestCode(email)).toEqual({
        ok: false,
        reason: 'notConfigured',
      });
    },
  );
});
