import {z} from 'zod/v3';
import {
  SERVER_FAILURE_REASONS,
  type AccountFailure,
} from '../../domain/account';
import {PLAN_IDS} from '../../domain/types';

export const tokenSchema = z.object({token: z.string()});

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum(PLAN_IDS).nullable(),
  expiresAt: z.string().datetime().nullable(),
});

const functionErrorSchema = z.object({
  details: z.object({
    reason: z.enum(SERVER_FAILURE_REASONS),
    retryAfterSeconds: z.number().optional(),
    remainingAttempts: z.number().optional(),
  }),
});

const endedSessionErrorSchema = z.object({
  code: z.enum([
    'auth/invalid-refresh-token',
    'auth/invalid-user-token',
    'auth/user-disabled',
    'auth/user-token-expired',
  ]),
});

/**
 * Maps an SDK error to a failure. A Functions error code says little (a dropped connection
 * gives `functions/internal`), so only `details.reason` counts as an answer of the server.
 */
export function parseFailure(error: unknown): AccountFailure {
  const functionError = functionErrorSchema.safeParse(error);
  if (functionError.success) {
    return {ok: false, ...functionError.data.details};
  }
  const hasSessionEnded = endedSessionErrorSchema.safeParse(error).success;
  return {ok: false, reason: hasSessionEnded ? 'signedOut' : 'unreachable'};
}
