import type {AudioPlayer, PlaybackEvent} from '../types';

type Connection = typeof import('./trackPlayerConnection');

/** Evaluates react-native-track-player, which launch and headless tasks do not need. */
function loadConnection(): Connection {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./trackPlayerConnection');
}

export function createAudioPlayer(): AudioPlayer {
  const listeners = new Set<(event: PlaybackEvent) => void>();
  let player: Omit<AudioPlayer, 'onEvent'> | undefined;
  let lastCommand: Promise<unknown> = Promise.resolve();

  function emit(event: PlaybackEvent): void {
    listeners.forEach(listener => listener(event));
  }

  /** A command is several native calls, which must not interleave with those of the next. */
  function enqueue(command: () => Promise<void> | undefined): Promise<void> {
    const result = lastCommand.then(command);
    lastCommand = result.catch(() => undefined);
    return result;
  }

  return {
    play: request =>
      enqueue(async () => {
        // Setup waits for the first track because the Android service holds a wake lock.
        // A second setup rejects, so only a failed one is repeated.
        player ??= await loadConnection().connectTrackPlayer(emit);
        await player.play(request);
      }),
    pause: () => enqueue(() => player?.pause()),
    resume: trackSeconds => enqueue(() => player?.resume(trackSeconds)),
    setVolume: volume => enqueue(() => player?.setVolume(volume)),
    stop: () => enqueue(() => player?.stop()),
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
