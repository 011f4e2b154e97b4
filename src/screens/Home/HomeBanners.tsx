import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import LockOpen from 'lucide-react-native/icons/lock-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PermissionBanner} from '../../components/features/PermissionBanner/PermissionBanner';
import {Banner} from '../../components/ui/Banner/Banner';
import {isPermissionMissing} from '../../domain/permission';
import type {PermissionKind} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCameraPermission} from '../../hooks/useCameraPermission';
import {selectLockProblem} from '../../redux/selectors/lockAccess';
import {selectBlockingPermission} from '../../redux/selectors/readiness';
import {
  selectActiveSchedules,
  selectNeedsScheduleChoice,
} from '../../redux/selectors/schedules';
import {settingsChanged} from '../../redux/slices/settings';
import {refreshDevice} from '../../redux/thunks/launch';
import {requestPermission} from '../../redux/thunks/permissions';

export function HomeBanners(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const blockingPermission = useAppSelector(selectBlockingPermission);
  const lockProblem = useAppSelector(selectLockProblem);
  const cameraStatus = useCameraPermission();
  const hasWriteFailure = useAppSelector(state => state.device.hasWriteFailure);
  const hasSchedulingFailure = useAppSelector(
    state => state.device.hasSchedulingFailure,
  );
  const request = (kind: PermissionKind): void =>
    void dispatch(requestPermission(kind));
  const retryAction = {
    label: t('common.retry'),
    onPress: () => void dispatch(refreshDevice()),
  };

  const needsScheduleChoice = useAppSelector(selectNeedsScheduleChoice);
  const [ringingSchedule] = useAppSelector(selectActiveSchedules);

  function reviewSchedules(): void {
    dispatch(settingsChanged({freeScheduleId: ringingSchedule?.id ?? null}));
    navigation.navigate('Schedules');
  }

  return (
    <>
      {blockingPermission && (
        <PermissionBanner
          blocksAlarm
          kind={blockingPermission}
          onRequest={request}
        />
      )}
      {hasSchedulingFailure && !blockingPermission && (
        <Banner
          variant="alert"
          icon={BellOff}
          title={t('home.schedulingFailure.title')}
          message={t('home.schedulingFailure.message')}
          action={retryAction}
        />
      )}
      {hasWriteFailure && (
        <Banner
          variant="alert"
          icon={TriangleAlert}
          title={t('home.writeFailure.title')}
          message={t('home.writeFailure.message')}
          action={retryAction}
        />
      )}
      {needsScheduleChoice && (
        <Banner
          icon={CalendarOff}
          title={t('home.lapse.title')}
          message={t('home.lapse.message')}
          action={{label: t('home.lapse.action'), onPress: reviewSchedules}}
        />
      )}
      {isPermissionMissing(cameraStatus) && (
        <PermissionBanner kind="camera" onRequest={request} />
      )}
      {lockProblem === 'noAccess' && (
        <PermissionBanner kind="screenTime" onRequest={request} />
      )}
      {lockProblem === 'tooManyApps' && (
        <Banner
          variant="notice"
          icon={LockOpen}
          title={t('lock.tooMany.title')}
          message={t('lock.tooMany.homeMessage')}
          action={{
            label: t('lock.tooMany.action'),
            onPress: () => navigation.navigate('LockedApps'),
          }}
        />
      )}
    </>
  );
}
