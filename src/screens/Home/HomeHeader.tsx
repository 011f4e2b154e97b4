import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Flame from 'lucide-react-native/icons/flame';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Header} from '../../components/layout/Header/Header';
import {Chip} from '../../components/ui/Chip/Chip';
import {IconButton} from '../../components/ui/IconButton/IconButton';
import {useAppSelector} from '../../hooks/store';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {selectCurrentStreak} from '../../redux/selectors/progress';

export function HomeHeader(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const streak = useAppSelector(selectCurrentStreak);
  const hasSchedules = useAppSelector(state => state.schedules.length > 0);
  const openHistory = (): void => navigation.navigate('History');

  const streakChip = (hasSchedules || streak > 0) && (
    <Chip
      variant="compact"
      icon={Flame}
      iconTone={streak > 0 ? 'accent' : 'secondary'}
      label={t('home.streak', {count: streak})}
      accessibilityLabel={t('home.streakLabel', {count: streak})}
      onPress={openHistory}
    />
  );
  return (
    <Header
      left={streakChip}
      right={
        <>
          <IconButton
            icon={ChartNoAxesColumn}
            label={t('history.title')}
            onPress={openHistory}
          />
          <IconButton
            icon={SettingsIcon}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}
