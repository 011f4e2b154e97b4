import {addMinutes} from './instant';
import {getMaxRepeatCount, getRingInstant} from './night';
import type {IsoInstant, Night} from './types';

/** iOS holds 64 pending notifications and evicts the rest. */
const MAX_NOTIFICATION_COUNT = 60;

/** The longest time for which a ring sounds. It ends before the next repeat, at least a minute later. */
export const RING_DURATION_MS = 55_000;

/** 0 disables the notice. */
export const ADVANCE_NOTICE_MINUTE_OPTIONS = [0, 15, 30, 60];

export interface PlannedNotification {
  /** `lastRing` is the final ring of the plan; it asks the user to open the app. */
  kind: 'ring' | 'lastRing' | 'notice' | 'testRing';
  triggerAt: IsoInstant;
  bedtime: IsoInstant;
  /** 0 for everything but a repeat. */
  repeatIndex: number;
}

interface NotificationPlanInput {
  /** The ringing night, if any, then the pending nights in time order. */
  nights: Night[];
  advanceNoticeMinutes: number;
  /** Rings before this instant are left out while Bed Check is open. */
  silencedUntil: IsoInstant | null;
  testRingAt: IsoInstant | null;
}

/** Lists the rings from the latest due one to the last repeat. */
function listRings(night: Night): PlannedNotification[] {
  const ringCount = getMaxRepeatCount(night) - night.alarmRepeats + 1;
  return Array.from({length: ringCount}, (_, index) => {
    const repeatIndex = night.alarmRepeats + index;
    return {
      kind: 'ring',
      triggerAt: getRingInstant(night, repeatIndex),
      bedtime: night.scheduledAt,
      repeatIndex,
    };
  });
}

function planOneOff(
  kind: PlannedNotification['kind'],
  bedtime: IsoInstant,
  leadMinutes = 0,
): PlannedNotification {
  const triggerAt = addMinutes(bedtime, -leadMinutes);
  return {kind, triggerAt, bedtime, repeatIndex: 0};
}

function* iterateByPriority({
  nights,
  advanceNoticeMinutes,
  testRingAt,
}: NotificationPlanInput): Generator<PlannedNotification> {
  const [nextNight, ...laterNights] = nights;
  if (testRingAt !== null) {
    yield planOneOff('testRing', testRingAt);
  }
  if (nextNight) {
    yield* listRings(nextNight);
  }
  for (const night of laterNights) {
    const kind = night === laterNights.at(-1) ? 'lastRing' : 'ring';
    yield planOneOff(kind, night.scheduledAt);
  }
  for (const night of nights) {
    if (advanceNoticeMinutes > 0 && night.state === 'pending') {
      yield planOneOff('notice', night.scheduledAt, advanceNoticeMinutes);
    }
    if (night !== nextNight) {
      yield* listRings(night).slice(1);
    }
  }
}

/**
 * Returns the notifications that may exist. The latest due ring and a due advance
 * notice are included: they may be displayed or about to be delivered.
 */
export function buildNotificationPlan(
  input: NotificationPlanInput,
): PlannedNotification[] {
  const {silencedUntil} = input;
  const plan: PlannedNotification[] = [];
  for (const notification of iterateByPriority(input)) {
    if (silencedUntil === null || notification.triggerAt >= silencedUntil) {
      plan.push(notification);
    }
    if (plan.length === MAX_NOTIFICATION_COUNT) {
      break;
    }
  }
  return plan;
}
