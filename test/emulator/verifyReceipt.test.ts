import {ed25519} from '@noble/curves/ed25519';
import {verifyReceipt} from '../../functions/src';
import {
  adminAuth,
  adminFirestore,
  callFunction,
  clearBackend,
  createReceipt,
  dumpFirestore,
  getInstantInDays,
  signInUser,
} from './backend';

const OTHER_PRIVATE_KEY = '11'.repeat(32);
const OTHER_PUBLIC_KEY = Buffer.from(
  ed25519.getPublicKey(OTHER_PRIVATE_KEY),
).toString('hex');

let user: Awaited<ReturnType<typeof signInUser>>;

async function readEntitlement(userId = user.id) {
  return (await adminFirestore.doc(`entitlements/${userId}`).get()).data();
}

beforeEach(async () => {
  await clearBackend();
  user = await signInUser();
});

describe('verifyReceipt', () => {
  it('stores the plan and expiry of the receipt', async () => {
    const expiresAt = getInstantInDays(365);
    const receipt = createReceipt({plan: 'yearly', expiresAt});

    await user.call('verifyReceipt', {receipt});

    expect(await readEntitlement()).toEqual({
      userId: user.id,
      premium: true,
      plan: 'yearly',
      expiresAt,
    });
  });

  it('answers a repeated receipt like the first', async () => {
    const receipt = createReceipt();
    const firstResponse = await user.call('verifyReceipt', {receipt});

    const secondResponse = await user.call('verifyReceipt', {receipt});

    expect(secondResponse).toEqual({result: firstResponse.result});
  });

  it('extends the entitlement for a renewal', async () => {
    await user.call('verifyReceipt', {receipt: createReceipt()});
    const expiresAt = getInstantInDays(60);

    await user.call('verifyReceipt', {receipt: createReceipt({expiresAt})});

    expect(await readEntitlement()).toMatchObject({expiresAt});
  });

  it('does not shorten the entitlement for an older receipt', async () => {
    const expiresAt = getInstantInDays(60);
    await user.call('verifyReceipt', {receipt: createReceipt({expiresAt})});

    await user.call('verifyReceipt', {receipt: createReceipt()});

    expect(await readEntitlement()).toMatchObject({expiresAt});
  });

  it('grants no premium for an expired receipt', async () => {
    const receipt = createReceipt({expiresAt: getInstantInDays(-1)});

    await user.call('verifyReceipt', {receipt});

    expect(await readEntitlement()).toMatchObject({premium: false});
  });

  it.each([
    ['signed with another key', createReceipt({}, OTHER_PRIVATE_KEY)],
    ['with an edited plan', createReceipt().replace('monthly', 'yearly')],
    ['without a signature', createReceipt().slice(128)],
    ['of arbitrary text', 'premium'],
  ])('refuses a receipt %s', async (_description, receipt) => {
    const {details} = await user.call('verifyReceipt', {receipt});

    expect(details).toEqual({reason: 'invalidReceipt'});
    expect(await readEntitlement()).toBeUndefined();
  });

  it('refuses a receipt that another account has used', async () => {
    const receipt = createReceipt();
    await user.call('verifyReceipt', {receipt});
    const secondUser = await signInUser();

    const {details} = await secondUser.call('verifyReceipt', {receipt});

    expect(details).toEqual({reason: 'receiptInUse'});
    expect(await readEntitlement(secondUser.id)).toBeUndefined();
  });

  it('gives a receipt that two accounts send in parallel to one of them', async () => {
    const receipt = createReceipt();
    const users = [user, await signInUser()];

    await Promise.all(users.map(({call}) => call('verifyReceipt', {receipt})));

    const entitlements = await adminFirestore.collection('entitlements').get();
    expect(entitlements.size).toBe(1);
  });

  it('releases a receipt whose owner was deleted from Auth directly', async () => {
    const receipt = createReceipt();
    await user.call('verifyReceipt', {receipt});
    await adminAuth.deleteUser(user.id);
    const secondUser = await signInUser();

    const {result} = await secondUser.call('verifyReceipt', {receipt});

    expect(result).toMatchObject({premium: true});
  });

  it('refuses the token of a deleted user', async () => {
    await user.call('deleteAccount');

    const {details} = await user.call('verifyReceipt', {
      receipt: createReceipt(),
    });

    expect(details).toEqual({reason: 'signedOut'});
    expect(await readEntitlement()).toBeUndefined();
  });

  it('refuses a call without a token', async () => {
    const {details} = await callFunction('verifyReceipt', {
      receipt: createReceipt(),
    });

    expect(details).toEqual({reason: 'signedOut'});
  });

  it.each([
    ['no data', null],
    ['an object as the receipt', {receipt: {plan: 'yearly'}}],
    ['an oversized receipt', {receipt: 'a'.repeat(100_000)}],
    ['a plan beside the receipt', {receipt: createReceipt(), plan: 'yearly'}],
  ])('refuses %s and changes nothing', async (_description, data) => {
    const storedBefore = await dumpFirestore();

    const {details} = await user.call('verifyReceipt', data);

    expect(details).toEqual({reason: 'invalidInput'});
    expect(await dumpFirestore()).toEqual(storedBefore);
  });
});

// The emulator's configuration is fixed, so these run the same handler in the test process.
describe('verifyReceipt under a production configuration', () => {
  function runHandler(publicKey: string, receipt: string) {
    process.env.RECEIPT_PUBLIC_KEY = publicKey;
    return verifyReceipt.run({data: {receipt}, auth: {uid: user.id}});
  }

  it.each([
    ['no key', ''],
    ['a key of its own', OTHER_PUBLIC_KEY],
  ])("refuses the fake's receipt with %s", async (_description, publicKey) => {
    const request = runHandler(publicKey, createReceipt());

    await expect(request).rejects.toMatchObject({
      details: {reason: 'invalidReceipt'},
    });
  });

  it('accepts a receipt signed with the configured key', async () => {
    const receipt = createReceipt({}, OTHER_PRIVATE_KEY);

    const entitlement = await runHandler(OTHER_PUBLIC_KEY, receipt);

    expect(entitlement.premium).toBe(true);
  });
});
