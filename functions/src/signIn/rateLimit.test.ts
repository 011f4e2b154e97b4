import {appendRequest, EMAIL_LIMITS, getRetryDelayMs} from './rateLimit';

const HOUR_MS = 60 * 60 * 1000;

describe('getRetryDelayMs', () => {
  it('allows a fifth request within an hour', () => {
    expect(getRetryDelayMs([0, 1, 2, 3], EMAIL_LIMITS, 4)).toBe(0);
  });

  it('delays a sixth request until the first is an hour old', () => {
    const delayMs = getRetryDelayMs([0, 1, 2, 3, 4], EMAIL_LIMITS, 1000);

    expect(delayMs).toBe(HOUR_MS - 1000);
  });

  it('delays an eleventh request until the first is a day old', () => {
    const hourlyTimesMs = Array.from(
      {length: 10},
      (_, index) => index * HOUR_MS,
    );

    const delayMs = getRetryDelayMs(hourlyTimesMs, EMAIL_LIMITS, 10 * HOUR_MS);

    expect(delayMs).toBe(14 * HOUR_MS);
  });
});

describe('appendRequest', () => {
  it('drops requests that are older than a day', () => {
    const {requestTimesMs} = appendRequest([0, 2 * HOUR_MS], 25 * HOUR_MS);

    expect(requestTimesMs).toEqual([2 * HOUR_MS, 25 * HOUR_MS]);
  });
});
