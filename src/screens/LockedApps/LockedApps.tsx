import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {AppText} from '../../components/ui/AppText/AppText';
import {Button} from '../../components/ui/Button/Button';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import {MAX_LOCKED_APP_COUNT} from '../../domain/lockPlan';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {useSheet} from '../../hooks/useSheet';
import {describeLockSelection} from '../../i18n/describeLockSelection';
import {useFormatter} from '../../i18n/FormatterContext';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsPremium} from '../../redux/selectors/entitlement';
import {selectLockProblem} from '../../redux/selectors/lockAccess';
import {selectLockedUntil} from '../../redux/selectors/plans';
import {lockSelectionChanged} from '../../redux/slices/lockSelection';
import {requestPermission} from '../../redux/thunks/permissions';
import type {RootState} from '../../redux/types';
import {LockTimes} from './LockTimes';

const ICONS = {
  locked: Lock,
  needsPremium: Sparkles,
  noAccess: Hourglass,
  tooManyApps: LockOpen,
  empty: LayoutGrid,
  chosen: Lock,
};
type Status = keyof typeof ICONS;

function selectStatus(state: RootState): Status {
  const problem = selectLockProblem(state);
  if (problem !== null) {
    return problem;
  }
  if (selectLockedUntil(state) !== null) {
    return 'locked';
  }
  if (!selectIsPremium(state)) {
    return 'needsPremium';
  }
  return state.lockSelection ? 'chosen' : 'empty';
}

export function LockedApps({
  navigation,
}: ScreenProps<'LockedApps'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {AppPicker} = useServices();
  const {formatTime} = useFormatter();
  const status = useAppSelector(selectStatus);
  const selection = useAppSelector(state => state.lockSelection);
  const lockedUntil = useAppSelector(selectLockedUntil);
  const picker = useSheet();

  // The selection cannot change during a lock: that would bypass the emergency unlock's wait.
  const actions: Record<Status, () => void> = {
    locked: () => navigation.navigate('EmergencyUnlock'),
    needsPremium: () => navigation.navigate('Paywall'),
    noAccess: () => void dispatch(requestPermission('screenTime')),
    tooManyApps: picker.open,
    empty: picker.open,
    chosen: picker.open,
  };
  const values = {
    selection: describeLockSelection(selection, t),
    limit: MAX_LOCKED_APP_COUNT,
    time: lockedUntil && formatTime(lockedUntil),
  };

  return (
    <Screen
      header={<Header title={t('lock.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          variant={status === 'locked' ? 'secondary' : 'primary'}
          label={t(`lock.status.${status}.action`)}
          onPress={actions[status]}
        />
      }>
      <StatusMessage
        icon={ICONS[status]}
        title={t(`lock.status.${status}.title`, values)}
        message={t(`lock.status.${status}.message`, values)}>
        {(status === 'chosen' || status === 'empty') && <LockTimes />}
      </StatusMessage>
      <AppText variant="caption" tone="secondary" align="center">
        {t('lock.privacy')}
      </AppText>
      {picker.isOpen && (
        <AppPicker
          onChange={choice => dispatch(lockSelectionChanged(choice))}
          onClose={picker.close}
        />
      )}
    </Screen>
  );
}
