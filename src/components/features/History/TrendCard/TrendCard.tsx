import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Trend} from '../../../../domain/history';
import {AppText} from '../../../ui/AppText/AppText';
import {Card} from '../../../ui/Card/Card';
import {ProgressRing} from '../../../ui/ProgressRing/ProgressRing';
import {LatenessChart} from '../LatenessChart/LatenessChart';
import {styles} from './styles';

/** `trend` has at least one night. */
export function TrendCard({trend}: {trend: Trend}): ReactElement {
  const {t} = useTranslation();
  const {nights, onTimeCount} = trend;
  return (
    <Card style={styles.card}>
      <LatenessChart nights={nights} />
      <View style={styles.summary}>
        <ProgressRing
          size={24}
          strokeWidth={3.5}
          progress={onTimeCount / nights.length}
        />
        <AppText variant="subtitle" style={styles.summaryText}>
          {t('history.onTimeSummary', {onTimeCount, count: nights.length})}
        </AppText>
      </View>
    </Card>
  );
}
