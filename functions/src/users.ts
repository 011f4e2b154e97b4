import {FirebaseAuthError, getAuth, type UserRecord} from 'firebase-admin/auth';
import type {CallableRequest} from 'firebase-functions/https';
import {createError} from './errors';

/** Resolves with null when `request` rejects with the Auth error `errorCode`. */
async function ignoreAuthError<Value>(
  errorCode: string,
  request: Promise<Value>,
): Promise<Value | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === errorCode) {
      return null;
    }
    throw error;
  }
}

/** Throws `signedOut` without a valid token. A deleted user's token stays valid until it expires. */
export function getCallerId(request: CallableRequest): string {
  if (!request.auth) {
    throw createError('signedOut');
  }
  return request.auth.uid;
}

export function findUser(userId: string): Promise<UserRecord | null> {
  return ignoreAuthError('auth/user-not-found', getAuth().getUser(userId));
}

export async function deleteUser(userId: string): Promise<void> {
  await ignoreAuthError('auth/user-not-found', getAuth().deleteUser(userId));
}

/** Returns the user of `email`, whose ownership the caller has just proved, creating it if needed. */
export async function getOrCreateVerifiedUser(
  email: string,
): Promise<UserRecord> {
  const auth = getAuth();
  const existingUser = await ignoreAuthError(
    'auth/user-not-found',
    auth.getUserByEmail(email),
  );
  if (existingUser?.emailVerified) {
    return existingUser;
  }
  if (existingUser) {
    // Only this function verifies an address. Anyone can register an unverified one through
    // a sign-in provider enabled by mistake, and would keep access to the owner's account.
    await deleteUser(existingUser.uid);
  }
  return auth.createUser({email, emailVerified: true});
}
