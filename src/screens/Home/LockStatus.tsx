import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/ui/Chip/Chip';
import {useAppSelector} from '../../hooks/store';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFormatter} from '../../i18n/FormatterContext';
import {selectLockProblem} from '../../redux/selectors/lockAccess';
import {
  selectLockedUntil,
  selectNextLockEnd,
} from '../../redux/selectors/plans';
import {styles} from './styles';

export function LockStatus(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatTime} = useFormatter();
  const isLocked = useAppSelector(selectLockedUntil) !== null;
  const lockEnd = useAppSelector(selectNextLockEnd);
  const lockProblem = useAppSelector(selectLockProblem);
  if (lockEnd === null || lockProblem !== null) {
    return null;
  }
  return (
    <View style={styles.lockStatus}>
      <Chip
        variant="dark"
        icon={Lock}
        iconTone={isLocked ? 'accent' : 'secondary'}
        trailingIcon={ChevronRight}
        label={t(isLocked ? 'lock.running' : 'lock.planned', {
          time: formatTime(lockEnd),
        })}
        onPress={() =>
          navigation.navigate(isLocked ? 'EmergencyUnlock' : 'LockedApps')
        }
      />
    </View>
  );
}
