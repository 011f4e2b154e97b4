import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {WindDownCard} from '../../components/features/Home/WindDownCard/WindDownCard';
import {WindDownSheet} from '../../components/features/Home/WindDownSheet/WindDownSheet';
import {getWindDownMinutes} from '../../domain/windDown/catalog';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSheet} from '../../hooks/useSheet';
import {selectNightDate} from '../../redux/selectors/device';
import {selectIsPremium} from '../../redux/selectors/entitlement';
import {selectOpenNight} from '../../redux/selectors/nights';
import {settingsChanged} from '../../redux/slices/settings';
import {chooseWindDown} from '../../redux/thunks/tonight';

export function TonightWindDown(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const night = useAppSelector(selectOpenNight);
  const nightDate = useAppSelector(selectNightDate);
  const settings = useAppSelector(state => state.settings);
  const isPremium = useAppSelector(selectIsPremium);
  const sheet = useSheet();
  if (!night?.windDown) {
    return null;
  }

  const type = night.windDown;
  const title = t(
    night.date > nightDate ? 'home.nextWindDown' : 'windDown.sheet.title',
  );
  return (
    <>
      <WindDownCard
        type={type}
        caption={title}
        summary={t('home.windDownSummary', {
          name:
            type === 'sounds'
              ? t(`windDown.sound.${settings.sleepSound}`)
              : t(`windDown.name.${type}`),
          minutes: getWindDownMinutes(type, settings),
        })}
        onPress={sheet.open}
      />
      <WindDownSheet
        isOpen={sheet.isOpen}
        title={title}
        selected={type}
        isPremium={isPremium}
        settings={settings}
        onSelect={choice => dispatch(chooseWindDown(choice))}
        onChangeSettings={changes => dispatch(settingsChanged(changes))}
        onUpgrade={() => navigation.navigate('Paywall')}
        onClose={sheet.close}
      />
    </>
  );
}
