import type {ReactElement} from 'react';
import {AppText} from '../AppText/AppText';
import {styles} from './styles';

const DIGITS_PATTERN = /(\d{1,2}[:.]\d{2})/;

/** A formatted time in large numerals. A day period such as "PM" is set smaller. */
export function ClockText({time}: {time: string}): ReactElement {
  const [prefix, digits, suffix] = time.split(DIGITS_PATTERN);
  return (
    <AppText variant="clock" align="center">
      {prefix ? (
        <AppText variant="dayPeriod" style={styles.prefix}>
          {prefix}
        </AppText>
      ) : null}
      {digits}
      {suffix ? <AppText variant="dayPeriod">{suffix}</AppText> : null}
    </AppText>
  );
}
