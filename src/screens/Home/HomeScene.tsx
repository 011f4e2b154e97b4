import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {getHomeRingSize} from '../../components/features/Home/HomeRing/HomeRing';
import {useIsShortScreen} from '../../components/layout/useIsShortScreen';
import {Scene} from '../../components/ui/Scene/Scene';
import {getMinutesUntil, MINUTE_MS} from '../../domain/instant';
import {useNow} from '../../hooks/useNow';
import type {HomeStatus} from '../../redux/selectors/home';

const EVENING_MINUTES = 180;
const UPDATE_INTERVAL_MS = 30 * MINUTE_MS;
const MAX_DARKNESS = 0.7;

/** The status bar and header above the ring, and the hills below it. */
const RING_CLEARANCE = 200;
const EMPTY_HORIZON = 0.71;
const MAX_HORIZON = 0.88;

interface HomeSceneProps {
  status: HomeStatus;
  /** Banners push the ring down, and the horizon stays below the ring. */
  bannerHeight: number;
}

/** The landscape, which darkens in steps through the last hours before bedtime. */
export function HomeScene({
  status,
  bannerHeight,
}: HomeSceneProps): ReactElement {
  const {height} = useWindowDimensions();
  const isShort = useIsShortScreen();
  const now = useNow(UPDATE_INTERVAL_MS);
  if (status.kind === 'empty' || status.kind === 'off') {
    return (
      <Scene
        horizon={Math.min(
          MAX_HORIZON,
          EMPTY_HORIZON + bannerHeight / height / 2,
        )}
        // On a short screen large text reaches the horizon.
        darkness={isShort ? 1 : 0}
      />
    );
  }
  const remainingMinutes =
    status.kind === 'countdown' || status.kind === 'ringing'
      ? getMinutesUntil(status.night.scheduledAt, now)
      : EVENING_MINUTES;
  const eveningProgress = Math.max(0, 1 - remainingMinutes / EVENING_MINUTES);
  const horizon =
    (bannerHeight + getHomeRingSize(height) + RING_CLEARANCE) / height;
  return (
    <Scene
      horizon={Math.min(MAX_HORIZON, horizon)}
      // On a short screen the cards and buttons stand on the horizon.
      darkness={isShort ? 1 : eveningProgress * MAX_DARKNESS}
    />
  );
}
