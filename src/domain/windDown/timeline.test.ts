import {createWindDownScript} from './catalog';
import {
  getNextPosition,
  getResumePosition,
  getStep,
  getVolume,
  isAtLoopSeam,
} from './timeline';

const SETTINGS = {
  breathingMinutes: 5,
  sleepSound: 'rain',
  soundTimerMinutes: 30,
} as const;

const breathing = createWindDownScript('breathing', SETTINGS);
const muscleRelax = createWindDownScript('muscleRelax', SETTINGS);
const sounds = createWindDownScript('sounds', SETTINGS);

describe('getNextPosition', () => {
  it.each([
    ['rounds to a whole second', 3, 3.98, 4],
    ['continues across the seam', 119, 0.2, 120],
    ['counts the end of the file as the seam', 119, 120, 120],
    ['does not count the seam twice', 120, 0, 120],
    ['continues in a later loop', 245, 6, 246],
    ['catches up after lost events across the seam', 110, 20, 140],
    ['ignores a position slightly behind', 50, 48.9, 50],
    ['ignores a position from before the seam', 120, 119, 120],
  ])('%s', (_, previousSeconds, trackSeconds, expectedSeconds) => {
    expect(getNextPosition(previousSeconds, trackSeconds)).toBe(
      expectedSeconds,
    );
  });
});

it.each([
  [0, true],
  [119.9, true],
  [120.02, true],
  [1, false],
  [119, false],
])('isAtLoopSeam(%d) is %s', (trackSeconds, expected) => {
  expect(isAtLoopSeam(trackSeconds)).toBe(expected);
});

it.each([
  [0, 'rest'],
  [10, 'inhale'],
  [13, 'inhale'],
  [14, 'exhale'],
  [299, 'exhale'],
])('at %i seconds the breathing step is %s', (positionSeconds, phase) => {
  expect(getStep(breathing, positionSeconds).phase).toBe(phase);
});

describe('getResumePosition', () => {
  it('returns from an exhale to the start of that breath', () => {
    expect(getResumePosition(breathing, 37)).toBe(30);
  });

  it('returns from a tension to its instruction', () => {
    const tension = muscleRelax.steps.find(step => step.phase === 'tense');

    const positionSeconds = getResumePosition(
      muscleRelax,
      tension.startSeconds + 3,
    );

    expect(getStep(muscleRelax, positionSeconds).cueKey).toBe(
      'windDown.muscleRelax.hands.prepare',
    );
  });

  it('keeps the position of a sleep sound', () => {
    expect(getResumePosition(sounds, 437)).toBe(437);
  });
});

describe('getVolume', () => {
  it.each([
    [0, 1],
    [25, 1],
    [27.5, 0.25],
    [30, 0],
  ])('%d minutes into a 30-minute sound is %d', (minutes, expectedVolume) => {
    expect(getVolume(sounds, minutes * 60, false)).toBe(expectedVolume);
  });

  it('mutes a guided script in quiet mode', () => {
    expect(getVolume(breathing, 0, true)).toBe(0);
  });

  it('lowers a sleep sound in quiet mode', () => {
    expect(getVolume(sounds, 0, true)).toBe(0.4);
  });
});
