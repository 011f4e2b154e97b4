import {addMinutes} from './instant';
import type {Entitlement, IsoInstant, Schedule, WindDownType} from './types';

const OFFLINE_GRACE_MINUTES = 7 * 24 * 60;

export const FREE_WIND_DOWN: WindDownType = 'breathing';
export const FREE_SCHEDULE_COUNT = 1;

/**
 * Returns the instant at which premium ends, or null without premium. The grace
 * period applies until a server read after `expiresAt` confirms the expiry.
 */
export function getPremiumEnd(
  entitlement: Entitlement | null,
): IsoInstant | null {
  if (!entitlement?.premium || entitlement.expiresAt === null) {
    return null;
  }
  const {expiresAt, lastVerifiedAt} = entitlement;
  return lastVerifiedAt > expiresAt
    ? expiresAt
    : addMinutes(expiresAt, OFFLINE_GRACE_MINUTES);
}

export function isPremiumAt(
  entitlement: Entitlement | null,
  instant: Date | IsoInstant,
): boolean {
  const premiumEnd = getPremiumEnd(entitlement);
  return premiumEnd !== null && new Date(instant) < new Date(premiumEnd);
}

export function getAvailableWindDown(
  windDown: WindDownType,
  isPremium: boolean,
): WindDownType {
  return isPremium ? windDown : FREE_WIND_DOWN;
}

/** Returns the schedules that ring. `schedules` is in creation order. */
export function getActiveSchedules(
  schedules: Schedule[],
  isPremium: boolean,
  freeScheduleId: string | null,
): Schedule[] {
  const activeSchedules = schedules.filter(schedule => schedule.active);
  if (isPremium) {
    return activeSchedules;
  }
  return schedules.some(schedule => schedule.id === freeScheduleId)
    ? activeSchedules.filter(schedule => schedule.id === freeScheduleId)
    : activeSchedules.slice(0, FREE_SCHEDULE_COUNT);
}
