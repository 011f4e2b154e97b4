import type {ReactElement} from 'react';
import {Scene} from '../../components/ui/Scene/Scene';
import {getMinutesUntil, MINUTE_MS} from '../../domain/instant';
import {useNow} from '../../hooks/useNow';
import type {HomeStatus} from '../../redux/selectors/home';

const EVENING_MINUTES = 180;
const UPDATE_INTERVAL_MS = 30 * MINUTE_MS;
const MAX_DARKNESS = 0.7;

/** The landscape, which darkens in steps through the last hours before bedtime. */
export function HomeScene({status}: {status: HomeStatus}): ReactElement {
  const now = useNow(UPDATE_INTERVAL_MS);
  if (status.kind === 'empty' || status.kind === 'off') {
    return <Scene horizon={0.71} />;
  }
  const remainingMinutes =
    status.kind === 'countdown' || status.kind === 'ringing'
      ? getMinutesUntil(status.night.scheduledAt, now)
      : EVENING_MINUTES;
  const eveningProgress = Math.max(0, 1 - remainingMinutes / EVENING_MINUTES);
  return <Scene horizon={0.59} darkness={eveningProgress * MAX_DARKNESS} />;
}
