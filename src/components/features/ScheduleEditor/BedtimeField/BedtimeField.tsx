import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isDaytime} from '../../../../domain/scheduleForm';
import {useFormatter} from '../../../../i18n/FormatterContext';
import {AppText} from '../../../ui/AppText/AppText';
import {ClockText} from '../../../ui/ClockText/ClockText';
import {Touchable} from '../../../ui/Touchable/Touchable';
import {styles} from './styles';

interface BedtimeFieldProps {
  /** `HH:MM` */
  time: string;
  caption?: string;
  onPress: () => void;
}

export function BedtimeField({
  time,
  caption,
  onPress,
}: BedtimeFieldProps): ReactElement {
  const {t} = useTranslation();
  const formattedTime = useFormatter().formatWallTime(time);
  return (
    <View style={styles.field}>
      <Touchable
        aria-label={t('editor.timeLabel', {time: formattedTime})}
        accessibilityHint={t('editor.timeHint')}
        onPress={onPress}
        style={styles.time}>
        <ClockText time={formattedTime} />
      </Touchable>
      {caption ? (
        <AppText tone="secondary" align="center">
          {caption}
        </AppText>
      ) : null}
      {isDaytime(time) && (
        <AppText variant="subtitle" tone="accent" align="center">
          {t('editor.daytime')}
        </AppText>
      )}
    </View>
  );
}
