import {
  BREATH_SECONDS,
  EXHALE_SECONDS,
  INHALE_SECONDS,
} from '../../src/domain/windDown/breathing';
import {LOOP_SECONDS} from '../../src/domain/windDown/timeline';
import {createDrift, createStereo, getLullGain, roundToLoop} from './loop';
import {
  applyBandPass,
  applyEnvelope,
  convertMidiNoteToHertz,
  createPinkNoise,
  createSignal,
  easeInOut,
  getSine,
  interpolateLinear,
  mixInto,
  type Random,
  type Signal,
} from './signal';

/** MIDI notes of Dmaj9, Bm7, Gmaj9 and Asus. */
const PAD_CHORDS = [
  [50, 57, 64, 66, 73],
  [47, 59, 62, 66, 69],
  [55, 59, 62, 66, 69],
  [52, 57, 62, 64, 71],
];

/** The inhale arpeggio rises and the exhale arpeggio falls, so the two differ without a voice. */
const INHALE_NOTES = [69, 73, 76];
const EXHALE_NOTES = [71, 69, 64];

/** Two detuned oscillators, which beat slowly, and two faint harmonics. */
function createTone(
  midiNote: number,
  durationSeconds: number,
  random: Random,
): Signal {
  const frequency = roundToLoop(convertMidiNoteToHertz(midiNote));
  const detunedFrequency = roundToLoop(
    frequency + interpolateLinear(0.1, 0.35, random()),
  );
  return createSignal(
    durationSeconds,
    seconds =>
      getSine(frequency, seconds) +
      0.35 * getSine(detunedFrequency, seconds) +
      0.18 * getSine(2 * frequency, seconds) +
      0.04 * getSine(3 * detunedFrequency, seconds),
  );
}

export function createPad(random: Random): Signal[] {
  const chordSeconds = LOOP_SECONDS / PAD_CHORDS.length;
  const overlapSeconds = 10;
  const toneSeconds = chordSeconds + overlapSeconds;
  return createStereo(() => {
    const channel = createSignal(LOOP_SECONDS);
    PAD_CHORDS.forEach((chord, chordIndex) => {
      const startSeconds =
        LOOP_SECONDS + chordIndex * chordSeconds - overlapSeconds / 2;
      for (const midiNote of chord) {
        const getDrift = createDrift(random, 5);
        const tone = applyEnvelope(
          createTone(midiNote, toneSeconds, random),
          seconds =>
            getDrift(seconds) *
            easeInOut(
              Math.min(seconds, toneSeconds - seconds) / overlapSeconds,
            ),
        );
        // A phone speaker loses the bass, and high notes would compete with the voice.
        const isOuterNote = midiNote < 56 || midiNote > 68;
        mixInto(channel, tone, startSeconds, isOuterNote ? 0.5 : 1);
      }
    });
    // A sustained tone would click at the seam, so the progression ends in a rest.
    return applyEnvelope(channel, seconds => getLullGain(seconds, 40));
  });
}

/** 0 when the lungs are empty and 1 when they are full. */
function getLungFraction(seconds: number): number {
  const breathSeconds = seconds % BREATH_SECONDS;
  return breathSeconds < INHALE_SECONDS
    ? easeInOut(breathSeconds / INHALE_SECONDS)
    : 1 - easeInOut((breathSeconds - INHALE_SECONDS) / EXHALE_SECONDS);
}

function createArpeggio(
  midiNotes: number[],
  gains: number[],
  durationSeconds: number,
  random: Random,
): Signal {
  const noteIntervalSeconds = durationSeconds / (midiNotes.length + 0.5);
  const noteSeconds = noteIntervalSeconds * 2.5;
  const arpeggio = createSignal(durationSeconds + noteSeconds);
  midiNotes.forEach((midiNote, index) => {
    const note = applyEnvelope(
      createTone(midiNote, noteSeconds, random),
      seconds =>
        easeInOut(seconds / 0.35) * easeInOut(1 - seconds / noteSeconds),
    );
    mixInto(arpeggio, note, index * noteIntervalSeconds, gains[index]);
  });
  return arpeggio;
}

export function createBreathingTones(random: Random): Signal[] {
  return createStereo(() => {
    const channel = applyEnvelope(
      applyBandPass(createPinkNoise(LOOP_SECONDS, random), 300, 1800),
      seconds => interpolateLinear(0.02, 0.16, getLungFraction(seconds)),
    );
    mixInto(channel, createTone(57, LOOP_SECONDS, random), 0, 0.12);

    const inhale = createArpeggio(
      INHALE_NOTES,
      [0.55, 0.7, 0.8],
      INHALE_SECONDS,
      random,
    );
    const exhale = createArpeggio(
      EXHALE_NOTES,
      [1, 0.7, 0.5],
      EXHALE_SECONDS,
      random,
    );
    for (let start = 0; start < LOOP_SECONDS; start += BREATH_SECONDS) {
      mixInto(channel, inhale, start);
      mixInto(channel, exhale, start + INHALE_SECONDS);
    }
    return channel;
  });
}
