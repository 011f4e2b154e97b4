import {addMinutes, SECOND_MS} from './instant';
import type {IsoInstant} from './types';

export const TEST_RING_DELAY_MS = 5 * SECOND_MS;
const TEST_ALARM_TIMEOUT_MINUTES = 10;

export interface TestRun {
  ringAt: IsoInstant;
  /** True once the alarm was answered, closed or timed out. */
  isAlarmOver: boolean;
}

export function getTestAlarmTimeout(testRun: TestRun): IsoInstant {
  return addMinutes(testRun.ringAt, TEST_ALARM_TIMEOUT_MINUTES);
}
