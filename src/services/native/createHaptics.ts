import {
  trigger,
  triggerPattern,
  type HapticEvent,
} from 'react-native-haptic-feedback';
import type {Haptics} from '../types';

const SYSTEM_FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

/** Times are in milliseconds. The rhythms differ, so they are distinct without amplitude control too. */
const BREATH_EVENTS: Record<'inhale' | 'exhale', HapticEvent[]> = {
  inhale: [
    {time: 0, type: 'transient', intensity: 0.4, sharpness: 0.4},
    {time: 180, type: 'transient', intensity: 0.6, sharpness: 0.4},
    {time: 360, type: 'transient', intensity: 0.8, sharpness: 0.4},
  ],
  exhale: [
    {time: 0, type: 'continuous', duration: 700, intensity: 0.5, sharpness: 0},
  ],
};

export function createHaptics(): Haptics {
  return {
    trigger(pattern) {
      if (pattern === 'inhale' || pattern === 'exhale') {
        // Quiet mode has no other cue, so Android's silent ringer mode must not suppress these.
        triggerPattern(BREATH_EVENTS[pattern], {
          ignoreAndroidSystemSettings: true,
        });
      } else {
        trigger(SYSTEM_FEEDBACK_TYPES[pattern]);
      }
    },
  };
}
