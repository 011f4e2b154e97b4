import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import Music from 'lucide-react-native/icons/music';
import Speech from 'lucide-react-native/icons/speech';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/layout/Section/Section';
import {Footnote} from '../../components/ui/Footnote/Footnote';
import {ListGroup} from '../../components/ui/ListGroup/ListGroup';
import {ListRow} from '../../components/ui/ListRow/ListRow';
import {SegmentedControl} from '../../components/ui/SegmentedControl/SegmentedControl';
import {SwitchRow} from '../../components/ui/SwitchRow/SwitchRow';
import {ADVANCE_NOTICE_MINUTE_OPTIONS} from '../../domain/notificationPlan';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSheet} from '../../hooks/useSheet';
import {selectAlarmReadiness} from '../../redux/selectors/readiness';
import {settingsChanged} from '../../redux/slices/settings';
import {AlarmSoundSheet} from './AlarmSoundSheet';

export function AlarmSection(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const settings = useAppSelector(state => state.settings);
  const readiness = useAppSelector(selectAlarmReadiness);
  const soundSheet = useSheet();
  const noticeOptions = ADVANCE_NOTICE_MINUTE_OPTIONS.map(value => ({
    value,
    label:
      value === 0
        ? t('settings.notice.off')
        : t('duration.minutes', {count: value}),
  }));

  return (
    <>
      <Section title={t('settings.alarm')}>
        <ListGroup>
          <ListRow
            icon={AlarmClockCheck}
            title={t('readiness.title')}
            value={t(`readiness.${readiness}.summary`)}
            onPress={() => navigation.navigate('AlarmReadiness')}
          />
          <ListRow
            icon={Music}
            title={t('settings.sound.title')}
            value={t(`settings.sound.${settings.alarmSound}.name`)}
            onPress={soundSheet.open}
          />
          <SwitchRow
            icon={Speech}
            title={t('settings.voice.title')}
            subtitle={t('settings.voice.message')}
            value={settings.voiceCues}
            onChange={voiceCues => dispatch(settingsChanged({voiceCues}))}
          />
          <SwitchRow
            icon={Vibrate}
            title={t('settings.quiet.title')}
            subtitle={t('settings.quiet.message')}
            value={settings.quietMode}
            onChange={quietMode => dispatch(settingsChanged({quietMode}))}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.notice.title')}>
        <SegmentedControl
          label={t('settings.notice.title')}
          options={noticeOptions}
          value={settings.advanceNoticeMinutes}
          onChange={advanceNoticeMinutes =>
            dispatch(settingsChanged({advanceNoticeMinutes}))
          }
        />
        <Footnote>{t('settings.notice.message')}</Footnote>
      </Section>
      {soundSheet.isOpen && <AlarmSoundSheet onClose={soundSheet.close} />}
    </>
  );
}
