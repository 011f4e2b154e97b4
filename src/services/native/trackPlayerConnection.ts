import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  RepeatMode,
  State,
} from 'react-native-track-player';
import {TRACK_ASSETS} from '../../assets/sounds/trackAssets';
import type {AudioPlayer, PlaybackEvent, PlayRequest} from '../types';

type Emit = (event: PlaybackEvent) => void;

const PROGRESS_INTERVAL_SECONDS = 1;
const STALL_TIMEOUT_MS = 3000;
/** On iOS `seekTo` resolves before the seek ends, and progress still reports the old position. */
const SEEK_SETTLE_MS = 500;

// Android ends the headless task, and with it every timer, when this promise settles.
TrackPlayer.registerPlaybackService(() => () => new Promise(() => {}));

/**
 * During a call ExoPlayer suppresses playback without an event, and the state stays `Playing`.
 * The only sign is a position that stops advancing.
 */
function watchForStall(emit: Emit): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function reportIfStalled(lastPosition: number): Promise<void> {
    const [{state}, {position}] = await Promise.all([
      TrackPlayer.getPlaybackState(),
      TrackPlayer.getProgress(),
    ]);
    const hasAdvanced =
      Math.abs(position - lastPosition) > 1.5 * PROGRESS_INTERVAL_SECONDS;
    if (state === State.Playing && !hasAdvanced) {
      emit({type: 'interruptionBegan'});
    }
  }

  TrackPlayer.addEventListener(Event.PlaybackState, () => clearTimeout(timer));
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({position}) => {
    clearTimeout(timer);
    timer = setTimeout(() => void reportIfStalled(position), STALL_TIMEOUT_MS);
  });
}

/** The state event has no position, and playback may have resumed by the time it is read. */
async function reportIfPaused(emit: Emit): Promise<void> {
  const [{state}, {position}] = await Promise.all([
    TrackPlayer.getPlaybackState(),
    TrackPlayer.getProgress(),
  ]);
  if (state === State.Paused) {
    emit({type: 'paused', trackSeconds: position});
  }
}

function forwardEvents(emit: Emit, isSeeking: () => boolean): void {
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({position}) => {
    if (!isSeeking()) {
      emit({type: 'progress', trackSeconds: position});
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackState, playback => {
    if (playback.state === State.Paused) {
      void reportIfPaused(emit);
    } else if (playback.state === State.Error) {
      const {code, message} = playback.error;
      emit({
        type: 'failed',
        error: new Error(`Playback failed with ${code}: ${message}`),
      });
    }
  });
  TrackPlayer.addEventListener(Event.RemoteDuck, ({paused}) =>
    emit({type: paused ? 'interruptionBegan' : 'interruptionEnded'}),
  );
  TrackPlayer.addEventListener(Event.RemotePlay, () =>
    emit({type: 'remotePlay'}),
  );
  TrackPlayer.addEventListener(Event.RemotePause, () =>
    emit({type: 'remotePause'}),
  );
  TrackPlayer.addEventListener(Event.RemoteStop, () =>
    emit({type: 'remoteStop'}),
  );
}

async function playTrack(request: PlayRequest): Promise<void> {
  await TrackPlayer.reset();
  await TrackPlayer.add({
    // `add` resolves an asset id in debug and release builds, but its type admits only a string.
    url: TRACK_ASSETS[request.trackId] as unknown as string,
    title: request.title,
    artist: request.subtitle,
  });
  await TrackPlayer.setRepeatMode(
    request.isLooping ? RepeatMode.Track : RepeatMode.Off,
  );
  await TrackPlayer.setVolume(request.volume);
  await TrackPlayer.play();
}

/** Sets up the library. It rejects once an earlier call has succeeded. */
export async function connectTrackPlayer(
  emit: Emit,
): Promise<Omit<AudioPlayer, 'onEvent'>> {
  await TrackPlayer.setupPlayer({autoHandleInterruptions: true});
  await TrackPlayer.updateOptions({
    capabilities: [Capability.Play, Capability.Pause, Capability.Stop],
    compactCapabilities: [Capability.Play, Capability.Pause],
    progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
    android: {
      // StopPlaybackAndRemoveNotification exits the process before state is stored.
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.PausePlayback,
    },
  });
  let lastSeekMs = -Infinity;
  // The difference is negative after the system clock is set back.
  forwardEvents(emit, () => Math.abs(Date.now() - lastSeekMs) < SEEK_SETTLE_MS);
  watchForStall(emit);

  return {
    play: playTrack,
    pause: TrackPlayer.pause,
    async resume(trackSeconds) {
      lastSeekMs = Date.now();
      await TrackPlayer.seekTo(trackSeconds);
      await TrackPlayer.play();
    },
    setVolume: TrackPlayer.setVolume,
    stop: TrackPlayer.reset,
  };
}
