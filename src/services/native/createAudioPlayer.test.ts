import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const SOUNDS_DIRECTORY = join(__dirname, '../../assets/sounds');
const RAIN = {
  trackId: 'rain',
  title: 'Sleep sounds',
  subtitle: 'Bedward',
  isLooping: true,
  volume: 0.4,
};
const COMMAND_NAMES = [
  'setupPlayer',
  'updateOptions',
  'reset',
  'add',
  'setRepeatMode',
  'setVolume',
  'seekTo',
  'play',
  'pause',
];

/** Runs the library's real JavaScript, as on Android, over a recording native module. */
function createPlayer() {
  jest.resetModules();
  const {AppRegistry, DeviceEventEmitter, NativeModules, Platform} =
    jest.requireActual('react-native');
  Platform.OS = 'android';

  // Metro turns a sound file into an asset id, which resolves to a source object.
  const fileNames = readdirSync(SOUNDS_DIRECTORY).filter(name =>
    /\.(m4a|wav)$/.test(name),
  );
  fileNames.forEach((name, index) =>
    jest.doMock(join(SOUNDS_DIRECTORY, name), () => index + 1),
  );
  jest.doMock(
    'react-native/Libraries/Image/resolveAssetSource',
    () => (assetId: number) => ({uri: fileNames[assetId - 1]}),
  );

  const commands: string[] = [];
  const native = {
    CAPABILITY_PLAY: 'play',
    CAPABILITY_PAUSE: 'pause',
    CAPABILITY_STOP: 'stop',
    REPEAT_OFF: 'off',
    REPEAT_TRACK: 'track',
    getPlaybackState: jest.fn(),
    getProgress: jest.fn(),
  };
  for (const name of COMMAND_NAMES) {
    native[name] = jest.fn(async () => void commands.push(name));
  }
  NativeModules.TrackPlayerModule = native;
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  const player = jest.requireActual('./createAudioPlayer').createAudioPlayer();
  const events = [];
  player.onEvent(event => events.push(event));

  return {
    player,
    native,
    commands,
    events,
    registerTask,
    async emit(name: string, payload?: object) {
      DeviceEventEmitter.emit(name, payload);
      await jest.advanceTimersByTimeAsync(0);
    },
    setNativeState(state: string, position: number) {
      native.getPlaybackState.mockResolvedValue({state});
      native.getProgress.mockResolvedValue({position});
    },
  };
}

async function createPlayingPlayer() {
  const context = createPlayer();
  await context.player.play(RAIN);
  return context;
}

beforeEach(() => jest.useFakeTimers());

describe('setup', () => {
  it('does not evaluate the library before the first track', async () => {
    const {player, commands, registerTask} = createPlayer();

    await player.stop();

    expect(registerTask).not.toHaveBeenCalled();
    expect(commands).toEqual([]);
  });

  it('happens once for overlapping tracks', async () => {
    const {player, native} = createPlayer();

    await Promise.all([player.play(RAIN), player.play(RAIN)]);

    expect(native.setupPlayer.mock.calls).toEqual([
      [{autoHandleInterruptions: true}],
    ]);
  });

  it('is repeated after it failed in the background', async () => {
    const {player, native} = createPlayer();
    native.setupPlayer.mockRejectedValueOnce(new Error('Background'));
    await expect(player.play(RAIN)).rejects.toThrow('Background');

    await player.play(RAIN);

    expect(native.play).toHaveBeenCalledTimes(1);
  });

  it('configures progress events, controls and a kill', async () => {
    const {native} = await createPlayingPlayer();

    expect(native.updateOptions.mock.lastCall[0]).toMatchObject({
      progressUpdateEventInterval: 1,
      capabilities: ['play', 'pause', 'stop'],
      android: {appKilledPlaybackBehavior: 'pause-playback'},
    });
  });

  it('keeps the headless task pending', async () => {
    const {registerTask} = await createPlayingPlayer();
    const [, getTask] = registerTask.mock.lastCall;
    const onSettled = jest.fn();

    getTask()().finally(onSettled);
    await jest.runAllTimersAsync();

    expect(onSettled).not.toHaveBeenCalled();
  });
});

describe('commands', () => {
  it('adds the resolved asset with its lock-screen text', async () => {
    const {native} = await createPlayingPlayer();

    expect(native.add.mock.lastCall[0]).toEqual([
      {url: {uri: 'rain.m4a'}, title: 'Sleep sounds', artist: 'Bedward'},
    ]);
  });

  it('sets the volume of every track', async () => {
    const {native} = await createPlayingPlayer();

    expect(native.setVolume).toHaveBeenCalledWith(0.4);
  });

  it.each([
    [true, 'track'],
    [false, 'off'],
  ])('maps isLooping %s to repeat mode %s', async (isLooping, mode) => {
    const {player, native} = createPlayer();

    await player.play({...RAIN, isLooping});

    expect(native.setRepeatMode).toHaveBeenCalledWith(mode);
  });

  it('stops a track that was still loading', async () => {
    const {player, commands} = createPlayer();

    await Promise.all([player.play(RAIN), player.stop()]);

    expect(commands.slice(-2)).toEqual(['play', 'reset']);
  });

  it('seeks before it resumes', async () => {
    const {player, native, commands} = await createPlayingPlayer();

    await player.resume(30);

    expect(native.seekTo).toHaveBeenCalledWith(30);
    expect(commands.slice(-2)).toEqual(['seekTo', 'play']);
  });
});

describe('events', () => {
  it.each([
    [
      'playback-progress-updated',
      {position: 4.2},
      {type: 'progress', trackSeconds: 4.2},
    ],
    ['remote-play', undefined, {type: 'remotePlay'}],
    ['remote-pause', undefined, {type: 'remotePause'}],
    ['remote-stop', undefined, {type: 'remoteStop'}],
    ['remote-duck', {paused: true}, {type: 'interruptionBegan'}],
    ['remote-duck', {paused: false}, {type: 'interruptionEnded'}],
    [
      'playback-state',
      {state: 'error', error: {code: 'io', message: 'No file'}},
      {type: 'failed', error: new Error('Playback failed with io: No file')},
    ],
  ])('forwards %s %j', async (name, payload, expectedEvent) => {
    const {emit, events} = await createPlayingPlayer();

    await emit(name, payload);

    expect(events).toEqual([expectedEvent]);
  });

  it('omits the old position that iOS reports during a seek', async () => {
    const {player, emit, events} = await createPlayingPlayer();
    await player.resume(30);

    await emit('playback-progress-updated', {position: 42});

    expect(events).toEqual([]);
  });

  it('forwards progress again one second after a seek', async () => {
    const {player, emit, events} = await createPlayingPlayer();
    await player.resume(30);
    await jest.advanceTimersByTimeAsync(1000);

    await emit('playback-progress-updated', {position: 31});

    expect(events).toEqual([{type: 'progress', trackSeconds: 31}]);
  });

  it('reports a pause with its position', async () => {
    const {emit, events, setNativeState} = await createPlayingPlayer();
    setNativeState('paused', 42);

    await emit('playback-state', {state: 'paused'});

    expect(events).toEqual([{type: 'paused', trackSeconds: 42}]);
  });

  it('omits a pause that is already over', async () => {
    const {emit, events, setNativeState} = await createPlayingPlayer();
    setNativeState('playing', 0.8);

    await emit('playback-state', {state: 'paused'});

    expect(events).toEqual([]);
  });

  it.each([
    ['an interruption', 'playing', 42.4, 'interruptionBegan'],
    ['nothing', 'playing', 45, 'progress'],
    ['nothing', 'paused', 42.4, 'progress'],
  ])(
    'reports %s when progress stops at 42 and the player is %s at %d',
    async (_, state, position, lastEventType) => {
      const {emit, events, setNativeState} = await createPlayingPlayer();
      await emit('playback-progress-updated', {position: 42});
      setNativeState(state, position);

      await jest.advanceTimersByTimeAsync(3000);

      expect(events.at(-1).type).toBe(lastEventType);
    },
  );
});
