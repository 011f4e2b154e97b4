import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {NightOutcome} from '../../../../domain/night';
import type {LocalDate} from '../../../../domain/types';
import {useFormatter} from '../../../../i18n/FormatterContext';
import {AppText} from '../../../ui/AppText/AppText';
import {Icon} from '../../../ui/Icon/Icon';
import {OutcomeMark} from '../OutcomeMark/OutcomeMark';
import {styles} from './styles';

const MARK_SIZE = 26;

interface DayCellProps {
  date: LocalDate;
  /** Null for a date without a night. */
  outcome: NightOutcome | 'locked' | null;
}

export function DayCell({date, outcome}: DayCellProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  // Screen readers stop only at dates that have a visible night.
  const accessibilityProps =
    outcome === null || outcome === 'locked'
      ? {'aria-hidden': true}
      : {
          accessible: true,
          role: 'img' as const,
          'aria-label': `${formatter.formatDate(date, 'long')}, ${t(`history.outcome.${outcome}`)}`,
        };

  return (
    <View {...accessibilityProps} style={styles.cell}>
      <AppText variant="fine" tone="secondary">
        {Number(date.slice(-2))}
      </AppText>
      {outcome === 'locked' ? (
        <View style={[styles.lock, {height: MARK_SIZE}]}>
          <Icon icon={Lock} size={14} tone="secondary" />
        </View>
      ) : (
        <OutcomeMark kind={outcome ?? 'none'} size={MARK_SIZE} />
      )}
    </View>
  );
}
