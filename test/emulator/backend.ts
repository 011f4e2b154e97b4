import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore, Timestamp} from 'firebase-admin/firestore';
import {
  EMULATORS,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '../../dev/backend/addresses';
import {fetchInbox} from '../../dev/backend/inbox';
import {signReceipt, type Purchase} from '../fakes/testReceipts';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('The emulators are not running: use npm run test:emulator.');
}

const DAY_MS = 24 * 60 * 60 * 1000;
const AUTH_URL = `http://${LOOPBACK_HOST}:${EMULATORS.auth.port}`;
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATORS.functions.port}/${PROJECT_ID}/us-central1`;

const adminApp = initializeApp({projectId: PROJECT_ID}, 'tests');
export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

async function postJson(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify(body),
  });
  return JSON.parse(await response.text());
}

/** Calls a function over the callable protocol. `details` is set when it failed. */
export async function callFunction(name: string, data: unknown, headers = {}) {
  const body = await postJson(`${FUNCTIONS_URL}/${name}`, {data}, headers);
  return {
    result: body.result,
    details: body.error && (body.error.details ?? body.error),
  };
}

export async function clearBackend() {
  for (const collection of await adminFirestore.listCollections()) {
    await adminFirestore.recursiveDelete(collection);
  }
  const {users} = await adminAuth.listUsers();
  await Promise.all(users.map(user => adminAuth.deleteUser(user.uid)));
}

/** Returns every stored document by path. */
export async function dumpFirestore() {
  const documentsByPath: Record<string, unknown> = {};
  for (const collection of await adminFirestore.listCollections()) {
    for (const snapshot of (await collection.get()).docs) {
      documentsByPath[snapshot.ref.path] = snapshot.data();
    }
  }
  return documentsByPath;
}

/** The inbox is never cleared, so each test uses addresses of its own. */
export function generateEmail() {
  return `sam.${randomUUID()}@example.com`;
}

export async function fetchMail(email: string) {
  return (await fetchInbox()).filter(message => message.to === email);
}

export async function readLatestCode(email: string) {
  const [message] = await fetchMail(email);
  return /\d{6}/.exec(message.text)![0];
}

export async function obtainCode(email: string) {
  await callFunction('requestCode', {email});
  return readLatestCode(email);
}

/** Makes every stored code `elapsedSeconds` older. */
export async function ageCodes(elapsedSeconds: number) {
  const subtractElapsed = (timestamp: Timestamp) =>
    Timestamp.fromMillis(timestamp.toMillis() - elapsedSeconds * 1000);
  const {docs} = await adminFirestore.collection('signInCodes').get();
  for (const snapshot of docs) {
    await snapshot.ref.update({
      sentAt: subtractElapsed(snapshot.get('sentAt')),
      expiresAt: subtractElapsed(snapshot.get('expiresAt')),
    });
  }
}

export async function signInUser(email = generateEmail()) {
  const code = await obtainCode(email);
  const {result} = await callFunction('verifyCode', {email, code});
  const {idToken} = await postJson(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`,
    {token: result.token, returnSecureToken: true},
  );
  return {
    id: (await adminAuth.getUserByEmail(email)).uid,
    email,
    call: (name: string, data: unknown = null) =>
      callFunction(name, data, {Authorization: `Bearer ${idToken}`}),
  };
}

export function getInstantInDays(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function createReceipt(
  overrides: Partial<Purchase> = {},
  privateKey?: string,
) {
  return signReceipt(
    {
      subscriptionId: 'subscription-1',
      plan: 'monthly',
      expiresAt: getInstantInDays(30),
      ...overrides,
    },
    privateKey,
  );
}
