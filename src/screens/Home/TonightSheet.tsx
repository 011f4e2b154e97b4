import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock-4';
import Pause from 'lucide-react-native/icons/pause';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../components/modals/BottomSheet/BottomSheet';
import {Button} from '../../components/ui/Button/Button';
import {FieldError} from '../../components/ui/FieldError/FieldError';
import {ListGroup} from '../../components/ui/ListGroup/ListGroup';
import {ListRow} from '../../components/ui/ListRow/ListRow';
import {StepperRow} from '../../components/ui/StepperRow/StepperRow';
import {addMinutes} from '../../domain/instant';
import {getLocalDate, toInstant} from '../../domain/localDate';
import {
  getLatestPauseDate,
  type MoveError,
  type PauseError,
  SHIFT_MINUTES,
} from '../../domain/overrides';
import type {Night} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTimePicker} from '../../hooks/useTimePicker';
import {useFormatter} from '../../i18n/FormatterContext';
import {selectNightDate} from '../../redux/selectors/device';
import {
  moveNight,
  pauseSchedules,
  setNightSkipped,
} from '../../redux/thunks/tonight';

interface TonightSheetProps {
  title: string;
  night: Night;
  shiftMinutes: number;
  onClose: () => void;
}

/** Moves, skips or pauses the next night. Shown while mounted. */
export function TonightSheet({
  title,
  night,
  shiftMinutes,
  onClose,
}: TonightSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {formatTime} = useFormatter();
  const nightDate = useAppSelector(selectNightDate);
  const [draftShift, setDraftShift] = useState(shiftMinutes);
  const [error, setError] = useState<MoveError | PauseError | null>(null);
  const time = formatTime(
    addMinutes(night.scheduledAt, draftShift - shiftMinutes),
  );

  function closeUnlessRefused(refusal: MoveError | PauseError | null): void {
    setError(refusal);
    if (refusal === null) {
      onClose();
    }
  }

  const {picker, openPicker} = useTimePicker({
    mode: 'date',
    value: toInstant(night.date, '12:00'),
    minimumDate: toInstant(nightDate, '00:00'),
    maximumDate: toInstant(getLatestPauseDate(nightDate), '23:59'),
    onConfirm: value =>
      closeUnlessRefused(dispatch(pauseSchedules(getLocalDate(value)))),
  });

  const footer = (
    <>
      <FieldError message={error && t(`tonight.error.${error}`)} />
      {draftShift === shiftMinutes ? (
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={onClose}
        />
      ) : (
        <Button
          label={t('tonight.moveTo', {time})}
          onPress={() =>
            closeUnlessRefused(dispatch(moveNight(night, draftShift)))
          }
        />
      )}
    </>
  );

  return (
    <BottomSheet
      isOpen
      title={title}
      subtitle={t('tonight.subtitle')}
      footer={footer}
      onClose={onClose}>
      <ListGroup>
        <StepperRow
          {...SHIFT_MINUTES}
          icon={Clock}
          title={t('tonight.move')}
          value={draftShift}
          valueText={time}
          onChange={value => {
            setDraftShift(value);
            setError(null);
          }}
        />
        <ListRow
          icon={SkipForward}
          title={t(
            night.date === nightDate ? 'tonight.skip' : 'tonight.skipNext',
          )}
          subtitle={t('tonight.skipHint')}
          chevron={false}
          onPress={() => {
            onClose();
            dispatch(setNightSkipped(night, true));
          }}
        />
        <ListRow
          icon={Pause}
          title={t('tonight.pause')}
          subtitle={t('tonight.pauseHint')}
          onPress={openPicker}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={CalendarClock}
          title={t('tonight.editSchedule')}
          onPress={() =>
            navigation.navigate('ScheduleEditor', {
              scheduleId: night.scheduleId,
            })
          }
        />
        <ListRow
          icon={CalendarDays}
          title={t('tonight.allSchedules')}
          onPress={() => navigation.navigate('Schedules')}
        />
      </ListGroup>
      {picker}
    </BottomSheet>
  );
}
