import LockOpen from 'lucide-react-native/icons/lock-open';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getNightOutcome} from '../../../../domain/night';
import type {Night} from '../../../../domain/types';
import {useFormatter} from '../../../../i18n/FormatterContext';
import {AppText} from '../../../ui/AppText/AppText';
import {Icon} from '../../../ui/Icon/Icon';
import {SectionLabel} from '../../../ui/SectionLabel/SectionLabel';
import {OutcomeMark} from '../OutcomeMark/OutcomeMark';
import {describeNight} from './describeNight';
import {styles} from './styles';

interface NightRowProps {
  night: Night;
  /** The rows of one month join into one card, below the month's name. */
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

export const NightRow = memo(function NightRow({
  night,
  isFirstOfMonth,
  isLastOfMonth,
}: NightRowProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {date, status, details, unlockNote, accessibilityLabel} = describeNight(
    night,
    t,
    formatter,
  );

  return (
    <View>
      {isFirstOfMonth && (
        <View style={styles.month}>
          <SectionLabel>
            {formatter.formatDate(night.date, 'month')}
          </SectionLabel>
        </View>
      )}
      <View
        accessible
        role="listitem"
        aria-label={accessibilityLabel}
        style={[
          styles.card,
          isFirstOfMonth && styles.cardTop,
          isLastOfMonth && styles.cardBottom,
        ]}>
        <View style={[styles.row, !isFirstOfMonth && styles.divided]}>
          <OutcomeMark kind={getNightOutcome(night)} />
          <View style={styles.text}>
            <View style={styles.titleLine}>
              <AppText variant="bodyStrong" style={styles.shrinking}>
                {date}
              </AppText>
              <AppText
                variant="caption"
                tone={night.state === 'missed' ? 'error' : 'primary'}>
                {status}
              </AppText>
            </View>
            <AppText variant="caption" tone="secondary">
              {details}
            </AppText>
            {unlockNote && (
              <View style={styles.note}>
                <Icon icon={LockOpen} size={13} tone="accent" />
                <AppText
                  variant="caption"
                  tone="accent"
                  style={styles.shrinking}>
                  {unlockNote}
                </AppText>
              </View>
            )}
          </View>
        </View>
      </View>
    </View>
  );
});
