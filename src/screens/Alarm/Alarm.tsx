import Bed from 'lucide-react-native/icons/bed';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AlarmRipple} from '../../components/features/Alarm/AlarmRipple/AlarmRipple';
import {RepeatChip} from '../../components/features/Alarm/RepeatChip/RepeatChip';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {AppText} from '../../components/ui/AppText/AppText';
import {Button} from '../../components/ui/Button/Button';
import {Chip} from '../../components/ui/Chip/Chip';
import {ClockText} from '../../components/ui/ClockText/ClockText';
import {IconButton} from '../../components/ui/IconButton/IconButton';
import {Scene} from '../../components/ui/Scene/Scene';
import {addMinutes, getElapsedMinutes} from '../../domain/instant';
import {ON_TIME_LIMIT_MINUTES} from '../../domain/night';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useNow} from '../../hooks/useNow';
import {useOpenBedCheck} from '../../hooks/useOpenBedCheck';
import {useScreenReaderFocus} from '../../hooks/useScreenReaderFocus';
import {useFormatter} from '../../i18n/FormatterContext';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsTestRinging} from '../../redux/selectors/alarm';
import {selectRingingNight} from '../../redux/selectors/nights';
import {selectCurrentStreak} from '../../redux/selectors/progress';
import {closeAlarm} from '../../redux/thunks/alarm';
import {styles} from './styles';
import {useAlarmTone} from './useAlarmTone';

/** The height that the header, texts and button need; the ripple takes the rest. */
const RESERVED_HEIGHT = 450;
const MAX_RIPPLE_SIZE = 236;

export function Alarm({navigation}: ScreenProps<'Alarm'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatTime} = useFormatter();
  const {height} = useWindowDimensions();
  const now = useNow().toISOString();
  const night = useAppSelector(selectRingingNight);
  const isTest = useAppSelector(selectIsTestRinging);
  const streak = useAppSelector(selectCurrentStreak);
  const openBedCheck = useOpenBedCheck();
  const buttonRef = useRef<View>(null);
  useAlarmTone();

  // Covers the close button and the Android back button.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(closeAlarm())),
    [dispatch, navigation],
  );

  useScreenReaderFocus(buttonRef);

  function getEncouragement(): string {
    if (!night) {
      return t('alarm.testHint');
    }
    const lateMinutes = Math.floor(getElapsedMinutes(night.scheduledAt, now));
    const time = formatTime(
      addMinutes(night.scheduledAt, ON_TIME_LIMIT_MINUTES),
    );
    return lateMinutes > ON_TIME_LIMIT_MINUTES
      ? t('alarm.late')
      : t('alarm.streak', {time, count: streak + 1});
  }

  const closeButton = (
    <IconButton icon={X} label={t('ui.close')} onPress={navigation.goBack} />
  );
  return (
    <Screen
      background={<Scene variant="sunset" horizon={0.74} />}
      header={<Header right={closeButton} />}
      footer={
        <Button
          ref={buttonRef}
          variant="accent"
          size="large"
          icon={Bed}
          label={t('common.getIntoBed')}
          onPress={openBedCheck}
        />
      }>
      <View style={styles.alarm}>
        <AlarmRipple
          size={Math.min(MAX_RIPPLE_SIZE, height - RESERVED_HEIGHT)}
        />
        <ClockText time={formatTime(now)} />
        <AppText role="heading" variant="heading" align="center">
          {t('alarm.title')}
        </AppText>
        <View style={styles.chip}>
          {night && <RepeatChip night={night} />}
          {isTest && (
            <Chip
              variant="dark"
              icon={FlaskConical}
              label={t('testRun.name')}
            />
          )}
        </View>
      </View>
      <AppText variant="subtitle" align="center">
        {getEncouragement()}
      </AppText>
    </Screen>
  );
}
