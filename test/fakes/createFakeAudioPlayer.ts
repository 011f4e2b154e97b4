import {LOOP_SECONDS} from '../../src/domain/windDown/timeline';
import type {
  AudioPlayer,
  Clock,
  PlaybackEvent,
  PlayRequest,
  TrackId,
  Unsubscribe,
} from '../../src/services/types';

const PROGRESS_INTERVAL_MS = 1000;

export interface FakePlayerState {
  trackId: TrackId | null;
  isLooping: boolean;
  isPlaying: boolean;
  trackSeconds: number;
  volume: number;
}

export interface FakeAudioPlayer extends AudioPlayer {
  getState(): FakePlayerState;
  /** Calls `listener` after every change of the state. */
  onStateChange(listener: (state: FakePlayerState) => void): Unsubscribe;
  /** While `error` is not null, `play` rejects with it. */
  setPlayError(error: Error | null): void;
  /** Playback continues, but the next `eventCount` progress events are lost. */
  dropProgressEvents(eventCount: number): void;
  beginCall(): void;
  /** Resumes playback even if it was paused before the call, as iOS does. */
  endCall(): void;
  /** Pauses without naming a cause, as both platforms do. */
  unplugHeadphones(): void;
  pressRemoteControl(type: 'remotePlay' | 'remotePause' | 'remoteStop'): void;
  failPlayback(error: Error): void;
}

/** A player whose position follows `clock`. Every track is `LOOP_SECONDS` long. */
export function createFakeAudioPlayer(clock: Clock): FakeAudioPlayer {
  const eventListeners = new Set<(event: PlaybackEvent) => void>();
  const stateListeners = new Set<(state: FakePlayerState) => void>();
  let state: FakePlayerState = {
    trackId: null,
    isLooping: false,
    isPlaying: false,
    trackSeconds: 0,
    volume: 1,
  };
  let playError: Error | null = null;
  let eventsToDrop = 0;
  let lastTickMs = 0;
  let cancelTimer: Unsubscribe | undefined;

  function emitEvent(event: PlaybackEvent): void {
    eventListeners.forEach(listener => listener(event));
  }

  function updateState(changes: Partial<FakePlayerState>): void {
    state = {...state, ...changes};
    stateListeners.forEach(listener => listener(state));
  }

  function advanceOneSecond(): void {
    const trackSeconds = (state.trackSeconds + 1) % LOOP_SECONDS;
    if (trackSeconds === 0 && !state.isLooping) {
      updateState({isPlaying: false});
      return;
    }
    updateState({trackSeconds});
    if (trackSeconds === 0) {
      // iOS pauses briefly at every loop.
      emitEvent({type: 'paused', trackSeconds: LOOP_SECONDS});
    }
    if (eventsToDrop > 0) {
      eventsToDrop -= 1;
    } else {
      emitEvent({type: 'progress', trackSeconds});
    }
  }

  /** Plays every second that is due, so a clock that jumps forward loses none. */
  function playDueSeconds(): void {
    const nowMs = clock.now().getTime();
    lastTickMs = Math.min(lastTickMs, nowMs);
    while (state.isPlaying && nowMs - lastTickMs >= PROGRESS_INTERVAL_MS) {
      lastTickMs += PROGRESS_INTERVAL_MS;
      advanceOneSecond();
    }
    cancelTimer?.();
    if (state.isPlaying) {
      const delayMs = lastTickMs + PROGRESS_INTERVAL_MS - nowMs;
      cancelTimer = clock.setTimer(playDueSeconds, delayMs);
    }
  }

  function startPlaying(changes: Partial<FakePlayerState>): void {
    updateState(changes);
    if (state.trackId !== null) {
      lastTickMs = clock.now().getTime();
      updateState({isPlaying: true});
      playDueSeconds();
    }
  }

  function stopPlaying(changes: Partial<FakePlayerState> = {}): void {
    cancelTimer?.();
    updateState({...changes, isPlaying: false});
  }

  function pausePlayback(): void {
    if (state.isPlaying) {
      stopPlaying();
      emitEvent({type: 'paused', trackSeconds: state.trackSeconds});
    }
  }

  return {
    async play({trackId, isLooping, volume}: PlayRequest) {
      if (playError) {
        throw playError;
      }
      startPlaying({trackId, isLooping, volume, trackSeconds: 0});
    },
    pause: async () => pausePlayback(),
    resume: async trackSeconds => startPlaying({trackSeconds}),
    setVolume: async volume => updateState({volume}),
    stop: async () => stopPlaying({trackId: null, trackSeconds: 0}),
    onEvent(listener) {
      eventListeners.add(listener);
      return () => eventListeners.delete(listener);
    },

    getState: () => state,
    onStateChange(listener) {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
    setPlayError(error) {
      playError = error;
    },
    dropProgressEvents(eventCount) {
      eventsToDrop = eventCount;
    },
    beginCall() {
      stopPlaying();
      emitEvent({type: 'interruptionBegan'});
    },
    endCall() {
      startPlaying({});
      emitEvent({type: 'interruptionEnded'});
    },
    unplugHeadphones: pausePlayback,
    pressRemoteControl: type => emitEvent({type}),
    failPlayback(error) {
      stopPlaying();
      emitEvent({type: 'failed', error});
    },
  };
}
