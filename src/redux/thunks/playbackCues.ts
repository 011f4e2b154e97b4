import type {StepPhase} from '../../domain/windDown/script';
import {getStep, isCueOnTime} from '../../domain/windDown/timeline';
import type {HapticPattern} from '../../services/types';
import {voicePrepared} from '../slices/playback';
import type {AppThunk} from '../types';

const HAPTIC_BY_PHASE: Partial<Record<StepPhase, HapticPattern>> = {
  inhale: 'inhale',
  exhale: 'exhale',
  tense: 'inhale',
  release: 'exhale',
};

/** Delivers the cue of the current step, unless it is too late to be of use. */
export function playCue(): AppThunk {
  return (_, getState, {crashReporter, haptics, screenReader, speech, t}) => {
    const {session} = getState().playback;
    if (session?.status !== 'playing' || session.voice === 'preparing') {
      return;
    }
    const step = getStep(session.script, session.positionSeconds);
    if (!step.cueKey || !isCueOnTime(step, session.positionSeconds)) {
      return;
    }

    if (session.voice === 'ready') {
      speech.speak(t(step.cueKey)).catch(crashReporter.captureError);
    } else {
      screenReader.announce(t(step.cueKey));
    }
    const hapticPattern = HAPTIC_BY_PHASE[step.phase];
    if (session.isQuiet && hapticPattern) {
      haptics.trigger(hapticPattern);
    }
  };
}

/** Starts the speech engine, then delivers the cue that was waiting for it. */
export function prepareVoice(): AppThunk<Promise<void>> {
  return async (dispatch, _, {speech}) => {
    dispatch(voicePrepared({isAvailable: await speech.prepare()}));
    dispatch(playCue());
  };
}

export function stopVoice(): AppThunk {
  return (_, getState, {crashReporter, speech}) => {
    if (getState().playback.session?.voice === 'ready') {
      speech.stop().catch(crashReporter.captureError);
    }
  };
}
