import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schedule} from '../../../../domain/types';
import {describeDays} from '../../../../i18n/describeTime';
import {useFormatter} from '../../../../i18n/FormatterContext';
import {AppText} from '../../../ui/AppText/AppText';
import {Icon} from '../../../ui/Icon/Icon';
import {ListGroup} from '../../../ui/ListGroup/ListGroup';
import {SwitchRow} from '../../../ui/SwitchRow/SwitchRow';
import {Touchable} from '../../../ui/Touchable/Touchable';
import {styles} from './styles';

interface ScheduleCardProps {
  schedule: Schedule;
  /** Whether it rings, which the free limit can override. */
  isActive: boolean;
  onToggle: (isActive: boolean) => void;
  onEdit: () => void;
}

export function ScheduleCard({
  schedule,
  isActive,
  onToggle,
  onEdit,
}: ScheduleCardProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const time = formatter.formatWallTime(schedule.time);
  const days = describeDays(schedule.days, formatter, t);
  return (
    <ListGroup>
      <Touchable
        aria-label={t('schedules.edit', {time, days})}
        onPress={onEdit}
        style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="stat" tone={isActive ? 'primary' : 'secondary'}>
            {time}
          </AppText>
          <AppText variant="subtitle" tone="secondary">
            {days}
          </AppText>
        </View>
        <Icon icon={Pencil} tone="secondary" />
      </Touchable>
      <SwitchRow
        title={t('schedules.toggle', {time})}
        value={isActive}
        onChange={onToggle}
      />
    </ListGroup>
  );
}
