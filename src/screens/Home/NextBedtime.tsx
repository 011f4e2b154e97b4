import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/ui/Chip/Chip';
import {FieldError} from '../../components/ui/FieldError/FieldError';
import {addMinutes} from '../../domain/instant';
import type {MoveError} from '../../domain/overrides';
import type {Night} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useSheet} from '../../hooks/useSheet';
import {describeNight} from '../../i18n/describeTime';
import {useFormatter} from '../../i18n/FormatterContext';
import {selectNightDate} from '../../redux/selectors/device';
import {moveNight} from '../../redux/thunks/tonight';
import {Countdown} from './Countdown';
import {styles} from './styles';
import {TonightSheet} from './TonightSheet';

interface NextBedtimeProps {
  night: Night;
  shiftMinutes: number;
}

function UndoMove({night, shiftMinutes}: NextBedtimeProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatTime} = useFormatter();
  const [error, setError] = useState<MoveError | null>(null);
  const time = formatTime(addMinutes(night.scheduledAt, -shiftMinutes));
  return (
    <View style={styles.note}>
      <Chip
        variant="dark"
        icon={Undo2}
        label={t('home.undoMove', {time})}
        onPress={() => setError(dispatch(moveNight(night, 0)))}
      />
      <FieldError message={error && t(`tonight.error.${error}`)} />
    </View>
  );
}

/** The countdown, and the bedtime chip that opens the controls for tonight. */
export function NextBedtime(props: NextBedtimeProps): ReactElement {
  const {night, shiftMinutes} = props;
  const {t} = useTranslation();
  const formatter = useFormatter();
  const nightDate = useAppSelector(selectNightDate);
  const sheet = useSheet();
  const label = t('home.bedtimeChip', {
    night: describeNight(night, nightDate, formatter, t),
    time: formatter.formatTime(night.scheduledAt),
  });
  return (
    <>
      <Countdown bedtime={night.scheduledAt}>
        <Chip
          variant="compact"
          label={label}
          trailingIcon={Pencil}
          accessibilityHint={t('home.bedtimeChipHint')}
          onPress={sheet.open}
        />
      </Countdown>
      {shiftMinutes !== 0 && <UndoMove key={night.scheduledAt} {...props} />}
      {sheet.isOpen && (
        <TonightSheet {...props} title={label} onClose={sheet.close} />
      )}
    </>
  );
}
