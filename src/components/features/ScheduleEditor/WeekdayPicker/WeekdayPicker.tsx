import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormatter} from '../../../../i18n/FormatterContext';
import {AppText} from '../../../ui/AppText/AppText';
import {Touchable} from '../../../ui/Touchable/Touchable';
import {styles} from './styles';

interface WeekdayPickerProps {
  days: number[];
  onChange: (days: number[]) => void;
}

export function WeekdayPicker({
  days,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const {weekdays, formatWeekday} = useFormatter();
  return (
    <View style={styles.row}>
      {weekdays.map(weekday => {
        const isSelected = days.includes(weekday);
        const toggledDays = isSelected
          ? days.filter(day => day !== weekday)
          : [...days, weekday].sort();
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected}
            onPress={() => onChange(toggledDays)}
            style={styles.target}>
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <AppText
                variant="cell"
                tone={isSelected ? 'onPrimary' : 'primary'}>
                {formatWeekday(weekday, 'short').slice(0, 2)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
