import {join} from 'node:path';
import {createBeacon, createChimes, createHarp} from './alarmTones';
import {createBreathingTones, createPad} from './guidedTracks';
import type {Random, Signal} from './signal';
import {createBrownNoise, createOcean, createRain} from './sleepSounds';

export const SOUNDS_DIRECTORY = join(__dirname, '../../src/assets/sounds');

export const PCM_ARGS = ['-c:a', 'pcm_s16le', '-ar', '22050'];

export interface SoundDefinition {
  fileName: string;
  synthesize: (random: Random) => Signal[];
  seed: number;
  outputArgs: string[];
  targetLufs: number;
  maxPeakDecibels: number;
  isLoop: boolean;
}

const ALARM_TONE = {
  outputArgs: PCM_ARGS,
  targetLufs: -15,
  maxPeakDecibels: -1,
  isLoop: false,
};
const SLEEP_SOUND = {
  outputArgs: ['-c:a', 'aac', '-b:a', '96k'],
  targetLufs: -23,
  maxPeakDecibels: -3,
  isLoop: true,
};
const GUIDED_TRACK = {
  outputArgs: ['-c:a', 'aac', '-b:a', '56k'],
  targetLufs: -32,
  maxPeakDecibels: -3,
  isLoop: true,
};

// prettier-ignore
export const SOUNDS: SoundDefinition[] = [
  {...ALARM_TONE, fileName: 'alarm_chimes.wav', synthesize: createChimes, seed: 1},
  {...ALARM_TONE, fileName: 'alarm_harp.wav', synthesize: createHarp, seed: 2},
  {...ALARM_TONE, fileName: 'alarm_beacon.wav', synthesize: createBeacon, seed: 3},
  {...SLEEP_SOUND, fileName: 'rain.m4a', synthesize: createRain, seed: 4},
  {...SLEEP_SOUND, fileName: 'ocean.m4a', synthesize: createOcean, seed: 5},
  {...SLEEP_SOUND, fileName: 'brown_noise.m4a', synthesize: createBrownNoise, seed: 6},
  {...GUIDED_TRACK, fileName: 'pad.m4a', synthesize: createPad, seed: 7},
  {...GUIDED_TRACK, fileName: 'breathing_tones.m4a', synthesize: createBreathingTones, seed: 8},
];
