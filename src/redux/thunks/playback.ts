import type {AlarmSound, WindDownType} from '../../domain/types';
import {
  createTestRunScript,
  createWindDownScript,
} from '../../domain/windDown/catalog';
import {
  isSuspended,
  sessionCreated,
  sessionDismissed,
} from '../slices/playback';
import type {AppThunk, RootState} from '../types';
import {
  finishWindDown,
  playFromStart,
  stopAudio,
  suspendWindDown,
} from './playbackControls';
import {prepareVoice} from './playbackCues';
import {handlePlaybackEvent} from './playbackEvents';

function isPlayerInUse({playback: {session}}: RootState): boolean {
  return session !== null && session.status !== 'finished';
}

/**
 * Creates the session synchronously, then starts playback. It never rejects: a player error
 * leaves the session `failed`. A null `nightId` is a test run, which ignores `type`.
 */
export function startWindDown({
  nightId,
  type,
}: {
  nightId: string | null;
  type: WindDownType;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {settings} = getState();
    const script =
      nightId === null
        ? createTestRunScript()
        : createWindDownScript(type, settings);
    const hasVoice =
      settings.voiceCues && !settings.quietMode && script.type !== 'sounds';

    dispatch(
      sessionCreated({
        nightId,
        script,
        status: 'starting',
        positionSeconds: 0,
        voice: hasVoice ? 'preparing' : 'off',
        isQuiet: settings.quietMode,
      }),
    );
    if (hasVoice) {
      void dispatch(prepareVoice());
    }
    await dispatch(playFromStart());
  };
}

/** Closes the session without recording anything. */
export function dismissWindDown(): AppThunk {
  return (dispatch, getState) => {
    if (isPlayerInUse(getState())) {
      dispatch(stopAudio());
    }
    if (getState().playback.session) {
      dispatch(sessionDismissed());
    }
  };
}

/** Each press of the back button goes one step: pause, then end, then leave. */
export function stepBackFromWindDown(): AppThunk {
  return (dispatch, getState) => {
    const status = getState().playback.session?.status;
    if (!status || status === 'finished') {
      dispatch(dismissWindDown());
    } else if (isSuspended(status)) {
      dispatch(finishWindDown({isCompleted: false}));
    } else {
      dispatch(suspendWindDown('paused'));
    }
  };
}

/** Follows the player for the life of the process. A finished session closes when the app is next opened. */
export function subscribeToPlayback(): AppThunk {
  return (dispatch, getState, {audioPlayer, lifecycle}) => {
    audioPlayer.onEvent(event => dispatch(handlePlaybackEvent(event)));
    lifecycle.onChange(isForeground => {
      if (isForeground && getState().playback.session?.status === 'finished') {
        dispatch(dismissWindDown());
      }
    });
  };
}

/** Does nothing while a wind-down uses the player. */
export function playAlarmTone({
  sound,
  isLooping,
}: {
  sound: AlarmSound;
  isLooping: boolean;
}): AppThunk {
  return (_, getState, {audioPlayer, crashReporter, t}) => {
    if (isPlayerInUse(getState())) {
      return;
    }
    audioPlayer
      .play({
        trackId: sound,
        title: t('windDown.alarmToneTitle'),
        subtitle: t('windDown.lockScreenSubtitle'),
        isLooping,
        volume: 1,
      })
      .catch(crashReporter.captureError);
  };
}

/** Does nothing while a wind-down uses the player. */
export function stopAlarmTone(): AppThunk {
  return (dispatch, getState) => {
    if (!isPlayerInUse(getState())) {
      dispatch(stopAudio());
    }
  };
}
