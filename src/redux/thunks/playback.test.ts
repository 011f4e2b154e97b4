import {getStoredNights} from '../../../test/createTestPhone';
import {startHeadlessWindDown} from '../../../test/startHeadlessWindDown';
import {launchStore} from '../../../test/launchStore';
import {
  dismissWindDown,
  playAlarmTone,
  startWindDown,
  stopAlarmTone,
} from './playback';
import {finishWindDown, resumeWindDown} from './playbackControls';

describe.each([
  ['breathing', 5],
  ['bodyScan', 10],
  ['muscleRelax', 12],
  ['sounds', 30],
] as const)('%s on playback events alone', (type, minutes) => {
  it('is windingDown until its last second', async () => {
    const {phone, advanceSeconds} = await startHeadlessWindDown({type});

    await advanceSeconds(minutes * 60 - 1);

    expect(getStoredNights(phone)).toMatchObject([{state: 'windingDown'}]);
  });

  it(`is done after ${minutes} minutes`, async () => {
    const {phone, advanceSeconds} = await startHeadlessWindDown({type});

    await advanceSeconds(minutes * 60);

    expect(getStoredNights(phone)).toMatchObject([
      {state: 'done', windDown: type, windDownCompleted: true},
    ]);
    expect(phone.audioPlayer.getState().trackId).toBeNull();
  });
});

it('fades a sleep sound in steps too small to hear', async () => {
  const {phone, advanceSeconds} = await startHeadlessWindDown({
    type: 'sounds',
    settings: {soundTimerMinutes: 15},
  });
  const volumes = [1];
  phone.audioPlayer.onStateChange(({volume}) => volumes.push(volume));

  await advanceSeconds(15 * 60);

  const steps = volumes
    .slice(1)
    .map((volume, index) => volumes[index] - volume);
  expect(Math.max(...steps)).toBeLessThan(0.01);
  expect(volumes.at(-1)).toBeCloseTo(0);
});

it('leaves the night done but not completed when the app is killed', async () => {
  const {phone, advanceSeconds} = await startHeadlessWindDown();
  await advanceSeconds(120);

  phone.killApp();
  await phone.clock.advanceTo('2027-01-12T08:00');
  await launchStore(phone);

  expect(getStoredNights(phone)).toMatchObject([
    {state: 'done', windDownCompleted: false},
  ]);
});

describe('a player that fails to start', () => {
  function startWithPlayError() {
    return startHeadlessWindDown({
      preparePhone: phone => phone.audioPlayer.setPlayError(new Error('Setup')),
    });
  }

  it('is reported', async () => {
    const {phone} = await startWithPlayError();

    expect(phone.crashReporter.errors).toEqual([new Error('Setup')]);
  });

  it('can be tried again', async () => {
    const {phone, store, getSession} = await startWithPlayError();
    phone.audioPlayer.setPlayError(null);

    await store.dispatch(resumeWindDown());

    expect(getSession().status).toBe('playing');
  });

  it('can be ended', async () => {
    const {phone, store, advanceSeconds} = await startWithPlayError();

    store.dispatch(finishWindDown({isCompleted: false}));
    await advanceSeconds(0);

    expect(getStoredNights(phone)).toMatchObject([{state: 'done'}]);
  });
});

it('stays finished when it is ended while the player is starting', async () => {
  let resolvePlay;
  const {store, getSession, advanceSeconds} = await startHeadlessWindDown({
    preparePhone(phone) {
      phone.audioPlayer.play = () =>
        new Promise(resolve => (resolvePlay = resolve));
    },
  });

  store.dispatch(finishWindDown({isCompleted: false}));
  resolvePlay();
  await advanceSeconds(0);

  expect(getSession().status).toBe('finished');
});

it('silences the track and the voice when it is dismissed', async () => {
  const {phone, store} = await startHeadlessWindDown();

  store.dispatch(dismissWindDown());

  expect(phone.audioPlayer.getState().isPlaying).toBe(false);
  expect(phone.speech.isSpeaking()).toBe(false);
});

it('closes a test run after 30 seconds without a fade', async () => {
  const {store, getSession, advanceSeconds} = await startHeadlessWindDown();
  store.dispatch(dismissWindDown());

  await store.dispatch(startWindDown({nightId: null, type: 'breathing'}));
  await advanceSeconds(30);

  expect(getSession()).toBeNull();
});

describe('an alarm tone', () => {
  const LOOPING_HARP = {sound: 'harp', isLooping: true} as const;

  it('does not replace a wind-down', async () => {
    const {phone, store} = await startHeadlessWindDown({type: 'sounds'});

    store.dispatch(playAlarmTone(LOOPING_HARP));

    expect(phone.audioPlayer.getState().trackId).toBe('rain');
  });

  it('does not stop a wind-down', async () => {
    const {phone, store} = await startHeadlessWindDown();

    store.dispatch(stopAlarmTone());

    expect(phone.audioPlayer.getState().isPlaying).toBe(true);
  });

  it('plays at full volume after a wind-down has faded', async () => {
    const {phone, store, advanceSeconds} = await startHeadlessWindDown();
    await advanceSeconds(5 * 60);

    store.dispatch(playAlarmTone(LOOPING_HARP));

    expect(phone.audioPlayer.getState()).toMatchObject({
      trackId: 'harp',
      volume: 1,
    });
  });

  it('stops from the lock screen', async () => {
    const {phone, store} = await startHeadlessWindDown();
    store.dispatch(dismissWindDown());
    store.dispatch(playAlarmTone(LOOPING_HARP));

    phone.audioPlayer.pressRemoteControl('remotePause');

    expect(phone.audioPlayer.getState().isPlaying).toBe(false);
  });
});
