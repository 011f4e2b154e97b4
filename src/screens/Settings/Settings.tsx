import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {Section} from '../../components/layout/Section/Section';
import {Footnote} from '../../components/ui/Footnote/Footnote';
import {ListGroup} from '../../components/ui/ListGroup/ListGroup';
import {ListRow} from '../../components/ui/ListRow/ListRow';
import {useAppSelector} from '../../hooks/store';
import {describeLockSelection} from '../../i18n/describeLockSelection';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsPremium} from '../../redux/selectors/entitlement';
import {selectIsLockSupported} from '../../redux/selectors/lockAccess';
import {selectActiveSchedules} from '../../redux/selectors/schedules';
import {AccountSection} from './AccountSection';
import {AlarmSection} from './AlarmSection';

export function Settings({navigation}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const isLockSupported = useAppSelector(selectIsLockSupported);
  const activeCount = useAppSelector(selectActiveSchedules).length;
  const lockSelection = useAppSelector(state => state.lockSelection);

  return (
    <Screen
      header={
        <Header title={t('settings.title')} onBack={navigation.goBack} />
      }>
      <ListGroup>
        <ListRow
          icon={Sparkles}
          title={t('settings.premium.title')}
          value={isPremium ? t('settings.premium.active') : undefined}
          subtitle={isPremium ? undefined : t('settings.premium.pitch')}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon={CalendarDays}
          title={t('schedules.title')}
          value={t('settings.activeSchedules', {count: activeCount})}
          onPress={() => navigation.navigate('Schedules')}
        />
        {isLockSupported && (
          <ListRow
            icon={LayoutGrid}
            title={t('lock.title')}
            value={
              isPremium ? describeLockSelection(lockSelection, t) : undefined
            }
            locked={!isPremium}
            onPress={() =>
              navigation.navigate(isPremium ? 'LockedApps' : 'Paywall')
            }
          />
        )}
      </ListGroup>
      <AlarmSection />
      <AccountSection />
      <Section title={t('settings.about')}>
        <ListGroup>
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy')}
            onPress={() => navigation.navigate('Legal', {document: 'privacy'})}
          />
          <ListRow
            icon={FileText}
            title={t('settings.terms')}
            onPress={() => navigation.navigate('Legal', {document: 'terms'})}
          />
        </ListGroup>
        <Footnote>{t('common.disclaimer')}</Footnote>
      </Section>
    </Screen>
  );
}
