import {
  assertFails,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {PROJECT_ID} from '../../dev/backend/addresses';
import {adminFirestore, clearBackend} from './backend';

const COLLECTIONS = [
  'entitlements',
  'receiptOwners',
  'signInCodes',
  'rateLimits',
  'unknownCollection',
];
const CALLERS = ['owner', 'stranger', 'signed-out user'];
const STORED_DOCUMENT = {userId: 'owner', premium: false};
const PREMIUM_DOCUMENT = {userId: 'owner', premium: true};

const OPERATIONS = {
  get: collection => collection.doc('owner').get(),
  list: collection => collection.where('userId', '==', 'owner').get(),
  create: collection => collection.doc('owner').set(PREMIUM_DOCUMENT),
  update: collection => collection.doc('owner').update(PREMIUM_DOCUMENT),
  delete: collection => collection.doc('owner').delete(),
};

const DENIED_CASES = COLLECTIONS.flatMap(collection =>
  CALLERS.flatMap(caller =>
    Object.keys(OPERATIONS).map(operation => ({collection, caller, operation})),
  ),
).filter(
  ({collection, caller, operation}) =>
    !(
      collection === 'entitlements' &&
      caller === 'owner' &&
      operation === 'get'
    ),
);

// Given no rules, the library leaves those that the emulator loaded from firestore.rules.
let environment: RulesTestEnvironment;

function getCollectionAs(caller: string, name: string) {
  const context =
    caller === 'signed-out user'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(caller);
  return context.firestore().collection(name);
}

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({projectId: PROJECT_ID});
});
beforeEach(clearBackend);
afterAll(() => environment.cleanup());

describe('firestore.rules', () => {
  it('lets the owner get their entitlement', async () => {
    await adminFirestore.doc('entitlements/owner').set(STORED_DOCUMENT);

    const snapshot = await OPERATIONS.get(
      getCollectionAs('owner', 'entitlements'),
    );

    expect(snapshot.data()).toEqual(STORED_DOCUMENT);
  });

  it.each(DENIED_CASES)(
    'denies $operation on $collection to the $caller',
    async ({collection, caller, operation}) => {
      if (operation !== 'create') {
        await adminFirestore.doc(`${collection}/owner`).set(STORED_DOCUMENT);
      }

      const request = OPERATIONS[operation](
        getCollectionAs(caller, collection),
      );

      await assertFails(request);
    },
  );
});
