import {addMinutes, getElapsedMinutes, getUtcOffsetMinutes} from './instant';
import {endLock} from './lockPlan';
import {getDueRepeatCount, getRingTimeout} from './night';
import type {IsoInstant, Night} from './types';

/** Longer than any wind-down, so it ends only one that was left paused. */
const WIND_DOWN_TIMEOUT_MINUTES = 180;

/** The time of a zone change is unknown; it is assumed to lie within this period. */
const ZONE_CHANGE_PERIOD_MINUTES = 24 * 60;

interface AdvanceContext {
  now: IsoInstant;
  scheduleIds: string[];
  /** The night whose wind-down this process is playing. */
  playingNightId: string | null;
}

export function getWindDownTimeout(night: Night): IsoInstant | null {
  return night.inBedAt && addMinutes(night.inBedAt, WIND_DOWN_TIMEOUT_MINUTES);
}

function isOutdatedByZoneChange(night: Night, now: IsoInstant): boolean {
  return (
    night.utcOffsetMinutes !== getUtcOffsetMinutes(night.scheduledAt) &&
    getElapsedMinutes(night.scheduledAt, now) < ZONE_CHANGE_PERIOD_MINUTES
  );
}

/** Returns the planned nights whose time has come, with the values that they were planned with. */
export function getDueNights(upcoming: Night[], now: IsoInstant): Night[] {
  return upcoming.filter(
    night => night.scheduledAt <= now && !isOutdatedByZoneChange(night, now),
  );
}

function moveToCurrentZone(night: Night): Night {
  const utcOffsetMinutes = getUtcOffsetMinutes(night.scheduledAt);
  const shiftInstant = (instant: IsoInstant): IsoInstant =>
    addMinutes(instant, night.utcOffsetMinutes - utcOffsetMinutes);
  return {
    ...night,
    utcOffsetMinutes,
    scheduledAt: shiftInstant(night.scheduledAt),
    lockStart: night.lockStart && shiftInstant(night.lockStart),
    lockEnd: night.lockEnd && shiftInstant(night.lockEnd),
  };
}

/**
 * Returns the night that was planned in another zone and would be ringing in this one.
 * iOS delivers it at the local time, unless the zone change jumped over that time.
 */
export function findRezonedNight(
  upcoming: Night[],
  now: IsoInstant,
): Night | undefined {
  return upcoming
    .filter(
      night => night.state === 'pending' && isOutdatedByZoneChange(night, now),
    )
    .map(moveToCurrentZone)
    .find(night => night.scheduledAt <= now && now < getRingTimeout(night));
}

function advanceAlarm(night: Night, context: AdvanceContext): Night | null {
  const {now, scheduleIds} = context;
  const alarmRepeats = getDueRepeatCount(night, now);
  if (now >= getRingTimeout(night)) {
    return {...night, state: 'missed', alarmRepeats, windDown: null};
  }
  if (!scheduleIds.includes(night.scheduleId)) {
    return null;
  }
  return night.state === 'ringing' && night.alarmRepeats === alarmRepeats
    ? night
    : {...night, state: 'ringing', alarmRepeats};
}

function advanceWindDown(night: Night, context: AdvanceContext): Night {
  const timeout = getWindDownTimeout(night);
  const isPlaying =
    night.id === context.playingNightId &&
    timeout !== null &&
    context.now < timeout;
  return isPlaying ? night : {...night, state: 'done'};
}

function advanceNightState(
  night: Night,
  context: AdvanceContext,
): Night | null {
  // The clock was corrected backwards; the night is planned again.
  if (night.inBedAt === null && night.scheduledAt > context.now) {
    return null;
  }
  switch (night.state) {
    case 'pending':
    case 'ringing':
      return advanceAlarm(night, context);
    case 'inBed':
    case 'windingDown':
      return advanceWindDown(night, context);
    default:
      return night;
  }
}

/** Returns `night` as it stands at `context.now`: the same object when unchanged, null when it is dropped. */
export function advanceNight(
  night: Night,
  context: AdvanceContext,
): Night | null {
  const advanced = advanceNightState(night, context);
  return advanced && !context.scheduleIds.includes(night.scheduleId)
    ? endLock(advanced, context.now)
    : advanced;
}
