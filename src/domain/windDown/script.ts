import type {SleepSound, WindDownType} from '../types';

export type WindDownTrackId = SleepSound | 'breathingTones' | 'pad';

export type StepPhase = 'rest' | 'inhale' | 'exhale' | 'tense' | 'release';

export type BodyRegion =
  | 'feet'
  | 'calves'
  | 'knees'
  | 'thighs'
  | 'hips'
  | 'belly'
  | 'back'
  | 'chest'
  | 'hands'
  | 'arms'
  | 'shoulders'
  | 'jaw'
  | 'eyes'
  | 'wholeBody';

/** `CueKey` is the translation key of the line that is spoken and captioned. */
export interface StepDefinition<CueKey extends string> {
  durationSeconds: number;
  phase: StepPhase;
  region: BodyRegion | null;
  cueKey: CueKey | null;
}

export interface Step<CueKey extends string> extends StepDefinition<CueKey> {
  startSeconds: number;
}

export interface ScriptDefinition<CueKey extends string> {
  type: WindDownType;
  trackId: WindDownTrackId;
  /** The volume falls to 0 over the last `fadeSeconds`. */
  fadeSeconds: number;
  steps: [StepDefinition<CueKey>, ...StepDefinition<CueKey>[]];
}

export interface Script<CueKey extends string> extends Omit<
  ScriptDefinition<CueKey>,
  'steps'
> {
  durationSeconds: number;
  steps: [Step<CueKey>, ...Step<CueKey>[]];
}

/** Adds the start time of each step and the total duration to `definition`. */
export function buildScript<CueKey extends string>(
  definition: ScriptDefinition<CueKey>,
): Script<CueKey> {
  const [firstStep, ...laterSteps] = definition.steps;
  const steps: Script<CueKey>['steps'] = [{...firstStep, startSeconds: 0}];
  let durationSeconds = firstStep.durationSeconds;
  for (const step of laterSteps) {
    steps.push({...step, startSeconds: durationSeconds});
    durationSeconds += step.durationSeconds;
  }
  return {...definition, steps, durationSeconds};
}
