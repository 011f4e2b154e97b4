import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SLEEP_SOUNDS, type WindDownType} from '../../../../domain/types';
import {
  BREATHING_MINUTE_OPTIONS,
  SOUND_TIMER_MINUTE_OPTIONS,
  type WindDownSettings,
} from '../../../../domain/windDown/catalog';
import {SegmentedControl} from '../../../ui/SegmentedControl/SegmentedControl';

interface WindDownChoicesProps {
  type: WindDownType;
  settings: WindDownSettings;
  onChange: (changes: Partial<WindDownSettings>) => void;
}

/** Renders nothing for a `type` that has no choices. */
export function WindDownChoices({
  type,
  settings,
  onChange,
}: WindDownChoicesProps): ReactElement | null {
  const {t} = useTranslation();

  function createMinuteOption(minutes: number): {value: number; label: string} {
    return {value: minutes, label: t('windDown.sheet.minutes', {minutes})};
  }

  if (type === 'breathing') {
    return (
      <SegmentedControl
        label={t('windDown.sheet.length')}
        options={BREATHING_MINUTE_OPTIONS.map(createMinuteOption)}
        value={settings.breathingMinutes}
        onChange={breathingMinutes => onChange({breathingMinutes})}
      />
    );
  }
  if (type === 'sounds') {
    return (
      <>
        <SegmentedControl
          label={t('windDown.sheet.sound')}
          options={SLEEP_SOUNDS.map(sound => ({
            value: sound,
            label: t(`windDown.sound.${sound}`),
          }))}
          value={settings.sleepSound}
          onChange={sleepSound => onChange({sleepSound})}
        />
        <SegmentedControl
          label={t('windDown.sheet.timer')}
          options={SOUND_TIMER_MINUTE_OPTIONS.map(createMinuteOption)}
          value={settings.soundTimerMinutes}
          onChange={soundTimerMinutes => onChange({soundTimerMinutes})}
        />
      </>
    );
  }
  return null;
}
