import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getNextRepeat} from '../../../../domain/night';
import type {Night} from '../../../../domain/types';
import {useFormatter} from '../../../../i18n/FormatterContext';
import {Chip} from '../../../ui/Chip/Chip';

/** The repeat count of a ringing night, and when it rings again. */
export function RepeatChip({night}: {night: Night}): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const nextRepeat = getNextRepeat(night);
  const ring =
    night.alarmRepeats === 0
      ? t('alarm.firstRing')
      : t('alarm.repeat', {number: night.alarmRepeats});
  const next = nextRepeat
    ? t('alarm.again', {time: formatTime(nextRepeat)})
    : t('alarm.lastRepeat');
  return <Chip variant="dark" icon={BellRing} label={`${ring} · ${next}`} />;
}
