import {SECONDS_PER_WORD} from '../../../test/fakes/createFakeSpeech';
import {createI18n} from '../../i18n/createI18n';
import {BREATH_SECONDS} from './breathing';
import {
  BREATHING_MINUTE_OPTIONS,
  createTestRunScript,
  createWindDownScript,
  getWindDownMinutes,
} from './catalog';
import {LOOP_SECONDS} from './timeline';

const SETTINGS = {
  breathingMinutes: 10,
  sleepSound: 'ocean',
  soundTimerMinutes: 45,
} as const;

const i18n = createI18n();

it.each([
  ['breathing', 10],
  ['bodyScan', 10],
  ['muscleRelax', 12],
  ['sounds', 45],
] as const)('%s lasts %i minutes', (type, expectedMinutes) => {
  expect(getWindDownMinutes(type, SETTINGS)).toBe(expectedMinutes);
});

it('limits the test run to 30 seconds', () => {
  expect(createTestRunScript().durationSeconds).toBe(30);
});

it('plays the chosen sleep sound', () => {
  expect(createWindDownScript('sounds', SETTINGS).trackId).toBe('ocean');
});

describe.each(['breathing', 'bodyScan', 'muscleRelax'] as const)(
  'the %s script',
  type => {
    const {steps} = createWindDownScript(type, SETTINGS);

    it('has copy for every cue', () => {
      expect(steps.filter(step => !i18n.exists(step.cueKey))).toEqual([]);
    });

    it('leaves time to finish each cue, even one that starts a second late', () => {
      const overlongSteps = steps.filter(step => {
        const wordCount = i18n.t(step.cueKey).split(' ').length;
        return wordCount * SECONDS_PER_WORD + 1 > step.durationSeconds;
      });

      expect(overlongSteps).toEqual([]);
    });
  },
);

describe.each(BREATHING_MINUTE_OPTIONS)(
  'breathing for %i minutes',
  breathingMinutes => {
    const script = createWindDownScript('breathing', {
      ...SETTINGS,
      breathingMinutes,
    });

    it('lasts exactly that long', () => {
      expect(script.durationSeconds).toBe(breathingMinutes * 60);
    });

    it('ends with an exhale', () => {
      expect(script.steps.at(-1).phase).toBe('exhale');
    });

    it('starts every inhale in phase with the tones of the track', () => {
      const offsets = script.steps
        .filter(step => step.phase === 'inhale')
        .map(step => (step.startSeconds % LOOP_SECONDS) % BREATH_SECONDS);

      expect(new Set(offsets)).toEqual(new Set([0]));
    });
  },
);

it('exhales for longer than it inhales', () => {
  const [, inhale, exhale] = createWindDownScript('breathing', SETTINGS).steps;

  expect(exhale.durationSeconds).toBeGreaterThan(inhale.durationSeconds);
});

describe('muscle relaxation', () => {
  const {steps} = createWindDownScript('muscleRelax', SETTINGS);

  it('follows each tension with the release of the same region', () => {
    const tensions = steps.filter(step => step.phase === 'tense');

    const nextSteps = tensions.map(step => steps[steps.indexOf(step) + 1]);

    expect(nextSteps).toMatchObject(
      tensions.map(({region}) => ({phase: 'release', region})),
    );
  });

  it('says to skip a muscle that hurts before the first tension', () => {
    const firstTensionIndex = steps.findIndex(step => step.phase === 'tense');

    const introduction = steps
      .slice(0, firstTensionIndex)
      .map(step => i18n.t(step.cueKey));

    expect(introduction).toContainEqual(expect.stringMatching(/hurts.*skip/));
  });
});
