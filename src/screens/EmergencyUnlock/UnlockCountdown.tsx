import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/ui/AppText/AppText';
import {ProgressRing} from '../../components/ui/ProgressRing/ProgressRing';
import {SECOND_MS} from '../../domain/instant';
import {EMERGENCY_UNLOCK_WAIT_SECONDS} from '../../domain/lockPlan';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useNow} from '../../hooks/useNow';
import {useTimeout} from '../../hooks/useTimeout';
import {styles} from './styles';

const RING_SIZE = 260;

/** Waits from the moment that it is mounted. */
export function UnlockCountdown({
  onComplete,
}: {
  onComplete: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const nowMs = useNow(SECOND_MS).getTime();
  const [startMs] = useState(nowMs);
  const isComplete = useTimeout(EMERGENCY_UNLOCK_WAIT_SECONDS * SECOND_MS);
  const elapsedSeconds = Math.floor((nowMs - startMs) / SECOND_MS);
  const seconds = Math.max(1, EMERGENCY_UNLOCK_WAIT_SECONDS - elapsedSeconds);
  useKeepAwake();

  useEffect(() => {
    if (isComplete) {
      onComplete();
    }
  }, [isComplete, onComplete]);

  return (
    <View style={styles.countdown}>
      <View
        accessible
        role="timer"
        aria-label={t('unlock.remaining', {count: seconds})}>
        <ProgressRing
          hasKnob
          size={RING_SIZE}
          progress={elapsedSeconds / EMERGENCY_UNLOCK_WAIT_SECONDS}>
          <AppText variant="compact" tone="secondary">
            {t('unlock.caption')}
          </AppText>
          <AppText variant="display">{seconds}</AppText>
        </ProgressRing>
      </View>
      <AppText tone="secondary" align="center">
        {t('unlock.stay')}
      </AppText>
    </View>
  );
}
