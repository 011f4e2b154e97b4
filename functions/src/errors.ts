import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';
import type {ZodType} from 'zod';
import type {
  ServerFailureDetails,
  ServerFailureReason,
} from '../../src/domain/account';

const ERRORS: Record<ServerFailureReason, [FunctionsErrorCode, string]> = {
  invalidInput: ['invalid-argument', 'The request data is malformed.'],
  cooldown: ['resource-exhausted', 'A code was sent to this address recently.'],
  rateLimited: ['resource-exhausted', 'The code request limit is reached.'],
  mailFailed: ['unavailable', 'The SMTP server did not accept the message.'],
  wrongCode: ['permission-denied', 'The code does not match.'],
  expiredCode: ['permission-denied', 'This address has no valid code.'],
  tooManyAttempts: ['permission-denied', 'The code has no attempts left.'],
  signedOut: ['unauthenticated', 'The request has no existing user.'],
  invalidReceipt: ['invalid-argument', 'The receipt failed verification.'],
  receiptInUse: ['already-exists', 'The receipt belongs to another user.'],
};

/** Returns an error whose `details.reason` the client can branch on. */
export function createError(
  reason: ServerFailureReason,
  details: ServerFailureDetails = {},
): HttpsError {
  const [code, message] = ERRORS[reason];
  return new HttpsError(code, message, {reason, ...details});
}

/** Throws `invalidInput` when `data` does not match `schema`. */
export function parseInput<Input>(
  schema: ZodType<Input>,
  data: unknown,
): Input {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw createError('invalidInput');
  }
  return result.data;
}
