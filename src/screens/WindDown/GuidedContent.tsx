import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BreathingPacer} from '../../components/features/WindDown/BreathingPacer/BreathingPacer';
import {PlayerCaption} from '../../components/features/WindDown/PlayerCaption/PlayerCaption';
import {RestingFigure} from '../../components/features/WindDown/RestingFigure/RestingFigure';
import type {WindDownScript, WindDownStep} from '../../domain/windDown/catalog';
import {getStep} from '../../domain/windDown/timeline';
import {useAppSelector} from '../../hooks/store';
import {selectPositionSeconds} from '../../redux/selectors/playback';
import {isSuspended, type PlaybackStatus} from '../../redux/slices/playback';
import {styles} from './styles';
import {SuspensionCaption} from './SuspensionCaption';
import {TimeLeft} from './TimeLeft';

function getStepHeading({phase, region}: WindDownStep, t: TFunction): string {
  return phase === 'rest' && region
    ? t(`windDown.region.${region}`)
    : t(`windDown.phase.${phase}`);
}

interface GuidedContentProps {
  script: WindDownScript;
  status: PlaybackStatus;
  size: number;
}

/** Renders once per step. */
export function GuidedContent({
  script,
  status,
  size,
}: GuidedContentProps): ReactElement {
  const {t} = useTranslation();
  const step = useAppSelector(state =>
    getStep(script, selectPositionSeconds(state)),
  );
  const phase = status === 'playing' ? step.phase : 'rest';
  const isBreathing = script.type === 'breathing';
  const heading = getStepHeading(step, t);
  const cue = step.cueKey ? t(step.cueKey) : undefined;
  const muscleState = phase === 'tense' ? 'tense' : 'relaxed';

  return (
    <>
      <View style={isSuspended(status) && styles.dimmed}>
        {isBreathing ? (
          <BreathingPacer
            size={size}
            isInhaling={phase === 'inhale'}
            label={isSuspended(status) ? '' : heading}
          />
        ) : (
          <RestingFigure
            size={size}
            region={step.region}
            muscleState={
              script.type === 'muscleRelax' ? muscleState : undefined
            }
          />
        )}
      </View>
      <View style={styles.text}>
        <TimeLeft durationSeconds={script.durationSeconds} />
        {isSuspended(status) ? (
          <SuspensionCaption status={status} />
        ) : (
          <PlayerCaption
            heading={isBreathing ? undefined : heading}
            text={cue === heading ? undefined : cue}
          />
        )}
      </View>
    </>
  );
}
