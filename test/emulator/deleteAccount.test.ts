import {
  adminAuth,
  callFunction,
  clearBackend,
  createReceipt,
  dumpFirestore,
  obtainCode,
  signInUser,
} from './backend';

async function signInSubscriber(subscriptionId = 'subscription-1') {
  const user = await signInUser();
  await user.call('verifyReceipt', {receipt: createReceipt({subscriptionId})});
  return user;
}

beforeEach(clearBackend);

describe('deleteAccount', () => {
  it('leaves no record of the user', async () => {
    const user = await signInSubscriber();
    await obtainCode(user.email);

    await user.call('deleteAccount');

    expect((await adminAuth.listUsers()).users).toEqual([]);
    // What remains is the request counter of the IP address, which names no user.
    expect(Object.values(await dumpFirestore())).toEqual([
      {requestTimesMs: expect.any(Array), expiresAt: expect.anything()},
    ]);
  });

  it('keeps the records of other users', async () => {
    await signInSubscriber('subscription-2');
    const pathsBefore = Object.keys(await dumpFirestore());
    const user = await signInSubscriber();

    await user.call('deleteAccount');

    expect(Object.keys(await dumpFirestore())).toEqual(pathsBefore);
    expect((await adminAuth.listUsers()).users).toHaveLength(1);
  });

  it('succeeds when repeated', async () => {
    const user = await signInSubscriber();
    await user.call('deleteAccount');

    const response = await user.call('deleteAccount');

    expect(response).toEqual({result: null});
  });

  it('lets a new account restore the subscription', async () => {
    const user = await signInSubscriber();
    await user.call('deleteAccount');
    const newUser = await signInUser(user.email);

    const {result} = await newUser.call('verifyReceipt', {
      receipt: createReceipt(),
    });

    expect(result).toMatchObject({userId: newUser.id, premium: true});
  });

  it('refuses a user id in the request', async () => {
    const otherUser = await signInSubscriber();
    const user = await signInUser();

    const {details} = await user.call('deleteAccount', {uid: otherUser.id});

    expect(details).toEqual({reason: 'invalidInput'});
    expect((await adminAuth.listUsers()).users).toHaveLength(2);
  });

  it('refuses a call without a token', async () => {
    const {details} = await callFunction('deleteAccount', null);

    expect(details).toEqual({reason: 'signedOut'});
  });
});
