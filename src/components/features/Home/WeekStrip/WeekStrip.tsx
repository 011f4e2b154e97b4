import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getWeekday} from '../../../../domain/localDate';
import type {WeekDay} from '../../../../domain/week';
import {useFormatter} from '../../../../i18n/FormatterContext';
import {AppText} from '../../../ui/AppText/AppText';
import {Card} from '../../../ui/Card/Card';
import {OutcomeMark} from '../../History/OutcomeMark/OutcomeMark';
import {styles} from './styles';

interface WeekStripProps {
  week: WeekDay[];
  onPress: () => void;
}

export function WeekStrip({week, onPress}: WeekStripProps): ReactElement {
  const {t} = useTranslation();
  const {formatWeekday} = useFormatter();

  function describeDay({date, status}: WeekDay): string {
    const isOutcome =
      status !== 'tonight' && status !== 'upcoming' && status !== 'none';
    const description = isOutcome
      ? t(`history.outcome.${status}`)
      : t(`home.week.${status}`);
    return `${formatWeekday(getWeekday(date), 'long')}: ${description}`;
  }

  return (
    <Card
      aria-label={t('home.week.label', {
        days: week.map(describeDay).join('. '),
      })}
      onPress={onPress}
      style={styles.strip}>
      {week.map(({date, status}) => (
        <View key={date} style={styles.day}>
          <AppText variant="cell" tone="secondary">
            {formatWeekday(getWeekday(date), 'narrow')}
          </AppText>
          <OutcomeMark kind={status} />
        </View>
      ))}
    </Card>
  );
}
