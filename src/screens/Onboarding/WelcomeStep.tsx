import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '../../components/layout/Screen/Screen';
import {useIsShortScreen} from '../../components/layout/useIsShortScreen';
import {AppText} from '../../components/ui/AppText/AppText';
import {Button} from '../../components/ui/Button/Button';
import {Moon} from '../../components/ui/Moon/Moon';
import {Scene} from '../../components/ui/Scene/Scene';
import {styles} from './styles';

export function WelcomeStep({onNext}: {onNext: () => void}): ReactElement {
  const {t} = useTranslation();
  const isShort = useIsShortScreen();
  return (
    <Screen
      background={<Scene horizon={isShort ? 0.42 : 0.54} />}
      footer={<Button label={t('onboarding.start')} onPress={onNext} />}>
      <View style={styles.sky}>
        <Moon size={isShort ? 72 : 104} />
      </View>
      <View style={styles.lake}>
        <AppText role="heading" variant="brand" align="center">
          {t('common.appName')}
        </AppText>
        <AppText variant="lead" align="center" style={styles.tagline}>
          {t('onboarding.tagline')}
        </AppText>
        <AppText
          variant="caption"
          tone="secondary"
          align="center"
          style={styles.disclaimer}>
          {t('common.disclaimer')}
        </AppText>
      </View>
    </Screen>
  );
}
