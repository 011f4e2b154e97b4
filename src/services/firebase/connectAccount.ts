import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {
  initializeAuth,
  signInWithCustomToken,
  signOut,
  type Auth,
  type Persistence,
  type User,
} from 'firebase/auth';
import {
  doc,
  getDoc,
  getFirestore,
  type Firestore,
} from 'firebase/firestore/lite';
import {getFunctions, httpsCallable, type Functions} from 'firebase/functions';
import {FREE_ENTITLEMENT, type AccountResult} from '../../domain/account';
import type {Account} from '../types';
import {entitlementSchema, parseFailure, tokenSchema} from './responses';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

async function captureResult<Value>(
  operation: () => Promise<Value>,
): Promise<AccountResult<Value>> {
  try {
    return {ok: true, value: await operation()};
  } catch (error) {
    return parseFailure(error);
  }
}

/**
 * Given only a region, the SDK expects `new URL(region)` to throw. React Native's `URL`
 * accepts it, and the SDK then sends every call to a URL without a host.
 */
function getFunctionsOrigin({projectId}: FirebaseOptions): string {
  return `https://us-central1-${projectId}.cloudfunctions.net`;
}

/** Initializes the default Firebase app. Call it once per process. */
export function connectAccount(
  firebaseOptions: FirebaseOptions,
  persistence: Persistence,
  configureClients?: (clients: FirebaseClients) => void,
): Account {
  const app = initializeApp(firebaseOptions);
  const auth = initializeAuth(app, {persistence});
  const firestore = getFirestore(app);
  const functions = getFunctions(app, getFunctionsOrigin(firebaseOptions));
  configureClients?.({auth, firestore, functions});

  async function callFunction(name: string, data?: object): Promise<unknown> {
    return (await httpsCallable(functions, name)(data)).data;
  }

  async function runAsUser<Value>(
    operation: (user: User) => Promise<Value>,
  ): Promise<AccountResult<Value>> {
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user) {
      return {ok: false, reason: 'signedOut'};
    }
    return captureResult(async () => {
      // The Functions SDK swallows a failed token refresh and calls without a token,
      // so a network error would come back as `signedOut`.
      await user.getIdToken();
      return operation(user);
    });
  }

  return {
    requestCode: email =>
      captureResult(async () => {
        await callFunction('requestCode', {email});
      }),
    signIn: (email, code) =>
      captureResult(async () => {
        const response = await callFunction('verifyCode', {email, code});
        const {token} = tokenSchema.parse(response);
        const {user} = await signInWithCustomToken(auth, token);
        return {id: user.uid, email: user.email ?? email};
      }),
    signOut: () => captureResult(() => signOut(auth)),
    fetchEntitlement: () =>
      runAsUser(async user => {
        const snapshot = await getDoc(doc(firestore, 'entitlements', user.uid));
        return snapshot.exists()
          ? entitlementSchema.parse(snapshot.data())
          : FREE_ENTITLEMENT;
      }),
    verifyReceipt: receipt =>
      runAsUser(async () =>
        entitlementSchema.parse(await callFunction('verifyReceipt', {receipt})),
      ),
    deleteAccount: () =>
      runAsUser(async () => {
        await callFunction('deleteAccount');
      }),
  };
}
