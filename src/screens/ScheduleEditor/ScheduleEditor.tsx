import BellRing from 'lucide-react-native/icons/bell-ring';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {WindDownTiles} from '../../components/features/ScheduleEditor/WindDownTiles/WindDownTiles';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {Section} from '../../components/layout/Section/Section';
import {ConfirmSheet} from '../../components/modals/ConfirmSheet/ConfirmSheet';
import {Button} from '../../components/ui/Button/Button';
import {FieldError} from '../../components/ui/FieldError/FieldError';
import {IconButton} from '../../components/ui/IconButton/IconButton';
import {ListGroup} from '../../components/ui/ListGroup/ListGroup';
import {StepperRow} from '../../components/ui/StepperRow/StepperRow';
import {
  DEFAULT_DRAFT,
  type ScheduleDraft,
  type ScheduleErrors,
  SNOOZE_MINUTES,
} from '../../domain/scheduleForm';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {useSheet} from '../../hooks/useSheet';
import {describeDuration} from '../../i18n/describeTime';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsPremium} from '../../redux/selectors/entitlement';
import {scheduleDeleted} from '../../redux/slices/schedules';
import {saveSchedule} from '../../redux/thunks/schedules';
import {LockFields} from './LockFields';
import {styles} from './styles';
import {TimeFields} from './TimeFields';
import {useDiscardGuard} from './useDiscardGuard';

export function ScheduleEditor({
  navigation,
  route,
}: ScreenProps<'ScheduleEditor'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const isPremium = useAppSelector(selectIsPremium);
  const schedule = useAppSelector(state =>
    state.schedules.find(({id}) => id === route.params.scheduleId),
  );
  const [initialDraft] = useState<ScheduleDraft>(schedule ?? DEFAULT_DRAFT);
  const [draft, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState<ScheduleErrors>({});
  const scrollRef = useRef<ScrollView>(null);
  const deleteSheet = useSheet();
  const discardGuard = useDiscardGuard(
    JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );

  function changeDraft(changes: Partial<ScheduleDraft>): void {
    haptics.trigger('selection');
    setDraft({...draft, ...changes});
    setErrors({});
  }

  function returnHome(): void {
    discardGuard.allowLeaving();
    navigation.popTo('Home');
  }

  function saveDraft(): void {
    const saveErrors = dispatch(saveSchedule(draft, schedule));
    const isSaved = Object.keys(saveErrors).length === 0;
    setErrors(saveErrors);
    haptics.trigger(isSaved ? 'success' : 'error');
    if (isSaved) {
      returnHome();
    } else if (saveErrors.time ?? saveErrors.days) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }

  function deleteSchedule(): void {
    if (schedule) {
      dispatch(scheduleDeleted(schedule.id));
    }
    deleteSheet.close();
    returnHome();
  }

  const deleteButton = schedule && (
    <IconButton
      icon={Trash2}
      variant="plain"
      tone="error"
      label={t('editor.delete.action')}
      onPress={deleteSheet.open}
    />
  );
  const rangeError = errors.snoozeMinutes ?? errors.lockMinutes;

  return (
    <Screen
      scrollRef={scrollRef}
      contentStyle={styles.content}
      header={
        <Header
          title={t('editor.title')}
          onBack={navigation.goBack}
          right={deleteButton}
        />
      }
      footer={<Button label={t('editor.save')} onPress={saveDraft} />}>
      <TimeFields
        draft={draft}
        scheduleId={route.params.scheduleId}
        errors={errors}
        onChange={changeDraft}
      />
      <Section title={t('editor.windDown')}>
        <WindDownTiles
          value={draft.defaultWindDown}
          isPremium={isPremium}
          onChange={defaultWindDown => changeDraft({defaultWindDown})}
          onUpgrade={() => navigation.navigate('Paywall')}
        />
      </Section>
      <ListGroup>
        <StepperRow
          {...SNOOZE_MINUTES}
          icon={BellRing}
          title={t('editor.snooze')}
          value={draft.snoozeMinutes}
          valueText={describeDuration(draft.snoozeMinutes, t)}
          onChange={snoozeMinutes => changeDraft({snoozeMinutes})}
        />
      </ListGroup>
      <LockFields
        draft={draft}
        onChange={lockMinutes => changeDraft({lockMinutes})}
        onChooseApps={() => navigation.navigate('LockedApps')}
        onUpgrade={() => navigation.navigate('Paywall')}
      />
      <FieldError message={rangeError && t(`editor.error.${rangeError}`)} />
      <ConfirmSheet
        danger
        isOpen={deleteSheet.isOpen}
        title={t('editor.delete.title')}
        message={t('editor.delete.message')}
        confirmLabel={t('editor.delete.confirm')}
        onConfirm={deleteSchedule}
        onClose={deleteSheet.close}
      />
      <ConfirmSheet
        isOpen={discardGuard.sheet.isOpen}
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        confirmLabel={t('editor.discard.confirm')}
        cancelLabel={t('editor.discard.cancel')}
        onConfirm={discardGuard.discardChanges}
        onClose={discardGuard.sheet.close}
      />
    </Screen>
  );
}
