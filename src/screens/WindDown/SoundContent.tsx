import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PlayerCaption} from '../../components/features/WindDown/PlayerCaption/PlayerCaption';
import {SoundTimer} from '../../components/features/WindDown/SoundTimer/SoundTimer';
import type {SleepSound} from '../../domain/types';
import type {WindDownScript} from '../../domain/windDown/catalog';
import {useAppSelector} from '../../hooks/store';
import {selectPositionSeconds} from '../../redux/selectors/playback';
import {isSuspended, type PlaybackStatus} from '../../redux/slices/playback';
import {styles} from './styles';
import {SuspensionCaption} from './SuspensionCaption';

const MAX_RING_SIZE = 280;

interface SoundContentProps {
  script: WindDownScript;
  status: PlaybackStatus;
  sound: SleepSound;
  size: number;
}

/** Renders once a minute. */
export function SoundContent({
  script: {durationSeconds},
  status,
  sound,
  size,
}: SoundContentProps): ReactElement {
  const {t} = useTranslation();
  const remainingMinutes = useAppSelector(state =>
    Math.ceil((durationSeconds - selectPositionSeconds(state)) / 60),
  );
  const isQuiet = useAppSelector(state => state.playback.session?.isQuiet);

  return (
    <>
      <SoundTimer
        size={Math.min(MAX_RING_SIZE, size)}
        soundName={t(`windDown.sound.${sound}`)}
        remainingMinutes={remainingMinutes}
        totalMinutes={durationSeconds / 60}
      />
      <View style={[styles.text, styles.soundText]}>
        {isSuspended(status) ? (
          <SuspensionCaption status={status} />
        ) : (
          <PlayerCaption
            text={
              isQuiet
                ? t('windDown.player.soundHintQuiet')
                : t('windDown.player.soundHint')
            }
          />
        )}
      </View>
    </>
  );
}
