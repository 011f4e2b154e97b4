import type {WindDownScript, WindDownStep} from './catalog';

/** The length of every wind-down track. */
export const LOOP_SECONDS = 120;

const SEAM_TOLERANCE_SECONDS = 0.5;
/** A reported position at most this far behind is jitter, not a new loop. */
const MAX_JITTER_SECONDS = 5;
const MAX_CUE_DELAY_SECONDS = 2;
const QUIET_SOUND_VOLUME = 0.4;

/**
 * Converts `trackSeconds`, which returns to 0 at every loop, to the script position that
 * follows `previousSeconds`. The result is a whole number and never decreases.
 */
export function getNextPosition(
  previousSeconds: number,
  trackSeconds: number,
): number {
  const offset = Math.round(trackSeconds) - (previousSeconds % LOOP_SECONDS);
  const advance = (offset + LOOP_SECONDS) % LOOP_SECONDS;
  const isBehind = advance >= LOOP_SECONDS - MAX_JITTER_SECONDS;
  return isBehind ? previousSeconds : previousSeconds + advance;
}

export function isAtLoopSeam(trackSeconds: number): boolean {
  const distance = Math.min(trackSeconds, LOOP_SECONDS - trackSeconds);
  return distance < SEAM_TOLERANCE_SECONDS;
}

function findLatestStep(
  script: WindDownScript,
  isMatch: (step: WindDownStep) => boolean,
): WindDownStep {
  return script.steps.filter(isMatch).at(-1) ?? script.steps[0];
}

export function getStep(
  script: WindDownScript,
  positionSeconds: number,
): WindDownStep {
  return findLatestStep(script, step => step.startSeconds <= positionSeconds);
}

export function isCueOnTime(
  step: WindDownStep,
  positionSeconds: number,
): boolean {
  return positionSeconds - step.startSeconds <= MAX_CUE_DELAY_SECONDS;
}

/**
 * Speech cannot be paused on Android, so a guided script repeats its step. It goes back
 * further from a step that makes no sense alone: an exhale, or a tension without its instruction.
 */
export function getResumePosition(
  script: WindDownScript,
  positionSeconds: number,
): number {
  if (script.type === 'sounds') {
    return positionSeconds;
  }
  return findLatestStep(
    script,
    ({startSeconds, phase}) =>
      startSeconds <= positionSeconds &&
      phase !== 'exhale' &&
      phase !== 'tense',
  ).startSeconds;
}

/**
 * In quiet mode a guided script is muted, and its track plays only to keep the position
 * advancing. A sleep sound is the wind-down itself, so it is only lowered.
 */
export function getVolume(
  script: WindDownScript,
  positionSeconds: number,
  isQuiet: boolean,
): number {
  const quietVolume = script.type === 'sounds' ? QUIET_SOUND_VOLUME : 0;
  const remainingSeconds = script.durationSeconds - positionSeconds;
  const fadeFraction = Math.min(1, remainingSeconds / script.fadeSeconds);
  // Perceived loudness falls about evenly when the amplitude is squared.
  return (isQuiet ? quietVolume : 1) * fadeFraction ** 2;
}
