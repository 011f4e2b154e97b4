/** Mono samples from -1 to 1. */
export type Signal = Float32Array;

/** Returns a value in [0, 1). */
export type Random = () => number;

/** A multiple of the AAC frame size per loop, so that the encoder adds no padding at the seam. */
export const SAMPLE_RATE = 32_000;

/** A linear congruential generator with the constants of Numerical Recipes. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

export function interpolateLinear(
  start: number,
  end: number,
  fraction: number,
): number {
  return start + (end - start) * fraction;
}

/** A raised cosine from 0 to 1. `fraction` is clamped. */
export function easeInOut(fraction: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, fraction)))) / 2;
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function convertMidiNoteToHertz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

export function getSine(frequency: number, seconds: number): number {
  return Math.sin(2 * Math.PI * frequency * seconds);
}

export function createSignal(
  durationSeconds: number,
  getSample: (seconds: number) => number = () => 0,
): Signal {
  return new Float32Array(Math.round(durationSeconds * SAMPLE_RATE)).map(
    (_, index) => getSample(index / SAMPLE_RATE),
  );
}

export function applyEnvelope(
  signal: Signal,
  getGain: (seconds: number) => number,
): Signal {
  return signal.map((sample, index) => sample * getGain(index / SAMPLE_RATE));
}

/** Adds `source` to `target` in place. Samples past the end of `target` wrap to its start. */
export function mixInto(
  target: Signal,
  source: Signal,
  startSeconds = 0,
  gain = 1,
): void {
  const startIndex = Math.round(startSeconds * SAMPLE_RATE);
  source.forEach((sample, index) => {
    const targetIndex = (startIndex + index) % target.length;
    target[targetIndex] = (target[targetIndex] ?? 0) + sample * gain;
  });
}

export function getRms(signal: Signal): number {
  const energy = signal.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / signal.length);
}

function normalizeRms(signal: Signal): Signal {
  const rms = getRms(signal);
  return signal.map(sample => sample / rms);
}

/** One pole, 6 dB per octave. The filter starts from the end of `signal`, so a loop stays continuous. */
export function applyLowPass(signal: Signal, cutoffHertz: number): Signal {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHertz) / SAMPLE_RATE);
  let output = 0;
  function filterSample(sample: number): number {
    output += coefficient * (sample - output);
    return output;
  }
  signal.subarray(-SAMPLE_RATE).forEach(filterSample);
  return signal.map(filterSample);
}

function applyHighPass(signal: Signal, cutoffHertz: number): Signal {
  const lowBand = applyLowPass(signal, cutoffHertz);
  return signal.map((sample, index) => sample - (lowBand[index] ?? 0));
}

/** 12 dB per octave below `lowHertz` and 18 above `highHertz`. The result has an RMS of 1. */
export function applyBandPass(
  signal: Signal,
  lowHertz: number,
  highHertz: number,
): Signal {
  const highPassed = [lowHertz, lowHertz].reduce(applyHighPass, signal);
  return normalizeRms(
    [highHertz, highHertz, highHertz].reduce(applyLowPass, highPassed),
  );
}

export function createWhiteNoise(
  durationSeconds: number,
  random: Random,
): Signal {
  return createSignal(durationSeconds, () => 2 * random() - 1);
}

/** Low-pass filters two octaves apart sum to a slope of 3 dB per octave. */
export function createPinkNoise(
  durationSeconds: number,
  random: Random,
): Signal {
  const whiteNoise = createWhiteNoise(durationSeconds, random);
  const pinkNoise = createSignal(durationSeconds);
  for (const cutoffHertz of [60, 240, 960, 3840, 15_360]) {
    const band = applyLowPass(whiteNoise, cutoffHertz);
    mixInto(pinkNoise, band, 0, cutoffHertz ** -0.5);
  }
  return pinkNoise;
}
