import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {ScreenFade} from '../../components/features/WindDown/ScreenFade/ScreenFade';
import {Screen} from '../../components/layout/Screen/Screen';
import {AppText} from '../../components/ui/AppText/AppText';
import {Button} from '../../components/ui/Button/Button';
import {Scene} from '../../components/ui/Scene/Scene';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import {useAppDispatch} from '../../hooks/store';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useTimeout} from '../../hooks/useTimeout';
import {dismissWindDown} from '../../redux/thunks/playback';
import {HORIZON, styles} from './styles';

const FADE_DURATION_MS = 30_000;

/** Fades to black and then lets the phone lock. A tap removes the fade and offers the way out. */
export function GoodNight(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [hasFade, setHasFade] = useState(true);
  const hasFadeElapsed = useTimeout(FADE_DURATION_MS);

  useKeepAwake(hasFade && !hasFadeElapsed);
  useAnnouncement(t('windDown.goodNight.title'));

  return (
    <View style={styles.fill}>
      <Screen
        background={<Scene variant="night" horizon={HORIZON} />}
        contentStyle={styles.goodNightContent}
        footer={
          <View style={styles.goodNightFooter}>
            {hasFade ? (
              <AppText variant="subtitle" tone="secondary" align="center">
                {t('windDown.goodNight.fadeHint')}
              </AppText>
            ) : (
              <Button
                variant="secondary"
                label={t('windDown.goodNight.leave')}
                onPress={() => dispatch(dismissWindDown())}
              />
            )}
          </View>
        }>
        <StatusMessage
          title={t('windDown.goodNight.title')}
          message={t('windDown.goodNight.message')}
        />
      </Screen>
      {hasFade && (
        <ScreenFade
          durationMs={FADE_DURATION_MS}
          label={t('windDown.goodNight.wakeScreen')}
          onPress={() => setHasFade(false)}
        />
      )}
      {hasFade && hasFadeElapsed && <StatusBar hidden animated />}
    </View>
  );
}
