import {useEffect} from 'react';
import {RING_DURATION_MS} from '../../domain/notificationPlan';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useIsActive} from '../../hooks/useIsActive';
import {useServices} from '../../hooks/useServices';
import {selectLatestRing} from '../../redux/selectors/alarm';
import {selectBlockingPermission} from '../../redux/selectors/readiness';
import {playAlarmTone, stopAlarmTone} from '../../redux/thunks/playback';

/** Loops the tone while the screen is open, except while the latest notification is sounding. */
export function useAlarmTone(): void {
  const dispatch = useAppDispatch();
  const {clock} = useServices();
  const isActive = useIsActive();
  const ringAt = useAppSelector(selectLatestRing);
  const pressedAt = useAppSelector(state => state.alarm.pressedAt);
  const isBlocked = useAppSelector(selectBlockingPermission) !== undefined;
  const {alarmSound, quietMode} = useAppSelector(state => state.settings);

  useEffect(() => {
    if (!isActive || quietMode || ringAt === null) {
      return;
    }
    const wasPressed = pressedAt !== null && pressedAt >= ringAt;
    const delayMs =
      wasPressed || isBlocked
        ? 0
        : Date.parse(ringAt) + RING_DURATION_MS - clock.now().getTime();
    const cancelTimer = clock.setTimer(
      () => dispatch(playAlarmTone({sound: alarmSound, isLooping: true})),
      Math.max(0, delayMs),
    );
    return () => {
      cancelTimer();
      dispatch(stopAlarmTone());
    };
  }, [
    alarmSound,
    clock,
    dispatch,
    isActive,
    isBlocked,
    pressedAt,
    quietMode,
    ringAt,
  ]);
}
