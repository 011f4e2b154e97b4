import {SECOND_MS} from './instant';
import type {PostureSample} from './types';

export const HOLD_DURATION_MS = 3 * SECOND_MS;
export const CHECK_TIMEOUT_MS = 60 * SECOND_MS;

/** Without a usable sample for this long, the camera or the gravity sensor is unavailable. */
export const SAMPLE_TIMEOUT_MS = 5 * SECOND_MS;

/** Bed Check renews the silence while it is open, so the alarm returns if the process dies. */
export const SILENCE_DURATION_MS = 90 * SECOND_MS;
export const SILENCE_RENEWAL_MS = 30 * SECOND_MS;

const HOLD_RESET_GAP_MS = SECOND_MS;
const HOLD_MAX_STEP_MS = 250;

const GRAVITY_RANGE = {min: 7, max: 12.5};
const MAX_FACE_DEGREES = {pitch: 35, yaw: 40, roll: 35};
const MAX_HEAD_ELEVATION_DEGREES = 40;

/** The share of gravity along the phone's width from which the user is on their side. */
const MIN_SIDE_COMPONENT = 0.7;

export type PostureVerdict =
  | 'gravityUnavailable'
  | 'noFace'
  | 'faceMisaligned'
  | 'upright'
  | 'facingDown'
  | 'lying';

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/**
 * Combines the head angles, which are relative to the camera, with gravity.
 * The signs of yaw and roll are not used, because iOS mirrors both.
 */
export function classifyPosture({
  gravity,
  face,
}: PostureSample): PostureVerdict {
  const magnitude = Math.hypot(gravity.x, gravity.y, gravity.z);
  // The range test is negated as a whole so that NaN fails it.
  if (!(magnitude >= GRAVITY_RANGE.min && magnitude <= GRAVITY_RANGE.max)) {
    return 'gravityUnavailable';
  }
  if (!face) {
    return 'noFace';
  }
  const isAligned =
    Math.abs(face.pitchAngle) <= MAX_FACE_DEGREES.pitch &&
    Math.abs(face.yawAngle) <= MAX_FACE_DEGREES.yaw &&
    Math.abs(face.rollAngle) <= MAX_FACE_DEGREES.roll;
  if (!isAligned) {
    return 'faceMisaligned';
  }

  const up = {
    x: -gravity.x / magnitude,
    y: -gravity.y / magnitude,
    z: -gravity.z / magnitude,
  };
  const pitch = toRadians(face.pitchAngle);
  const roll = toRadians(face.rollAngle);
  const elevationSine =
    Math.cos(pitch) *
      (Math.cos(roll) * up.y + Math.abs(Math.sin(roll) * up.x)) +
    Math.sin(pitch) * up.z;
  if (
    Math.abs(elevationSine) > Math.sin(toRadians(MAX_HEAD_ELEVATION_DEGREES))
  ) {
    return 'upright';
  }
  return up.z > 0 && Math.abs(up.x) < MIN_SIDE_COMPONENT
    ? 'facingDown'
    : 'lying';
}

interface Hold {
  heldMs: number;
  /** Timestamp of the latest `lying` sample. */
  lastLyingMs: number | null;
}

const INITIAL_HOLD: Hold = {heldMs: 0, lastLyingMs: null};

/** Adds one sample to the hold. Dropped or misread frames of up to a second do not reset it. */
function advanceHold(hold: Hold, verdict: PostureVerdict, nowMs: number): Hold {
  const gapMs = nowMs - (hold.lastLyingMs ?? -Infinity);
  const isContinuous = gapMs >= 0 && gapMs <= HOLD_RESET_GAP_MS;
  if (verdict !== 'lying') {
    return isContinuous ? hold : INITIAL_HOLD;
  }
  return {
    heldMs: isContinuous ? hold.heldMs + Math.min(gapMs, HOLD_MAX_STEP_MS) : 0,
    lastLyingMs: nowMs,
  };
}

/** A hint replaces the previous one only after this long, so a misread frame does not flicker. */
const HINT_DELAY_MS = 400;

/** Without a face for this long, the room is assumed to be dark. */
const DARKNESS_DELAY_MS = 2500;

export interface CheckProgress {
  hold: Hold;
  /** The latest verdict, and the timestamp since which it has been unchanged. */
  verdict: PostureVerdict | null;
  verdictSinceMs: number;
  /** The verdict to show; null until the camera has produced one. */
  hint: PostureVerdict | null;
  /** Stays true once set: the light may be the reason that a face is found. */
  needsLight: boolean;
}

export const INITIAL_PROGRESS: CheckProgress = {
  hold: INITIAL_HOLD,
  verdict: null,
  verdictSinceMs: 0,
  hint: null,
  needsLight: false,
};

/** Returns `progress` after one sample; the same object when nothing changed. */
export function advanceCheck(
  progress: CheckProgress,
  verdict: PostureVerdict,
  nowMs: number,
): CheckProgress {
  const hold = advanceHold(progress.hold, verdict, nowMs);
  const verdictSinceMs =
    verdict === progress.verdict ? progress.verdictSinceMs : nowMs;
  const stableMs = nowMs - verdictSinceMs;
  const stableHint = stableMs >= HINT_DELAY_MS ? verdict : progress.hint;
  const hint = hold.lastLyingMs === null ? stableHint : 'lying';
  const needsLight =
    progress.needsLight ||
    (verdict === 'noFace' && stableMs >= DARKNESS_DELAY_MS);
  const isUnchanged =
    hold === progress.hold &&
    verdict === progress.verdict &&
    hint === progress.hint &&
    needsLight === progress.needsLight;
  return isUnchanged
    ? progress
    : {hold, verdict, verdictSinceMs, hint, needsLight};
}
