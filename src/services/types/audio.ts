import type {AlarmSound} from '../../domain/types';
import type {WindDownTrackId} from '../../domain/windDown/script';
import type {Unsubscribe} from './device';

export type TrackId = AlarmSound | WindDownTrackId;

export interface PlayRequest {
  trackId: TrackId;
  /** The lock screen shows `title` and `subtitle`. */
  title: string;
  subtitle: string;
  isLooping: boolean;
  /** 0 to 1. */
  volume: number;
}

/** `trackSeconds` is the position in the file: it returns to 0 at every loop. */
export type PlaybackEvent =
  /** Sent once a second during playback, also while the screen is locked. */
  | {type: 'progress'; trackSeconds: number}
  /** Sent for every cause: `pause()`, unplugged headphones, and each loop on iOS. */
  | {type: 'paused'; trackSeconds: number}
  /** A call or another app took the audio output. */
  | {type: 'interruptionBegan'}
  /** iOS has resumed playback by itself, even if it was paused before the interruption. */
  | {type: 'interruptionEnded'}
  /** Lock-screen and headphone controls. They do not act on the player by themselves. */
  | {type: 'remotePlay' | 'remotePause' | 'remoteStop'}
  | {type: 'failed'; error: Error};

/** Plays one track at a time. Commands take effect in call order. */
export interface AudioPlayer {
  /** Replaces the current track. On Android the first call rejects in the background. */
  play(request: PlayRequest): Promise<void>;
  pause(): Promise<void>;
  resume(trackSeconds: number): Promise<void>;
  setVolume(volume: number): Promise<void>;
  /** Removes the track and the lock-screen controls. */
  stop(): Promise<void>;
  onEvent(listener: (event: PlaybackEvent) => void): Unsubscribe;
}

export interface Speech {
  /** Starts the engine. Resolves with false when there is none or it times out. */
  prepare(): Promise<boolean>;
  /** Replaces the current utterance and resolves on enqueue. Requires a successful `prepare`. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}
