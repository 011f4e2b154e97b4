import {LOOP_SECONDS} from '../../src/domain/windDown/timeline';
import {
  convertDecibelsToGain,
  easeInOut,
  getSine,
  type Random,
  type Signal,
} from './signal';

const LULL_SECONDS = 6;

/** Returns the nearest frequency that completes a whole number of cycles per loop. */
export function roundToLoop(frequency: number): number {
  return Math.round(frequency * LOOP_SECONDS) / LOOP_SECONDS;
}

/** Lowers the level around the seam, where iOS pauses briefly. */
export function getLullGain(seconds: number, depthDecibels: number): number {
  const distance = Math.min(seconds, LOOP_SECONDS - seconds);
  return convertDecibelsToGain(
    -depthDecibels * (1 - easeInOut(distance / LULL_SECONDS)),
  );
}

/** Returns a slow, irregular gain that repeats every loop and stays within `depthDecibels` of 1. */
export function createDrift(
  random: Random,
  depthDecibels: number,
): (seconds: number) => number {
  const waves = [3, 7, 11].map(cycleCount => ({
    frequency: cycleCount / LOOP_SECONDS,
    offsetSeconds: random() * LOOP_SECONDS,
  }));
  return seconds => {
    const sum = waves.reduce(
      (total, wave) =>
        total + getSine(wave.frequency, seconds + wave.offsetSeconds),
      0,
    );
    return convertDecibelsToGain((depthDecibels * sum) / waves.length);
  };
}

export function createStereo(
  createChannel: (channelIndex: number) => Signal,
): [Signal, Signal] {
  return [createChannel(0), createChannel(1)];
}
