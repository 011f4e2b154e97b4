import {useEffect} from 'react';
import {SILENCE_RENEWAL_MS} from '../../domain/bedCheck';
import {useAppDispatch} from '../../hooks/store';
import {useIsActive} from '../../hooks/useIsActive';
import {useServices} from '../../hooks/useServices';
import {silenceChanged} from '../../redux/slices/alarm';
import {silenceAlarm} from '../../redux/thunks/alarm';

/** Silences the alarm while the screen is active. */
export function useAlarmSilence(): void {
  const dispatch = useAppDispatch();
  const {clock} = useServices();
  const isActive = useIsActive();

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let cancelTimer: () => void;
    function renewSilence(): void {
      dispatch(silenceAlarm());
      cancelTimer = clock.setTimer(renewSilence, SILENCE_RENEWAL_MS);
    }
    renewSilence();
    return () => {
      cancelTimer();
      dispatch(silenceChanged(null));
    };
  }, [clock, dispatch, isActive]);
}
