import {
  applyEnvelope,
  convertDecibelsToGain,
  convertMidiNoteToHertz,
  createSignal,
  easeInOut,
  getSine,
  interpolateLinear,
  mixInto,
  type Random,
  type Signal,
} from './signal';

/** iOS plays its default sound in place of one that lasts 30 seconds or more. */
const TONE_SECONDS = 24;
const RISE_DECIBELS = 7;
const RISE_SECONDS = 9;
const RELEASE_SECONDS = 1;
const MAX_PARTIAL_HERTZ = 2500;

interface Instrument {
  /** `[frequency ratio, gain]`. */
  partials: [number, number][];
  attackSeconds: number;
  decaySeconds: number;
}

interface Melody {
  /** MIDI notes of a pentatonic scale. Phrases alternate; null is a rest. */
  phrases: (number | null)[][];
  noteIntervalSeconds: number;
  phraseSeconds: number;
}

function createNote(instrument: Instrument, midiNote: number): Signal {
  const {attackSeconds, decaySeconds} = instrument;
  const frequency = convertMidiNoteToHertz(midiNote);
  const partials = instrument.partials.filter(
    ([ratio]) => ratio * frequency <= MAX_PARTIAL_HERTZ,
  );
  const durationSeconds = decaySeconds * 5;
  return createSignal(durationSeconds, seconds => {
    // A higher partial decays faster.
    const sum = partials.reduce(
      (total, [ratio, gain]) =>
        total +
        gain *
          getSine(ratio * frequency, seconds) *
          Math.exp((-seconds * ratio) / decaySeconds),
      0,
    );
    return (
      sum *
      easeInOut(seconds / attackSeconds) *
      easeInOut((durationSeconds - seconds) / decaySeconds)
    );
  });
}

function renderMelody(
  instrument: Instrument,
  {phrases, noteIntervalSeconds, phraseSeconds}: Melody,
  random: Random,
): Signal[] {
  // Twice the length, so that no note wraps to the start.
  const mix = createSignal(2 * TONE_SECONDS);
  for (let index = 0; index < TONE_SECONDS / phraseSeconds; index++) {
    phrases[index % phrases.length]?.forEach((midiNote, noteIndex) => {
      if (midiNote !== null) {
        mixInto(
          mix,
          createNote(instrument, midiNote),
          index * phraseSeconds + noteIndex * noteIntervalSeconds,
          interpolateLinear(0.85, 1, random()),
        );
      }
    });
  }
  const tone = applyEnvelope(
    mix.subarray(0, mix.length / 2),
    seconds =>
      convertDecibelsToGain(RISE_DECIBELS * easeInOut(seconds / RISE_SECONDS)) *
      easeInOut((TONE_SECONDS - seconds) / RELEASE_SECONDS),
  );
  return [tone];
}

/** Slow struck bars with inharmonic partials, in a falling line. */
export function createChimes(random: Random): Signal[] {
  return renderMelody(
    {
      partials: [
        [1, 1],
        [1.003, 0.15],
        [2.76, 0.3],
      ],
      attackSeconds: 0.004,
      decaySeconds: 1.1,
    },
    {
      phrases: [
        [81, 78, 76, 74],
        [78, 81, 83, null, 81],
        [86, 83, 81, 78],
        [76, 78, 76, null, 74],
      ],
      noteIntervalSeconds: 0.55,
      phraseSeconds: 4,
    },
    random,
  );
}

/** Quick plucked arpeggios with harmonic partials. */
export function createHarp(random: Random): Signal[] {
  return renderMelody(
    {
      partials: [
        [1, 1],
        [2, 0.4],
        [3, 0.18],
        [4, 0.08],
      ],
      attackSeconds: 0.008,
      decaySeconds: 0.45,
    },
    {
      phrases: [
        [72, 76, 79, 81, 84, 88, null, 84, null, 79],
        [74, 76, 81, 84, 86, 91, null, 88, null, 84],
        [72, 74, 79, 81, 86, 88, null, 86, null, 81],
        [88, 86, 84, 81, 79, 76, null, 74, null, 72],
      ],
      noteIntervalSeconds: 0.17,
      phraseSeconds: 3,
    },
    random,
  );
}

/** Short, regular pulses: the most insistent tone. */
export function createBeacon(random: Random): Signal[] {
  return renderMelody(
    {
      partials: [
        [1, 1],
        [2, 0.3],
      ],
      attackSeconds: 0.02,
      decaySeconds: 0.2,
    },
    {
      phrases: [
        [79, 79, 86],
        [79, 79, 84],
      ],
      noteIntervalSeconds: 0.24,
      phraseSeconds: 1.5,
    },
    random,
  );
}

/** iOS vibrates only for a notification that has a sound. */
export function createSilence(): Signal[] {
  return [createSignal(1)];
}
