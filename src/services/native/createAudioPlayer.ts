import {createTaskQueue} from '../../domain/createTaskQueue';
import type {AudioPlayer, PlaybackEvent} from '../types';
import type {connectTrackPlayer} from './trackPlayerConnection';

type Player = Omit<AudioPlayer, 'onEvent'>;

/** Evaluates react-native-track-player, which launch and headless tasks do not need. */
function connectPlayer(emit: (event: PlaybackEvent) => void): Promise<Player> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const connection = require('./trackPlayerConnection');
  const connect: typeof connectTrackPlayer = connection.connectTrackPlayer;
  return connect(emit);
}

export function createAudioPlayer(): AudioPlayer {
  const listeners = new Set<(event: PlaybackEvent) => void>();
  let player: Player | undefined;
  // A command is several native calls, which must not interleave with those of the next.
  const enqueueCommand = createTaskQueue();

  function emitEvent(event: PlaybackEvent): void {
    listeners.forEach(listener => listener(event));
  }

  return {
    play: request =>
      enqueueCommand(async () => {
        // Setup waits for the first track because the Android service holds a wake lock.
        // A second setup rejects, so only a failed one is repeated.
        player ??= await connectPlayer(emitEvent);
        await player.play(request);
      }),
    pause: () => enqueueCommand(() => player?.pause()),
    resume: trackSeconds => enqueueCommand(() => player?.resume(trackSeconds)),
    setVolume: volume => enqueueCommand(() => player?.setVolume(volume)),
    stop: () => enqueueCommand(() => player?.stop()),
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
