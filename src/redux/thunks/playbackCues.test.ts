import {startHeadlessWindDown} from '../../../test/startHeadlessWindDown';

const INTRO = expect.stringMatching(/^Get comfortable/);

it('speaks every breathing cue on time while the phone is locked', async () => {
  const {advanceSeconds, getSpokenCues} = await startHeadlessWindDown();

  await advanceSeconds(5 * 60);

  const breathTimes = Array.from({length: 29}, (_, index) => [
    10 + index * 10,
    14 + index * 10,
  ]);
  expect(getSpokenCues().map(([seconds]) => seconds)).toEqual([
    0,
    ...breathTimes.flat(),
  ]);
});

it('ends breathing with the cue of an exhale', async () => {
  const {advanceSeconds, getSpokenCues} = await startHeadlessWindDown();

  await advanceSeconds(5 * 60);

  expect(getSpokenCues().at(-1)).toEqual([294, 'And out. Good night.']);
});

it.each([
  ['speaks', 2, [0, 10, 16]],
  ['drops', 3, [0, 10]],
])('%s a cue that is %i seconds late', async (_, delay, expectedTimes) => {
  const {phone, advanceSeconds, getSpokenCues} = await startHeadlessWindDown();
  await advanceSeconds(13);

  phone.audioPlayer.dropProgressEvents(delay);
  await advanceSeconds(6);

  expect(getSpokenCues().map(([seconds]) => seconds)).toEqual(expectedTimes);
});

it('speaks the first cue once a slow engine is ready', async () => {
  const {phone, advanceSeconds, getSpokenCues} = await startHeadlessWindDown({
    preparePhone: ({speech}) => speech.setStartupDelay(1500),
  });

  await advanceSeconds(5);

  expect(getSpokenCues()).toEqual([[1.5, INTRO]]);
  expect(phone.crashReporter.errors).toEqual([]);
});

it('completes without a speech engine', async () => {
  const {phone, advanceSeconds, getSession} = await startHeadlessWindDown({
    preparePhone: ({speech}) => speech.removeEngine(),
  });

  await advanceSeconds(5 * 60);

  expect(getSession().status).toBe('finished');
  expect(phone.crashReporter.errors).toEqual([]);
});

describe('with the voice off', () => {
  const settings = {voiceCues: false};

  it('speaks nothing', async () => {
    const {advanceSeconds, getSpokenCues} = await startHeadlessWindDown({
      settings,
    });

    await advanceSeconds(30);

    expect(getSpokenCues()).toEqual([]);
  });

  it('keeps the pacing tones audible', async () => {
    const {phone} = await startHeadlessWindDown({settings});

    expect(phone.audioPlayer.getState()).toMatchObject({
      trackId: 'breathingTones',
      volume: 1,
    });
  });

  it('gives the cues to a screen reader', async () => {
    const {phone} = await startHeadlessWindDown({
      settings,
      preparePhone: ({screenReader}) => screenReader.setEnabled(true),
    });

    expect(phone.screenReader.announcements).toEqual([INTRO]);
  });
});

it('does not vibrate outside quiet mode', async () => {
  const {phone, advanceSeconds} = await startHeadlessWindDown();

  await advanceSeconds(30);

  expect(phone.haptics.patterns).toEqual([]);
});

it('marks tension and release by vibration in quiet mode', async () => {
  const {phone, advanceSeconds} = await startHeadlessWindDown({
    type: 'muscleRelax',
    settings: {quietMode: true},
  });

  await advanceSeconds(90);

  expect(phone.haptics.patterns).toEqual(['inhale', 'exhale']);
});
