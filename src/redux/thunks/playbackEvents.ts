import {
  getNextPosition,
  getStep,
  getVolume,
  isAtLoopSeam,
} from '../../domain/windDown/timeline';
import type {PlaybackEvent} from '../../services/types';
import {positionChanged} from '../slices/playback';
import type {AppThunk} from '../types';
import {
  finishWindDown,
  resumeWindDown,
  stopAudio,
  suspendWindDown,
} from './playbackControls';
import {playCue} from './playbackCues';

/** The playback position is the only clock of a wind-down: timers stop while the screen is locked. */
function advanceWindDown(trackSeconds: number): AppThunk {
  return (dispatch, getState, {audioPlayer, crashReporter}) => {
    const {session} = getState().playback;
    if (session?.status !== 'playing') {
      return;
    }
    const {script, isQuiet, positionSeconds: previousSeconds} = session;
    const positionSeconds = getNextPosition(previousSeconds, trackSeconds);
    if (positionSeconds >= script.durationSeconds) {
      dispatch(finishWindDown({isCompleted: true}));
      return;
    }

    dispatch(positionChanged(positionSeconds));
    if (getStep(script, positionSeconds) !== getStep(script, previousSeconds)) {
      dispatch(playCue());
    }
    const volume = getVolume(script, positionSeconds, isQuiet);
    if (volume !== getVolume(script, previousSeconds, isQuiet)) {
      audioPlayer.setVolume(volume).catch(crashReporter.captureError);
    }
  };
}

export function handlePlaybackEvent(event: PlaybackEvent): AppThunk {
  return (dispatch, getState, {audioPlayer, crashReporter}) => {
    const status = getState().playback.session?.status;
    if (!status) {
      // Without a session the track is an alarm tone.
      if (event.type === 'remotePause' || event.type === 'remoteStop') {
        dispatch(stopAudio());
      }
      return;
    }

    switch (event.type) {
      case 'progress':
        dispatch(advanceWindDown(event.trackSeconds));
        break;
      case 'paused':
        if (status === 'playing' && !isAtLoopSeam(event.trackSeconds)) {
          dispatch(suspendWindDown('interrupted'));
        }
        break;
      case 'interruptionBegan':
        dispatch(suspendWindDown('interrupted'));
        break;
      case 'interruptionEnded':
        // The headphones may have been removed meanwhile, so only the user resumes.
        if (status === 'paused' || status === 'interrupted') {
          audioPlayer.pause().catch(crashReporter.captureError);
        }
        break;
      case 'remotePlay':
        void dispatch(resumeWindDown());
        break;
      case 'remotePause':
        dispatch(suspendWindDown('paused'));
        break;
      case 'remoteStop':
        dispatch(finishWindDown({isCompleted: false}));
        break;
      case 'failed':
        crashReporter.captureError(event.error);
        dispatch(suspendWindDown('failed'));
        break;
    }
  };
}
