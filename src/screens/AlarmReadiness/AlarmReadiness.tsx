import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PERMISSION_ICONS} from '../../components/features/permissionIcons';
import {SoundChecklist} from '../../components/features/SoundChecklist/SoundChecklist';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {Section} from '../../components/layout/Section/Section';
import {Button} from '../../components/ui/Button/Button';
import {ListGroup} from '../../components/ui/ListGroup/ListGroup';
import {ListRow} from '../../components/ui/ListRow/ListRow';
import {RowLayout} from '../../components/ui/RowLayout/RowLayout';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import {isPermissionMissing} from '../../domain/permission';
import {ALARM_PERMISSIONS, type AlarmPermission} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {useFormatter} from '../../i18n/FormatterContext';
import type {ScreenProps} from '../../navigation/routes';
import {selectRingingNight} from '../../redux/selectors/nights';
import {
  selectAlarmReadiness,
  selectLastAlarmNight,
} from '../../redux/selectors/readiness';
import {startTestRun} from '../../redux/thunks/alarm';
import {
  openPermissionSettings,
  requestPermission,
} from '../../redux/thunks/permissions';

export function AlarmReadiness({
  navigation,
}: ScreenProps<'AlarmReadiness'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {platform} = useServices().deviceSettings;
  const {formatDate} = useFormatter();
  const readiness = useAppSelector(selectAlarmReadiness);
  const permissions = useAppSelector(state => state.device.permissions);
  const lastNight = useAppSelector(selectLastAlarmNight);
  const isRinging = useAppSelector(selectRingingNight) !== undefined;

  function renderPermission(kind: AlarmPermission): ReactElement {
    const row = {
      icon: PERMISSION_ICONS[kind],
      title: t(`permission.${kind}.name`),
    };
    return isPermissionMissing(permissions[kind]) ? (
      <RowLayout
        {...row}
        key={kind}
        subtitle={t(`permission.${kind}.problem`)}
        detail={
          <Button
            size="small"
            label={t('common.turnOn')}
            accessibilityHint={row.title}
            onPress={() => void dispatch(requestPermission(kind))}
          />
        }
      />
    ) : (
      <ListRow
        {...row}
        key={kind}
        value={t('readiness.allowed')}
        onPress={() => void dispatch(openPermissionSettings(kind))}
      />
    );
  }

  function startTest(): void {
    navigation.popTo('Home');
    dispatch(startTestRun());
  }

  return (
    <Screen
      header={
        <Header title={t('readiness.title')} onBack={navigation.goBack} />
      }>
      <StatusMessage
        icon={readiness === 'ready' ? AlarmClockCheck : AlarmClockOff}
        title={t(`readiness.${readiness}.title`)}
        message={t(`readiness.${readiness}.message`, {
          date: lastNight && formatDate(lastNight.date, 'long'),
        })}
      />
      <ListGroup>
        {ALARM_PERMISSIONS.filter(
          kind => permissions[kind] !== 'unsupported',
        ).map(renderPermission)}
      </ListGroup>
      <Section title={t('readiness.checkYourself')}>
        <SoundChecklist platform={platform} />
      </Section>
      <Button
        variant="secondary"
        icon={Play}
        label={t('testRun.start')}
        disabled={isRinging}
        onPress={startTest}
      />
    </Screen>
  );
}
