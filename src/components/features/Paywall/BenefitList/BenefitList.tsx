import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import ScanHeart from 'lucide-react-native/icons/scan-heart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../ui/AppText/AppText';
import {Icon} from '../../../ui/Icon/Icon';
import {styles} from './styles';

const BENEFITS = [
  {key: 'appLocking', icon: Lock},
  {key: 'windDowns', icon: ScanHeart},
  {key: 'schedules', icon: CalendarDays},
  {key: 'history', icon: Flame},
] as const;

export function BenefitList({
  includesAppLocking,
}: {
  includesAppLocking: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const benefits = BENEFITS.filter(
    ({key}) => key !== 'appLocking' || includesAppLocking,
  );
  return (
    <View style={styles.list}>
      {benefits.map(({key, icon}) => (
        <View key={key} style={styles.benefit}>
          <Icon icon={icon} tone="accent" />
          <AppText style={styles.text}>{t(`paywall.benefits.${key}`)}</AppText>
        </View>
      ))}
    </View>
  );
}
