import {randomInt} from 'node:crypto';
import {getFirestore, Timestamp} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  RESEND_COOLDOWN_SECONDS,
} from '../../../src/domain/signIn';
import {getCollection} from '../collections';
import {codeSecret, MAX_INSTANCES, smtpUrl} from '../config';
import {createError, parseInput} from '../errors';
import {getClientNetwork} from './clientNetwork';
import {hashCode, hashEmail, hashNetwork} from './keyedHash';
import {
  appendRequest,
  EMAIL_LIMITS,
  getRetryDelayMs,
  NETWORK_LIMITS,
} from './rateLimit';
import {requestCodeSchema} from './schemas';
import {sendCodeMail} from './sendCodeMail';

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function throwIfDelayed(
  reason: 'cooldown' | 'rateLimited',
  delayMs: number,
): void {
  if (delayMs > 0) {
    throw createError(reason, {retryAfterSeconds: Math.ceil(delayMs / 1000)});
  }
}

/** Replaces the code of `email` and counts the request, or throws and changes nothing. */
async function storeCode(
  email: string,
  code: string,
  network: string,
): Promise<void> {
  const codeRef = getCollection('signInCodes').doc(hashEmail(email));
  const emailLimitRef = getCollection('rateLimits').doc(hashEmail(email));
  const networkLimitRef = getCollection('rateLimits').doc(hashNetwork(network));

  await getFirestore().runTransaction(async transaction => {
    const previousCode = (await transaction.get(codeRef)).data();
    const [emailTimesMs = [], networkTimesMs = []] = (
      await transaction.getAll(emailLimitRef, networkLimitRef)
    ).map(snapshot => snapshot.data()?.requestTimesMs);
    const nowMs = Date.now();

    if (previousCode) {
      throwIfDelayed(
        'cooldown',
        previousCode.sentAt.toMillis() + RESEND_COOLDOWN_SECONDS * 1000 - nowMs,
      );
    }
    throwIfDelayed(
      'rateLimited',
      Math.max(
        getRetryDelayMs(emailTimesMs, EMAIL_LIMITS, nowMs),
        getRetryDelayMs(networkTimesMs, NETWORK_LIMITS, nowMs),
      ),
    );

    transaction.set(emailLimitRef, appendRequest(emailTimesMs, nowMs));
    transaction.set(networkLimitRef, appendRequest(networkTimesMs, nowMs));
    transaction.set(codeRef, {
      codeHash: hashCode(email, code),
      attemptCount: 0,
      sentAt: Timestamp.fromMillis(nowMs),
      expiresAt: Timestamp.fromMillis(nowMs + CODE_LIFETIME_MINUTES * 60_000),
    });
  });
}

/** Mails a sign-in code. It never reads Auth, so its answer cannot reveal whether an account exists. */
export const requestCode = onCall(
  {maxInstances: MAX_INSTANCES, secrets: [codeSecret, smtpUrl]},
  async request => {
    const {email} = parseInput(requestCodeSchema, request.data);
    const network = getClientNetwork(request.rawRequest.get('x-forwarded-for'));
    const code = generateCode();

    await storeCode(email, code, network);
    try {
      await sendCodeMail(email, code);
    } catch (error) {
      // The message of an SMTP error quotes the address.
      logger.error('Sending the sign-in mail failed.', {
        errorCode: (error as NodeJS.ErrnoException).code,
      });
      // Releases the cooldown. The request still counts towards the limits.
      await getCollection('signInCodes').doc(hashEmail(email)).delete();
      throw createError('mailFailed');
    }
  },
);
