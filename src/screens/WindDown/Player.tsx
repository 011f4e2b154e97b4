import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {PlayerControls} from '../../components/features/WindDown/PlayerControls/PlayerControls';
import {SoundScene} from '../../components/features/WindDown/SoundScene/SoundScene';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {Scene} from '../../components/ui/Scene/Scene';
import {
  getSleepSound,
  type WindDownScript,
} from '../../domain/windDown/catalog';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {isSuspended, type PlaybackStatus} from '../../redux/slices/playback';
import {
  finishWindDown,
  resumeWindDown,
  suspendWindDown,
} from '../../redux/thunks/playbackControls';
import {GuidedContent} from './GuidedContent';
import {SoundContent} from './SoundContent';
import {HORIZON, styles} from './styles';

const MIN_ARTWORK_SIZE = 180;
const MAX_ARTWORK_SIZE = 350;
const ARTWORK_MARGIN = 32;
/** The header, caption, remaining time and controls. */
const RESERVED_HEIGHT = 376;

interface PlayerProps {
  script: WindDownScript;
  status: PlaybackStatus;
}

export function Player({script, status}: PlayerProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isTestRun = useAppSelector(
    state => state.playback.session?.nightId === null,
  );
  const {width, height} = useWindowDimensions();
  const artworkSize = Math.min(
    MAX_ARTWORK_SIZE,
    width - 2 * ARTWORK_MARGIN,
    Math.max(MIN_ARTWORK_SIZE, height - RESERVED_HEIGHT),
  );
  const sound = getSleepSound(script);
  const isRunning = !isSuspended(status);
  const restartAction = status === 'failed' ? 'retry' : 'resume';

  // A sleep sound has nothing to watch, so the phone may lock as usual.
  useKeepAwake(isRunning && !sound);

  return (
    <Screen
      background={
        sound ? (
          <SoundScene sound={sound} isMoving={isRunning} />
        ) : (
          <Scene variant="night" horizon={HORIZON} />
        )
      }
      header={
        <Header
          title={
            isTestRun
              ? t('windDown.player.testRun')
              : t(`windDown.name.${script.type}`)
          }
        />
      }
      footer={
        <PlayerControls
          mainAction={isRunning ? 'pause' : restartAction}
          onMainAction={() =>
            isRunning
              ? dispatch(suspendWindDown('paused'))
              : void dispatch(resumeWindDown())
          }
          onEnd={() => dispatch(finishWindDown({isCompleted: false}))}
        />
      }
      contentStyle={styles.content}>
      <View style={styles.spaceAbove} />
      {sound ? (
        <SoundContent
          script={script}
          status={status}
          sound={sound}
          size={artworkSize}
        />
      ) : (
        <GuidedContent script={script} status={status} size={artworkSize} />
      )}
      <View style={styles.spaceBelow} />
    </Screen>
  );
}
