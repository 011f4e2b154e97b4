import MoonStar from 'lucide-react-native/icons/moon-star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../components/ui/ListGroup/ListGroup';
import {ListRow} from '../../components/ui/ListRow/ListRow';
import {addWallMinutes} from '../../domain/localDate';
import {useAppSelector} from '../../hooks/store';
import {describeDays} from '../../i18n/describeTime';
import {useFormatter} from '../../i18n/FormatterContext';
import {selectActiveSchedules} from '../../redux/selectors/schedules';

/** The lock period of each schedule that rings. */
export function LockTimes(): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const schedules = useAppSelector(selectActiveSchedules);
  if (schedules.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {schedules.map(({id, time, days, lockMinutes}) => (
        <ListRow
          key={id}
          icon={MoonStar}
          title={t('lock.period', {
            start: formatter.formatWallTime(time),
            end: formatter.formatWallTime(addWallMinutes(time, lockMinutes)),
          })}
          subtitle={describeDays(days, formatter, t)}
        />
      ))}
    </ListGroup>
  );
}
