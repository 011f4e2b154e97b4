import {timingSafeEqual} from 'node:crypto';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {onCall, type HttpsError} from 'firebase-functions/https';
import {MAX_CODE_ATTEMPTS} from '../../../src/domain/signIn';
import {getCollection} from '../collections';
import {codeSecret, MAX_INSTANCES} from '../config';
import {createError, parseInput} from '../errors';
import {getOrCreateVerifiedUser} from '../users';
import {hashCode, hashEmail} from './keyedHash';
import {verifyCodeSchema} from './schemas';

/**
 * Consumes a correct code and resolves with null, or counts the attempt and resolves with the
 * error. Throwing inside the transaction would roll the count back and allow unlimited guesses.
 */
function redeemCode(email: string, code: string): Promise<HttpsError | null> {
  const codeRef = getCollection('signInCodes').doc(hashEmail(email));

  return getFirestore().runTransaction(async transaction => {
    const stored = (await transaction.get(codeRef)).data();
    if (!stored || stored.expiresAt.toMillis() <= Date.now()) {
      return createError('expiredCode');
    }
    if (stored.attemptCount >= MAX_CODE_ATTEMPTS) {
      return createError('tooManyAttempts');
    }
    const isCorrect = timingSafeEqual(
      Buffer.from(stored.codeHash),
      Buffer.from(hashCode(email, code)),
    );
    if (isCorrect) {
      transaction.delete(codeRef);
      return null;
    }
    const attemptCount = stored.attemptCount + 1;
    transaction.update(codeRef, {attemptCount});
    const remainingAttempts = MAX_CODE_ATTEMPTS - attemptCount;
    return remainingAttempts > 0
      ? createError('wrongCode', {remainingAttempts})
      : createError('tooManyAttempts');
  });
}

/** Exchanges a correct code for a custom token. */
export const verifyCode = onCall(
  {maxInstances: MAX_INSTANCES, secrets: [codeSecret]},
  async request => {
    const {email, code} = parseInput(verifyCodeSchema, request.data);
    const error = await redeemCode(email, code);
    if (error) {
      throw error;
    }
    const user = await getOrCreateVerifiedUser(email);
    return {token: await getAuth().createCustomToken(user.uid)};
  },
);
