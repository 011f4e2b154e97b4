import {LOOP_SECONDS} from '../../src/domain/windDown/timeline';
import {createDrift, createStereo, getLullGain} from './loop';
import {
  applyBandPass,
  applyEnvelope,
  applyLowPass,
  createPinkNoise,
  createSignal,
  createWhiteNoise,
  easeInOut,
  getSine,
  interpolateLinear,
  mixInto,
  type Random,
  type Signal,
} from './signal';

const DROPS_PER_SECOND = 90;

/** The periods add up to `LOOP_SECONDS`, which puts the seam in a trough. */
const SWELL_PERIODS_SECONDS = [11, 9.5, 12.5, 10, 13, 8.5, 11.5, 12, 9, 10, 13];
const SWELL_TAIL_SECONDS = 6;

/** A damped resonance at 1 to 6 kHz under a burst of noise. */
function createDrop(random: Random): Signal {
  const frequency = 1000 * 6 ** random();
  const decaySeconds = interpolateLinear(0.0008, 0.0035, random());
  return createSignal(decaySeconds * 7, seconds => {
    const envelope =
      easeInOut(seconds / 0.0003) * Math.exp(-seconds / decaySeconds);
    return envelope * (0.7 * getSine(frequency, seconds) + random() - 0.5);
  });
}

export function createRain(random: Random): Signal[] {
  const [left, right] = createStereo(() =>
    applyBandPass(createPinkNoise(LOOP_SECONDS, random), 250, 6500),
  );
  for (let index = 0; index < DROPS_PER_SECOND * LOOP_SECONDS; index++) {
    const drop = createDrop(random);
    const startSeconds = random() * LOOP_SECONDS;
    // Most drops are distant; the power leaves a few close ones.
    const gain = interpolateLinear(0.8, 6, random() ** 5);
    const panAngle = (random() * Math.PI) / 2;
    mixInto(left, drop, startSeconds, gain * Math.cos(panAngle));
    mixInto(right, drop, startSeconds, gain * Math.sin(panAngle));
  }
  const getDrift = createDrift(random, 2);
  return [left, right].map(channel =>
    applyEnvelope(
      applyLowPass(channel, 7000),
      seconds => getDrift(seconds) * getLullGain(seconds, 5),
    ),
  );
}

/** A quick rise and a slow decay, which overlaps the next swell. */
function createSwell(periodSeconds: number): Signal {
  const riseSeconds = periodSeconds * 0.28;
  const durationSeconds = periodSeconds + SWELL_TAIL_SECONDS;
  return createSignal(
    durationSeconds,
    seconds =>
      easeInOut(seconds / riseSeconds) *
      Math.exp(-Math.max(0, seconds - riseSeconds) / (periodSeconds * 0.3)) *
      easeInOut((durationSeconds - seconds) / SWELL_TAIL_SECONDS),
  );
}

function createSwellEnvelope(gains: number[], delaySeconds: number): Signal {
  const envelope = createSignal(LOOP_SECONDS);
  let startSeconds = delaySeconds;
  SWELL_PERIODS_SECONDS.forEach((periodSeconds, index) => {
    mixInto(envelope, createSwell(periodSeconds), startSeconds, gains[index]);
    startSeconds += periodSeconds;
  });
  return envelope;
}

export function createOcean(random: Random): Signal[] {
  const swellGains = SWELL_PERIODS_SECONDS.map(() =>
    interpolateLinear(0.7, 1, random()),
  );
  const bands = [
    {lowHertz: 110, highHertz: 900, delaySeconds: 0, floor: 0.2, gain: 1},
    {lowHertz: 700, highHertz: 5000, delaySeconds: 1, floor: 0.03, gain: 0.55},
  ];
  return createStereo(channelIndex => {
    const channel = createSignal(LOOP_SECONDS);
    for (const {lowHertz, highHertz, delaySeconds, floor, gain} of bands) {
      // Each wave reaches the right channel later, as if it ran along the shore.
      const envelope = createSwellEnvelope(
        swellGains,
        delaySeconds + channelIndex * 0.3,
      );
      const band = applyBandPass(
        createPinkNoise(LOOP_SECONDS, random),
        lowHertz,
        highHertz,
      ).map((sample, index) => sample * (floor + (envelope[index] ?? 0)));
      mixInto(channel, band, 0, gain);
    }
    return channel;
  });
}

export function createBrownNoise(random: Random): Signal[] {
  return createStereo(() => {
    const integrated = applyLowPass(createWhiteNoise(LOOP_SECONDS, random), 40);
    return applyEnvelope(applyBandPass(integrated, 120, 5000), seconds =>
      getLullGain(seconds, 3),
    );
  });
}
