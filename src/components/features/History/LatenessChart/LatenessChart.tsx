import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {getNightOutcome, ON_TIME_LIMIT_MINUTES} from '../../../../domain/night';
import type {Night} from '../../../../domain/types';
import {colors} from '../../../../theme/colors';
import {AppText} from '../../../ui/AppText/AppText';
import {Icon} from '../../../ui/Icon/Icon';
import {styles} from './styles';

const MIN_COLUMN_COUNT = 7;
const MAX_COLUMN_COUNT = 14;
const PLOT_HEIGHT = 88;
const MIN_BAR_HEIGHT = 6;
/** Later nights are drawn at full height, so that one of them does not flatten the rest. */
const SCALE_MINUTES = 50;

function getBarHeight(lateMinutes: number): number {
  return (
    MIN_BAR_HEIGHT +
    Math.min(1, lateMinutes / SCALE_MINUTES) * (PLOT_HEIGHT - MIN_BAR_HEIGHT)
  );
}

function Bar({night}: {night: Night | undefined}): ReactElement {
  if (!night) {
    return <View style={styles.emptySlot} />;
  }
  const outcome = getNightOutcome(night);
  if (outcome === 'missed') {
    return <Icon icon={X} size={14} tone="error" />;
  }
  return (
    <View
      style={[
        styles.bar,
        outcome === 'late' && styles.lateBar,
        {height: getBarHeight(night.lateMinutes)},
      ]}
    />
  );
}

/** `nights` holds on-time, late and missed nights, newest first. */
export function LatenessChart({nights}: {nights: Night[]}): ReactElement {
  const {t} = useTranslation();
  const chartNights = nights.slice(0, MAX_COLUMN_COUNT).reverse();
  const columnCount = Math.max(MIN_COLUMN_COUNT, chartNights.length);
  const values = chartNights
    .map(night =>
      night.state === 'missed'
        ? t('history.outcome.missed')
        : night.lateMinutes,
    )
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('history.chart.label', {values})}
      style={styles.chart}>
      <View style={styles.titleLine}>
        <AppText variant="label">{t('history.chart.title')}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('history.chart.range', {count: chartNights.length})}
        </AppText>
      </View>
      <View style={{height: PLOT_HEIGHT}}>
        <View
          style={[styles.limit, {bottom: getBarHeight(ON_TIME_LIMIT_MINUTES)}]}>
          <View style={styles.limitLine}>
            <Svg width="100%" height={2}>
              <Line
                x1={0}
                y1={1}
                x2="100%"
                y2={1}
                stroke={colors.outline}
                strokeDasharray="3 4"
              />
            </Svg>
          </View>
          <AppText variant="cell" tone="secondary">
            {ON_TIME_LIMIT_MINUTES}
          </AppText>
        </View>
        <View style={styles.columns}>
          {Array.from({length: columnCount}, (_, index) => (
            <View key={index} style={styles.column}>
              <Bar night={chartNights[index]} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
