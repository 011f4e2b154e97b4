import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {BedtimeField} from '../../components/features/ScheduleEditor/BedtimeField/BedtimeField';
import {WeekdayPicker} from '../../components/features/ScheduleEditor/WeekdayPicker/WeekdayPicker';
import {Section} from '../../components/layout/Section/Section';
import {FieldError} from '../../components/ui/FieldError/FieldError';
import {Footnote} from '../../components/ui/Footnote/Footnote';
import {isAfterMidnight} from '../../domain/localDate';
import {
  findScheduleConflict,
  previewNextNight,
  type ScheduleDraft,
  type ScheduleErrors,
  toPreviewSchedule,
} from '../../domain/scheduleForm';
import {useAppSelector} from '../../hooks/store';
import {useBedtimePicker} from '../../hooks/useBedtimePicker';
import {useNow} from '../../hooks/useNow';
import {describeNextRing} from '../../i18n/describeTime';
import {useFormatter} from '../../i18n/FormatterContext';
import {
  selectPlanningInput,
  selectRingingNight,
} from '../../redux/selectors/nights';
import {selectLockedUntil} from '../../redux/selectors/plans';
import {selectActiveSchedules} from '../../redux/selectors/schedules';

interface TimeFieldsProps {
  draft: ScheduleDraft;
  scheduleId: string | undefined;
  errors: ScheduleErrors;
  onChange: (changes: Partial<ScheduleDraft>) => void;
}

/** The time and the nights, with what they mean for the next alarm. */
export function TimeFields({
  draft,
  scheduleId,
  errors,
  onChange,
}: TimeFieldsProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const planningInput = useAppSelector(selectPlanningInput, shallowEqual);
  const activeSchedules = useAppSelector(selectActiveSchedules);
  const isNightUnderWay = useAppSelector(state =>
    Boolean(selectRingingNight(state) ?? selectLockedUntil(state)),
  );
  const {picker, openPicker} = useBedtimePicker(draft.time, time =>
    onChange({time}),
  );

  const schedule = toPreviewSchedule(draft, scheduleId);
  const otherSchedules = activeSchedules.filter(({id}) => id !== scheduleId);
  const isTurnedOff =
    planningInput.schedules.some(({id}) => id === scheduleId) &&
    otherSchedules.length === activeSchedules.length;
  const nextNight = previewNextNight(schedule, planningInput, now);
  const nextRing = nextNight && describeNextRing(nextNight, now, formatter, t);
  const conflict = findScheduleConflict(schedule, otherSchedules, now);
  const [firstDay] = formatter.weekdays.filter(day => draft.days.includes(day));

  return (
    <>
      <BedtimeField
        time={draft.time}
        caption={isTurnedOff ? t('editor.turnedOff') : nextRing}
        onPress={openPicker}
      />
      <FieldError message={errors.time && t(`editor.error.${errors.time}`)} />
      <Section title={t('editor.nights')}>
        <WeekdayPicker days={draft.days} onChange={days => onChange({days})} />
        <FieldError message={errors.days && t(`editor.error.${errors.days}`)} />
        {isAfterMidnight(draft.time) && firstDay !== undefined && (
          <Footnote>
            {t('editor.afterMidnight', {
              night: formatter.formatWeekday(firstDay, 'long'),
              nextDay: formatter.formatWeekday((firstDay + 1) % 7, 'long'),
              time: formatter.formatWallTime(draft.time),
            })}
          </Footnote>
        )}
        {conflict && conflict.earlier.time !== conflict.later.time && (
          <Footnote tone="accent">
            {t('editor.conflict', {
              earlier: formatter.formatWallTime(conflict.earlier.time),
              later: formatter.formatWallTime(conflict.later.time),
            })}
          </Footnote>
        )}
        {isNightUnderWay && <Footnote>{t('editor.nightUnderWay')}</Footnote>}
      </Section>
      {picker}
    </>
  );
}
