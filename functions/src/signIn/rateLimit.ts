import {Timestamp} from 'firebase-admin/firestore';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

interface RateLimit {
  windowMs: number;
  maxRequestCount: number;
}

export const EMAIL_LIMITS: RateLimit[] = [
  {windowMs: HOUR_MS, maxRequestCount: 5},
  {windowMs: DAY_MS, maxRequestCount: 10},
];

export const NETWORK_LIMITS: RateLimit[] = [
  {windowMs: HOUR_MS, maxRequestCount: 20},
  {windowMs: DAY_MS, maxRequestCount: 100},
];

/** Returns the time until every limit allows a request, or 0. `requestTimesMs` is oldest first. */
export function getRetryDelayMs(
  requestTimesMs: number[],
  limits: RateLimit[],
  nowMs: number,
): number {
  const delaysMs = limits.map(({windowMs, maxRequestCount}) => {
    const oldestCountedMs = requestTimesMs.at(-maxRequestCount);
    return oldestCountedMs === undefined
      ? 0
      : oldestCountedMs + windowMs - nowMs;
  });
  return Math.max(0, ...delaysMs);
}

/** Returns the `rateLimits` document after a request at `nowMs`. */
export function appendRequest(
  requestTimesMs: number[],
  nowMs: number,
): {requestTimesMs: number[]; expiresAt: Timestamp} {
  return {
    requestTimesMs: [
      ...requestTimesMs.filter(timeMs => timeMs > nowMs - DAY_MS),
      nowMs,
    ],
    expiresAt: Timestamp.fromMillis(nowMs + DAY_MS),
  };
}
