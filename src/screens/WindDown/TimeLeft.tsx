import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/ui/AppText/AppText';
import {useAppSelector} from '../../hooks/store';
import {selectPositionSeconds} from '../../redux/selectors/playback';
import {styles} from './styles';

/** The only component that renders every second. It also says why there is no voice. */
export function TimeLeft({
  durationSeconds,
}: {
  durationSeconds: number;
}): ReactElement {
  const {t} = useTranslation();
  const secondsLeft = durationSeconds - useAppSelector(selectPositionSeconds);
  const mode = useAppSelector(({playback: {session}}) => {
    if (session?.isQuiet) {
      return 'quiet';
    }
    return session?.voice === 'unavailable' ? 'noVoice' : 'normal';
  });

  return (
    <AppText
      variant="caption"
      tone="secondary"
      align="center"
      style={styles.timeLeft}>
      {t(`windDown.player.timeLeft.${mode}`, {
        minutes: Math.floor(secondsLeft / 60),
        seconds: String(secondsLeft % 60).padStart(2, '0'),
      })}
    </AppText>
  );
}
