import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../ui/AppText/AppText';
import {ProgressRing} from '../../../ui/ProgressRing/ProgressRing';

interface SoundTimerProps {
  size: number;
  soundName: string;
  remainingMinutes: number;
  totalMinutes: number;
}

export function SoundTimer({
  size,
  soundName,
  remainingMinutes,
  totalMinutes,
}: SoundTimerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ProgressRing
      size={size}
      strokeWidth={2}
      progress={remainingMinutes / totalMinutes}>
      <View accessible>
        <AppText variant="header" align="center">
          {soundName}
        </AppText>
        <AppText variant="display" align="center">
          {remainingMinutes}
        </AppText>
        <AppText variant="cell" tone="secondary" align="center">
          {t('windDown.player.minutesLeft', {count: remainingMinutes})}
        </AppText>
      </View>
    </ProgressRing>
  );
}
