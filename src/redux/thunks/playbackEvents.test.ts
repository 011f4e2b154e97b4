import {getStoredNights} from '../../../test/createTestPhone';
import {startHeadlessWindDown} from '../../../test/startHeadlessWindDown';

/** Starts breathing and stops the clock one second into the exhale that begins at 34. */
async function startMidExhale() {
  const windDown = await startHeadlessWindDown();
  await windDown.advanceSeconds(35);
  return {...windDown, player: windDown.phone.audioPlayer};
}

it('does not treat the pause at a loop as an interruption', async () => {
  const {advanceSeconds, getSession} = await startHeadlessWindDown();

  await advanceSeconds(125);

  expect(getSession()).toMatchObject({status: 'playing', positionSeconds: 125});
});

describe.each(['beginCall', 'unplugHeadphones'] as const)('%s', interrupt => {
  it('holds the position', async () => {
    const {player, advanceSeconds, getSession} = await startMidExhale();

    player[interrupt]();
    await advanceSeconds(60);

    expect(getSession()).toMatchObject({
      status: 'interrupted',
      positionSeconds: 35,
    });
  });

  it('cuts off the voice', async () => {
    const {phone, player} = await startMidExhale();

    player[interrupt]();

    expect(phone.speech.isSpeaking()).toBe(false);
  });
});

it('stays paused after a call ends', async () => {
  const {player} = await startMidExhale();

  player.beginCall();
  player.endCall();

  expect(player.getState().isPlaying).toBe(false);
});

it('never reaches the speaker when a call follows unplugged headphones', async () => {
  const {player} = await startMidExhale();
  player.unplugHeadphones();
  const audibleStates = [];
  player.onStateChange(state => {
    if (state.isPlaying && state.volume > 0) {
      audibleStates.push(state);
    }
  });

  player.beginCall();
  player.endCall();

  expect(audibleStates).toEqual([]);
});

it('fails the session on a playback error', async () => {
  const {player, getSession} = await startMidExhale();

  player.failPlayback(new Error('Decoder'));

  expect(getSession().status).toBe('failed');
});

it('fails a paused session on a playback error', async () => {
  const {player, getSession} = await startMidExhale();
  player.pressRemoteControl('remotePause');

  player.failPlayback(new Error('Decoder'));

  expect(getSession().status).toBe('failed');
});

describe('lock-screen controls', () => {
  it('pause', async () => {
    const {player, getSession} = await startMidExhale();

    player.pressRemoteControl('remotePause');

    expect(getSession().status).toBe('paused');
    expect(player.getState().isPlaying).toBe(false);
  });

  it('resume the track at the start of the breath', async () => {
    const {player, advanceSeconds} = await startMidExhale();
    player.pressRemoteControl('remotePause');

    player.pressRemoteControl('remotePlay');
    await advanceSeconds(0);

    expect(player.getState()).toMatchObject({
      isPlaying: true,
      trackSeconds: 30,
      volume: 1,
    });
  });

  it('repeat the cue on resume', async () => {
    const {player, advanceSeconds, getSpokenCues} = await startMidExhale();
    player.pressRemoteControl('remotePause');

    player.pressRemoteControl('remotePlay');
    await advanceSeconds(0);

    expect(getSpokenCues().at(-1)).toEqual([35, 'In, without any effort.']);
  });

  it('resume into the previous loop of the track', async () => {
    const {phone, advanceSeconds, getSession} = await startHeadlessWindDown({
      type: 'bodyScan',
    });
    // The step that begins at 118 spans the seam at 120.
    await advanceSeconds(125);
    phone.audioPlayer.pressRemoteControl('remotePause');

    phone.audioPlayer.pressRemoteControl('remotePlay');
    await advanceSeconds(4);

    expect(getSession().positionSeconds).toBe(122);
  });

  it('end the night without completing the wind-down', async () => {
    const {phone, player, advanceSeconds} = await startMidExhale();

    player.pressRemoteControl('remoteStop');
    await advanceSeconds(0);

    expect(getStoredNights(phone)).toMatchObject([
      {state: 'done', windDownCompleted: false},
    ]);
  });
});
