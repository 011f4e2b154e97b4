import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  OnboardingStep,
  type StepProgress,
} from '../../components/features/Onboarding/OnboardingStep/OnboardingStep';
import {BedtimeField} from '../../components/features/ScheduleEditor/BedtimeField/BedtimeField';
import {AppText} from '../../components/ui/AppText/AppText';
import {getNextBedtime} from '../../domain/schedule';
import {DEFAULT_DRAFT, toPreviewSchedule} from '../../domain/scheduleForm';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useBedtimePicker} from '../../hooks/useBedtimePicker';
import {useNow} from '../../hooks/useNow';
import {describeNextRing} from '../../i18n/describeTime';
import {useFormatter} from '../../i18n/FormatterContext';
import {saveSchedule} from '../../redux/thunks/schedules';
import {styles} from './styles';

interface BedtimeStepProps {
  progress: StepProgress;
  onNext: () => void;
}

export function BedtimeStep({
  progress,
  onNext,
}: BedtimeStepProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const now = useNow();
  // Present when the user returns to this step, or onboarding was interrupted.
  const savedSchedule = useAppSelector(state => state.schedules[0]);
  const [time, setTime] = useState((savedSchedule ?? DEFAULT_DRAFT).time);
  const {picker, openPicker} = useBedtimePicker(time, setTime);
  const draft = {...DEFAULT_DRAFT, time};
  const nextBedtime = getNextBedtime([toPreviewSchedule(draft)], now);

  function saveBedtime(): void {
    dispatch(saveSchedule(draft, savedSchedule));
    onNext();
  }

  return (
    <OnboardingStep
      progress={progress}
      actionLabel={t('common.setBedtime')}
      onAction={saveBedtime}
      onSkip={onNext}>
      <AppText role="heading" variant="title" align="center">
        {t('onboarding.bedtime.title')}
      </AppText>
      <AppText tone="secondary" align="center" style={styles.bedtimeMessage}>
        {t('onboarding.bedtime.message')}
      </AppText>
      <BedtimeField
        time={time}
        caption={
          nextBedtime
            ? describeNextRing(nextBedtime, now, formatter, t)
            : undefined
        }
        onPress={openPicker}
      />
      {picker}
    </OnboardingStep>
  );
}
