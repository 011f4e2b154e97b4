import {buildScript, type Script, type StepDefinition} from './script';

export const INHALE_SECONDS = 4;
export const EXHALE_SECONDS = 6;
export const BREATH_SECONDS = INHALE_SECONDS + EXHALE_SECONDS;

/** The first breaths teach the pattern, one `[inhale, exhale]` pair each. */
const OPENING_CUES = [
  ['inNose', 'outSlowly'],
  ['inBelly', 'outLonger'],
  ['inGently', 'outOwnPace'],
] as const;

/** After the opening, every `REMINDER_INTERVAL`th exhale carries the next of these. */
const REMINDER_CUES = [
  'outShoulders',
  'outJaw',
  'outHands',
  'outWander',
  'outEyes',
  'outBed',
  'outLegs',
  'outToday',
  'outTomorrow',
  'outHeavier',
] as const;
const REMINDER_INTERVAL = 4;

type CueId =
  | (typeof OPENING_CUES)[number][number]
  | (typeof REMINDER_CUES)[number]
  | 'intro'
  | 'inLast'
  | 'outLast';

export type BreathingCueKey =
  `windDown.breathing.${CueId}` | `windDown.phase.${'inhale' | 'exhale'}`;

/** Returns the `[inhale, exhale]` cues. A missing one means the plain name of the phase. */
function getBreathCues(
  breathIndex: number,
  breathCount: number,
): readonly [CueId?, CueId?] {
  if (breathIndex === breathCount - 1) {
    return ['inLast', 'outLast'];
  }
  const openingCues = OPENING_CUES[breathIndex];
  if (openingCues) {
    return openingCues;
  }
  const breathsSinceOpening = breathIndex - OPENING_CUES.length + 1;
  if (breathsSinceOpening % REMINDER_INTERVAL !== 0) {
    return [];
  }
  const reminderIndex = breathsSinceOpening / REMINDER_INTERVAL - 1;
  return [undefined, REMINDER_CUES[reminderIndex % REMINDER_CUES.length]];
}

function createPhaseStep(
  phase: 'inhale' | 'exhale',
  cueId: CueId | undefined,
): StepDefinition<BreathingCueKey> {
  return {
    phase,
    durationSeconds: phase === 'inhale' ? INHALE_SECONDS : EXHALE_SECONDS,
    region: null,
    cueKey: cueId ? `windDown.breathing.${cueId}` : `windDown.phase.${phase}`,
  };
}

/** `durationSeconds` must be a multiple of `BREATH_SECONDS`. */
export function createBreathingScript(
  durationSeconds: number,
): Script<BreathingCueKey> {
  const breathCount = durationSeconds / BREATH_SECONDS - 1;
  const breathSteps = Array.from({length: breathCount}, (_, breathIndex) => {
    const [inhaleCue, exhaleCue] = getBreathCues(breathIndex, breathCount);
    return [
      createPhaseStep('inhale', inhaleCue),
      createPhaseStep('exhale', exhaleCue),
    ];
  }).flat();

  return buildScript<BreathingCueKey>({
    type: 'breathing',
    trackId: 'breathingTones',
    fadeSeconds: EXHALE_SECONDS,
    steps: [
      // The intro lasts one breath, which keeps the steps in phase with the tones in the track.
      {
        phase: 'rest',
        durationSeconds: BREATH_SECONDS,
        region: null,
        cueKey: 'windDown.breathing.intro',
      },
      ...breathSteps,
    ],
  });
}
