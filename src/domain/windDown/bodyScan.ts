import {buildScript, type Script, type StepDefinition} from './script';

/** `[cue, region, durationSeconds]`. Most of each step is the silence after its line. */
const ROWS = [
  ['intro', null, 14],
  ['weight', 'wholeBody', 20],
  ['breath', 'chest', 22],
  ['method', 'wholeBody', 18],
  ['toes', 'feet', 22],
  ['soles', 'feet', 22],
  ['calves', 'calves', 24],
  ['knees', 'knees', 20],
  ['thighs', 'thighs', 24],
  ['hips', 'hips', 24],
  ['wander', 'hips', 20],
  ['lowerBack', 'back', 22],
  ['spine', 'back', 22],
  ['belly', 'belly', 26],
  ['chest', 'chest', 26],
  ['fingers', 'hands', 22],
  ['palms', 'hands', 20],
  ['arms', 'arms', 24],
  ['shoulders', 'shoulders', 24],
  ['neck', 'shoulders', 22],
  ['jaw', 'jaw', 24],
  ['eyes', 'eyes', 22],
  ['forehead', 'eyes', 22],
  ['wholeBody', 'wholeBody', 30],
  ['tide', 'wholeBody', 34],
  ['outro', 'wholeBody', 30],
] as const;

export type BodyScanCueKey = `windDown.bodyScan.${(typeof ROWS)[number][0]}`;

function createStep([
  cueId,
  region,
  durationSeconds,
]: (typeof ROWS)[number]): StepDefinition<BodyScanCueKey> {
  return {
    phase: 'rest',
    durationSeconds,
    region,
    cueKey: `windDown.bodyScan.${cueId}`,
  };
}

export function createBodyScanScript(): Script<BodyScanCueKey> {
  const [firstRow, ...laterRows] = ROWS;
  return buildScript({
    type: 'bodyScan',
    trackId: 'pad',
    fadeSeconds: 24,
    steps: [createStep(firstRow), ...laterRows.map(createStep)],
  });
}
