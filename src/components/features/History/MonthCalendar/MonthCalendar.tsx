import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getDateOutcome, type VisibleHistory} from '../../../../domain/history';
import {
  addMonths,
  buildMonthGrid,
  getMonthStart,
} from '../../../../domain/monthGrid';
import {useFormatter} from '../../../../i18n/FormatterContext';
import {AppText} from '../../../ui/AppText/AppText';
import {Card} from '../../../ui/Card/Card';
import {IconButton} from '../../../ui/IconButton/IconButton';
import {DayCell} from '../DayCell/DayCell';
import {OutcomeMark} from '../OutcomeMark/OutcomeMark';
import {styles} from './styles';

const LEGEND_OUTCOMES = [
  'onTime',
  'late',
  'missed',
  'skipped',
  'paused',
] as const;

/** Pages through the months from the oldest visible night to the newest. */
export function MonthCalendar({
  history,
}: {
  history: VisibleHistory;
}): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [monthOffset, setMonthOffset] = useState(0);
  const newestDate = history.nights.at(0)?.date;
  const oldestDate = history.nights.at(-1)?.date;
  if (!newestDate || !oldestDate) {
    return null;
  }

  const monthStart = addMonths(getMonthStart(newestDate), monthOffset);
  const monthNights = history.nights.filter(
    night => getMonthStart(night.date) === monthStart,
  );
  const [firstWeekday = 0] = formatter.weekdays;
  const hasHiddenNights = history.hiddenCount > 0;

  return (
    <Card style={styles.card}>
      <View style={styles.pager}>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('history.calendar.previous')}
          disabled={monthStart <= oldestDate}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText
          role="heading"
          variant="header"
          align="center"
          style={styles.fill}>
          {formatter.formatDate(monthStart, 'month')}
        </AppText>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t('history.calendar.next')}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {formatter.weekdays.map(weekday => (
          <AppText
            key={weekday}
            variant="cell"
            align="center"
            style={styles.fill}>
            {formatter.formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      {buildMonthGrid(monthStart, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.fill}>
              {date && (
                <DayCell
                  date={date}
                  outcome={
                    hasHiddenNights && date < oldestDate
                      ? 'locked'
                      : getDateOutcome(monthNights, date)
                  }
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {LEGEND_OUTCOMES.map(outcome => (
          <View key={outcome} style={styles.legendItem}>
            <OutcomeMark kind={outcome} size={18} />
            <AppText variant="caption" tone="secondary">
              {t(`history.outcome.${outcome}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
