import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TextTone} from '../../../../theme/colors';
import {AppText} from '../../../ui/AppText/AppText';
import {Icon} from '../../../ui/Icon/Icon';
import {Touchable} from '../../../ui/Touchable/Touchable';
import {styles} from './styles';

interface StatProps {
  label: string;
  value: number | null;
  unit?: string;
  tone?: TextTone;
}

function Stat({label, value, unit = '', tone}: StatProps): ReactElement {
  const {t} = useTranslation();
  const valueText =
    value === null ? t('history.stats.noValue') : `${value} ${unit}`.trim();
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}, ${valueText}`}
      style={styles.stat}>
      <View style={styles.figure}>
        <AppText variant="stat" tone={value === null ? 'secondary' : tone}>
          {value ?? '–'}
        </AppText>
        {unit && value !== null ? (
          <AppText variant="cell" tone="secondary">
            {unit}
          </AppText>
        ) : null}
      </View>
      <AppText variant="caption" tone="secondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

interface StreakStatsProps {
  currentStreak: number;
  /** Null when it is locked. */
  bestStreak: number | null;
  medianLateMinutes: number | null;
  onUnlock: () => void;
}

export function StreakStats({
  currentStreak,
  bestStreak,
  medianLateMinutes,
  onUnlock,
}: StreakStatsProps): ReactElement {
  const {t} = useTranslation();
  const bestLabel = t('history.stats.bestStreak');
  return (
    <View style={styles.row}>
      <Stat
        label={t('history.stats.currentStreak')}
        value={currentStreak}
        tone="accent"
      />
      {bestStreak === null ? (
        <Touchable
          aria-label={`${bestLabel}, ${t('ui.premium')}`}
          onPress={onUnlock}
          style={styles.stat}>
          <View style={styles.lock}>
            <Icon icon={Lock} size={28} tone="secondary" />
          </View>
          <AppText variant="caption" tone="secondary" align="center">
            {bestLabel}
          </AppText>
        </Touchable>
      ) : (
        <Stat label={bestLabel} value={bestStreak} />
      )}
      <Stat
        label={t('history.stats.typicalLateness')}
        value={medianLateMinutes}
        unit={t('history.stats.minuteUnit')}
      />
    </View>
  );
}
