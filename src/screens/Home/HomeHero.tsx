import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RepeatChip} from '../../components/features/Alarm/RepeatChip/RepeatChip';
import {HomeRing} from '../../components/features/Home/HomeRing/HomeRing';
import {AppText} from '../../components/ui/AppText/AppText';
import {Chip} from '../../components/ui/Chip/Chip';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import type {Night} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {describeNight} from '../../i18n/describeTime';
import {useFormatter} from '../../i18n/FormatterContext';
import {selectNightDate} from '../../redux/selectors/device';
import type {HomeStatus} from '../../redux/selectors/home';
import {selectPendingNight} from '../../redux/selectors/nights';
import {pauseChanged} from '../../redux/slices/overrides';
import {setNightSkipped} from '../../redux/thunks/tonight';
import {NextBedtime} from './NextBedtime';
import {styles} from './styles';

function WordRing(props: {
  caption: string;
  word: string;
  progress?: number;
  children: ReactNode;
}): ReactElement {
  const {caption, word, progress, children} = props;
  return (
    <HomeRing
      progress={progress}
      caption={caption}
      label={`${caption}: ${word}`}
      headline={<AppText variant="stat">{word}</AppText>}>
      {children}
    </HomeRing>
  );
}

export function HomeHero({status}: {status: HomeStatus}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const nightDate = useAppSelector(selectNightDate);
  const pendingNight = useAppSelector(selectPendingNight);
  const getName = (night: Night): string =>
    describeNight(night, nightDate, formatter, t);

  const nextAlarm = pendingNight && (
    <View style={styles.note}>
      <Chip
        variant="dark"
        label={t('home.nextAlarm', {
          night: getName(pendingNight),
          time: formatter.formatTime(pendingNight.scheduledAt),
        })}
        trailingIcon={ChevronRight}
        onPress={() => navigation.navigate('Schedules')}
      />
    </View>
  );

  switch (status.kind) {
    case 'empty':
    case 'off':
      return (
        <StatusMessage
          title={t(`home.${status.kind}.title`)}
          message={t(`home.${status.kind}.message`)}
        />
      );
    case 'countdown':
      return (
        <NextBedtime night={status.night} shiftMinutes={status.shiftMinutes} />
      );
    case 'ringing':
      return (
        <>
          <WordRing
            progress={1}
            caption={t('home.ringing.caption')}
            word={t('home.ringing.word')}>
            <AppText variant="compact">
              {formatter.formatTime(status.night.scheduledAt)}
            </AppText>
          </WordRing>
          <View style={styles.note}>
            <RepeatChip night={status.night} />
          </View>
        </>
      );
    case 'skipped':
      return (
        <>
          <WordRing
            caption={getName(status.night)}
            word={t('history.outcome.skipped')}>
            <Chip
              variant="compact"
              icon={Undo2}
              label={t('common.undo')}
              onPress={() => dispatch(setNightSkipped(status.night, false))}
            />
          </WordRing>
          {nextAlarm}
        </>
      );
    case 'paused':
      return (
        <>
          <WordRing
            caption={t('home.pausedThrough', {
              date: formatter.formatDate(status.lastDate, 'short'),
            })}
            word={t('history.outcome.paused')}>
            <Chip
              variant="compact"
              icon={Play}
              label={t('home.resume')}
              onPress={() => dispatch(pauseChanged(null))}
            />
          </WordRing>
          {nextAlarm}
        </>
      );
  }
}
