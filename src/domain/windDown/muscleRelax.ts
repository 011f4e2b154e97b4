import {
  buildScript,
  type BodyRegion,
  type Script,
  type StepDefinition,
  type StepPhase,
} from './script';

const MUSCLE_GROUPS = [
  'hands',
  'arms',
  'eyes',
  'jaw',
  'shoulders',
  'back',
  'belly',
  'hips',
  'thighs',
  'calves',
  'feet',
  'wholeBody',
] as const satisfies BodyRegion[];
type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

type CueId =
  | `${MuscleGroup}.${'prepare' | 'tense' | 'release' | 'notice'}`
  | 'intro'
  | 'method'
  | 'caution'
  | 'breath'
  | 'review'
  | 'heavy'
  | 'outro';

export type MuscleRelaxCueKey = `windDown.muscleRelax.${CueId}`;

function createStep(
  cueId: CueId,
  durationSeconds: number,
  region: BodyRegion | null = null,
  phase: StepPhase = 'rest',
): StepDefinition<MuscleRelaxCueKey> {
  return {
    phase,
    durationSeconds,
    region,
    cueKey: `windDown.muscleRelax.${cueId}`,
  };
}

/** The instruction comes first, so that the tension itself is timed. */
function createGroupSteps(
  group: MuscleGroup,
): StepDefinition<MuscleRelaxCueKey>[] {
  return [
    createStep(`${group}.prepare`, 10, group),
    createStep(`${group}.tense`, 7, group, 'tense'),
    createStep(`${group}.release`, 13, group, 'release'),
    createStep(`${group}.notice`, 19, group),
  ];
}

export function createMuscleRelaxScript(): Script<MuscleRelaxCueKey> {
  return buildScript({
    type: 'muscleRelax',
    trackId: 'pad',
    fadeSeconds: 24,
    steps: [
      createStep('intro', 12),
      createStep('method', 13),
      createStep('caution', 13),
      createStep('breath', 14, 'chest'),
      ...MUSCLE_GROUPS.flatMap(createGroupSteps),
      createStep('review', 26, 'wholeBody'),
      createStep('heavy', 26, 'wholeBody'),
      createStep('outro', 28, 'wholeBody'),
    ],
  });
}
