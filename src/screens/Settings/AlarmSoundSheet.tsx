import Bell from 'lucide-react-native/icons/bell';
import Music from 'lucide-react-native/icons/music';
import Radio from 'lucide-react-native/icons/radio';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../components/modals/BottomSheet/BottomSheet';
import {Button} from '../../components/ui/Button/Button';
import {OptionCard} from '../../components/ui/OptionCard/OptionCard';
import {ALARM_SOUNDS, type AlarmSound} from '../../domain/types';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {settingsChanged} from '../../redux/slices/settings';
import {playAlarmTone, stopAlarmTone} from '../../redux/thunks/playback';

const SOUND_ICONS = {chimes: Bell, harp: Music, beacon: Radio};

/** Previews each tone as it is chosen. Shown while mounted. */
export function AlarmSoundSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const selectedSound = useAppSelector(state => state.settings.alarmSound);

  useEffect(() => () => dispatch(stopAlarmTone()), [dispatch]);

  function chooseSound(sound: AlarmSound): void {
    dispatch(settingsChanged({alarmSound: sound}));
    dispatch(playAlarmTone({sound, isLooping: false}));
  }

  return (
    <BottomSheet
      isOpen
      title={t('settings.sound.title')}
      subtitle={t('settings.sound.message')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}>
      {ALARM_SOUNDS.map(sound => (
        <OptionCard
          key={sound}
          icon={SOUND_ICONS[sound]}
          title={t(`settings.sound.${sound}.name`)}
          subtitle={t(`settings.sound.${sound}.description`)}
          selected={sound === selectedSound}
          onPress={() => chooseSound(sound)}
        />
      ))}
    </BottomSheet>
  );
}
