import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {WindDownScript} from '../../domain/windDown/catalog';

/** `paused` is the user's choice, `interrupted` the system's, and `failed` a player error. */
export type SuspendedStatus = 'paused' | 'interrupted' | 'failed';

/** `finished` covers the fade and the black screen after it. */
export type PlaybackStatus =
  'starting' | 'playing' | SuspendedStatus | 'finished';

export function isSuspended(status: PlaybackStatus): status is SuspendedStatus {
  return status === 'paused' || status === 'interrupted' || status === 'failed';
}

interface PlaybackSession {
  /** Null during a test run. */
  nightId: string | null;
  script: WindDownScript;
  status: PlaybackStatus;
  /** Whole seconds since the start of `script`. */
  positionSeconds: number;
  voice: 'off' | 'preparing' | 'ready' | 'unavailable';
  isQuiet: boolean;
}

interface PlaybackState {
  session: PlaybackSession | null;
}

const initialState: PlaybackState = {session: null};

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    sessionCreated(state, action: PayloadAction<PlaybackSession>) {
      state.session = action.payload;
    },
    statusChanged({session}, action: PayloadAction<PlaybackStatus>) {
      if (session) {
        session.status = action.payload;
      }
    },
    positionChanged({session}, action: PayloadAction<number>) {
      if (session) {
        session.positionSeconds = action.payload;
      }
    },
    voicePrepared({session}, action: PayloadAction<{isAvailable: boolean}>) {
      if (session?.voice === 'preparing') {
        session.voice = action.payload.isAvailable ? 'ready' : 'unavailable';
      }
    },
    sessionDismissed(state) {
      state.session = null;
    },
  },
});

export const {
  sessionCreated,
  statusChanged,
  positionChanged,
  voicePrepared,
  sessionDismissed,
} = playbackSlice.actions;
