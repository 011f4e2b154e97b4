declare function setProcessTimeZone(timeZone: string): void;

export const DEFAULT_TIME_ZONE = 'Europe/London';

/** Changes the time zone of `Date` and `Intl` until the current test ends. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
