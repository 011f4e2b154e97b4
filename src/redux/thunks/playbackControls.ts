import {
  getResumePosition,
  getVolume,
  LOOP_SECONDS,
} from '../../domain/windDown/timeline';
import {nightFinished, nightWindDownStarted} from '../slices/nights';
import {
  isSuspended,
  positionChanged,
  sessionDismissed,
  statusChanged,
  type SuspendedStatus,
} from '../slices/playback';
import type {AppThunk} from '../types';
import {playCue, stopVoice} from './playbackCues';

/** Runs `startPlayer`, then moves the session to `playing`, or to `failed` if it rejects. */
function beginPlayback(
  startPlayer: () => Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {crashReporter}) => {
    dispatch(statusChanged('starting'));
    try {
      await startPlayer();
    } catch (error) {
      crashReporter.captureError(error);
      dispatch(suspendWindDown('failed'));
    }

    const {session} = getState().playback;
    if (session?.status !== 'starting') {
      return;
    }
    dispatch(statusChanged('playing'));
    if (session.nightId !== null) {
      dispatch(nightWindDownStarted({nightId: session.nightId}));
    }
    dispatch(playCue());
  };
}

/** Loads the session's track and plays its script from the beginning. */
export function playFromStart(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {audioPlayer, t}) => {
    const {session} = getState().playback;
    if (!session) {
      return;
    }
    const {script, isQuiet} = session;
    dispatch(positionChanged(0));
    await dispatch(
      beginPlayback(() =>
        audioPlayer.play({
          trackId: script.trackId,
          title: t(`windDown.name.${script.type}`),
          subtitle: t('windDown.lockScreenSubtitle'),
          isLooping: true,
          volume: getVolume(script, 0, isQuiet),
        }),
      ),
    );
  };
}

export function suspendWindDown(status: SuspendedStatus): AppThunk {
  return (dispatch, getState, {audioPlayer, crashReporter}) => {
    const currentStatus = getState().playback.session?.status;
    if (!currentStatus || currentStatus === 'finished') {
      return;
    }
    // The first cause stands, except that a failed player cannot be resumed.
    if (isSuspended(currentStatus) && status !== 'failed') {
      return;
    }
    dispatch(statusChanged(status));
    dispatch(stopVoice());
    // iOS resumes by itself after any later call. At volume 0 that cannot reach the speaker.
    Promise.all([audioPlayer.pause(), audioPlayer.setVolume(0)]).catch(
      crashReporter.captureError,
    );
  };
}

export function resumeWindDown(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {audioPlayer}) => {
    const {session} = getState().playback;
    if (session?.status === 'failed') {
      return dispatch(playFromStart());
    }
    if (session?.status !== 'paused' && session?.status !== 'interrupted') {
      return;
    }
    const {script, isQuiet} = session;
    const positionSeconds = getResumePosition(script, session.positionSeconds);
    dispatch(positionChanged(positionSeconds));
    await dispatch(
      beginPlayback(() =>
        Promise.all([
          audioPlayer.setVolume(getVolume(script, positionSeconds, isQuiet)),
          audioPlayer.resume(positionSeconds % LOOP_SECONDS),
        ]),
      ),
    );
  };
}

export function stopAudio(): AppThunk {
  return (dispatch, _, {audioPlayer, crashReporter}) => {
    dispatch(stopVoice());
    audioPlayer.stop().catch(crashReporter.captureError);
  };
}

/** Records the night and starts the fade. A test run has neither, and closes at once. */
export function finishWindDown({
  isCompleted,
}: {
  isCompleted: boolean;
}): AppThunk {
  return (dispatch, getState) => {
    const {session} = getState().playback;
    if (!session || session.status === 'finished') {
      return;
    }
    const {nightId} = session;
    dispatch(stopAudio());
    if (nightId === null) {
      dispatch(sessionDismissed());
    } else {
      dispatch(nightFinished({nightId, windDownCompleted: isCompleted}));
      dispatch(statusChanged('finished'));
    }
  };
}
