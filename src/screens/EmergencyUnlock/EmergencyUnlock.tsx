import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {Button} from '../../components/ui/Button/Button';
import {Scene} from '../../components/ui/Scene/Scene';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import {EMERGENCY_UNLOCK_WAIT_SECONDS} from '../../domain/lockPlan';
import {useAppDispatch, useAppSelector} from '../../hooks/store';

import {useServices} from '../../hooks/useServices';
import {useFormatter} from '../../i18n/FormatterContext';
import type {ScreenProps} from '../../navigation/routes';
import {selectLockedUntil} from '../../redux/selectors/plans';
import {unlockForEmergency} from '../../redux/thunks/lock';
import {styles} from './styles';
import {UnlockCountdown} from './UnlockCountdown';

export function EmergencyUnlock({
  navigation,
}: ScreenProps<'EmergencyUnlock'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {haptics, screenReader} = useServices();
  const {formatTime} = useFormatter();
  const lockedUntil = useAppSelector(selectLockedUntil);
  const isForeground = useAppSelector(state => state.device.isForeground);
  const [isWaiting, setIsWaiting] = useState(false);

  // Leaving the app stops the wait. An alarm repeat that covers the screen does not.
  useEffect(() => {
    if (!isForeground) {
      setIsWaiting(false);
    }
  }, [isForeground]);

  const unlockApps = useCallback(() => {
    dispatch(unlockForEmergency());
    haptics.trigger('success');
    screenReader.announce(t('unlock.done.title'));
  }, [dispatch, haptics, screenReader, t]);

  function getView(): {content: ReactElement; action: ReactElement} {
    if (lockedUntil === null) {
      return {
        content: (
          <StatusMessage
            icon={LockOpen}
            title={t('unlock.done.title')}
            message={t('unlock.done.message')}
          />
        ),
        action: <Button label={t('common.done')} onPress={navigation.goBack} />,
      };
    }
    if (isWaiting) {
      return {
        content: <UnlockCountdown onComplete={unlockApps} />,
        action: (
          <Button
            label={t('unlock.keepLocked')}
            onPress={() => setIsWaiting(false)}
          />
        ),
      };
    }
    const seconds = EMERGENCY_UNLOCK_WAIT_SECONDS;
    return {
      content: (
        <StatusMessage
          icon={Lock}
          title={t('lock.running', {time: formatTime(lockedUntil)})}
          message={t('unlock.message', {seconds})}
        />
      ),
      action: (
        <Button
          variant="secondary"
          label={t('unlock.start', {seconds})}
          onPress={() => setIsWaiting(true)}
        />
      ),
    };
  }

  const {content, action} = getView();
  return (
    <Screen
      background={<Scene variant="night" horizon={0.8} />}
      header={<Header title={t('unlock.title')} onBack={navigation.goBack} />}
      contentStyle={styles.content}
      footer={action}>
      {content}
    </Screen>
  );
}
