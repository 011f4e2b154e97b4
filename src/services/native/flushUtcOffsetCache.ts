const FIRST_YEAR = 1971;

/** More than the 32 intervals that Hermes caches. */
const YEAR_COUNT = 50;

/**
 * Makes `Date` use the phone's current time zone.
 *
 * Hermes caches UTC offsets and consults the system only on a cache miss, and
 * React Native does not call `resetTimezoneCache` when the zone changes
 * (https://github.com/facebook/hermes/issues/1751). Reading the offset of many
 * distant dates evicts every cached interval.
 */
export function flushUtcOffsetCache(): void {
  for (let index = 0; index < YEAR_COUNT; index++) {
    new Date(Date.UTC(FIRST_YEAR + index, 0)).getTimezoneOffset();
  }
}
