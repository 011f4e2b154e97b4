import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScheduleCard} from '../../components/features/Schedules/ScheduleCard/ScheduleCard';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {Button} from '../../components/ui/Button/Button';
import {Footnote} from '../../components/ui/Footnote/Footnote';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import {MAX_SCHEDULE_COUNT} from '../../domain/scheduleForm';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsPremium} from '../../redux/selectors/entitlement';
import {
  selectActiveSchedules,
  selectCanAddSchedule,
  selectSchedules,
} from '../../redux/selectors/schedules';
import {toggleSchedule} from '../../redux/thunks/schedules';

export function Schedules({
  navigation,
}: ScreenProps<'Schedules'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const schedules = useAppSelector(selectSchedules);
  const activeSchedules = useAppSelector(selectActiveSchedules);
  const isPremium = useAppSelector(selectIsPremium);
  const canAdd = useAppSelector(selectCanAddSchedule);
  const isFull = schedules.length >= MAX_SCHEDULE_COUNT;

  const footer =
    canAdd || isPremium ? (
      <Button
        icon={Plus}
        label={t('schedules.add')}
        disabled={isFull}
        onPress={() => navigation.navigate('ScheduleEditor', {})}
      />
    ) : (
      <Button
        variant="secondary"
        label={t('schedules.upgrade')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );

  return (
    <Screen
      header={
        <Header title={t('schedules.title')} onBack={navigation.goBack} />
      }
      footer={footer}>
      {schedules.length === 0 && (
        <StatusMessage
          title={t('home.empty.title')}
          message={t('home.empty.message')}
        />
      )}
      {schedules.map(schedule => (
        <ScheduleCard
          key={schedule.id}
          schedule={schedule}
          isActive={activeSchedules.includes(schedule)}
          onToggle={isActive => dispatch(toggleSchedule(schedule, isActive))}
          onEdit={() =>
            navigation.navigate('ScheduleEditor', {scheduleId: schedule.id})
          }
        />
      ))}
      {!isPremium && schedules.length > 0 && (
        <Footnote>
          {t('schedules.freeLimit', {count: schedules.length})}
        </Footnote>
      )}
      {isPremium && isFull && (
        <Footnote>{t('schedules.full', {limit: MAX_SCHEDULE_COUNT})}</Footnote>
      )}
    </Screen>
  );
}
