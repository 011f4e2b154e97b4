import {
  SLEEP_SOUNDS,
  type Settings,
  type SleepSound,
  type WindDownType,
} from '../types';
import {createBodyScanScript, type BodyScanCueKey} from './bodyScan';
import {createBreathingScript, type BreathingCueKey} from './breathing';
import {createMuscleRelaxScript, type MuscleRelaxCueKey} from './muscleRelax';
import {buildScript, type Script, type Step} from './script';

export const BREATHING_MINUTE_OPTIONS = [3, 5, 10];
export const SOUND_TIMER_MINUTE_OPTIONS = [15, 30, 45, 60];

const SOUND_FADE_SECONDS = 5 * 60;
const TEST_RUN_SECONDS = 30;

type CueKey = BreathingCueKey | BodyScanCueKey | MuscleRelaxCueKey;
export type WindDownScript = Script<CueKey>;
export type WindDownStep = Step<CueKey>;

export type WindDownSettings = Pick<
  Settings,
  'breathingMinutes' | 'sleepSound' | 'soundTimerMinutes'
>;

function createSoundsScript(
  sound: SleepSound,
  durationSeconds: number,
): WindDownScript {
  return buildScript<CueKey>({
    type: 'sounds',
    trackId: sound,
    fadeSeconds: SOUND_FADE_SECONDS,
    steps: [{phase: 'rest', durationSeconds, region: null, cueKey: null}],
  });
}

export function createWindDownScript(
  type: WindDownType,
  settings: WindDownSettings,
): WindDownScript {
  switch (type) {
    case 'breathing':
      return createBreathingScript(settings.breathingMinutes * 60);
    case 'bodyScan':
      return createBodyScanScript();
    case 'muscleRelax':
      return createMuscleRelaxScript();
    case 'sounds':
      return createSoundsScript(
        settings.sleepSound,
        settings.soundTimerMinutes * 60,
      );
  }
}

export function createTestRunScript(): WindDownScript {
  return createBreathingScript(TEST_RUN_SECONDS);
}

/** Returns undefined for a guided script. */
export function getSleepSound(script: WindDownScript): SleepSound | undefined {
  return SLEEP_SOUNDS.find(sound => sound === script.trackId);
}

export function getWindDownMinutes(
  type: WindDownType,
  settings: WindDownSettings,
): number {
  return Math.round(createWindDownScript(type, settings).durationSeconds / 60);
}
