import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BenefitList} from '../../components/features/Paywall/BenefitList/BenefitList';
import {PaywallLayout} from '../../components/features/Paywall/PaywallLayout/PaywallLayout';
import {Banner} from '../../components/ui/Banner/Banner';
import {Button} from '../../components/ui/Button/Button';
import {useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {selectIsLockSupported} from '../../redux/selectors/lockAccess';
import {styles} from './styles';

interface PremiumConfirmationProps {
  /** True when premium began while the paywall was open. */
  isNew: boolean;
  onClose: () => void;
}

export function PremiumConfirmation({
  isNew,
  onClose,
}: PremiumConfirmationProps): ReactElement {
  const {t} = useTranslation();
  const {haptics, screenReader} = useServices();
  const isLockSupported = useAppSelector(selectIsLockSupported);
  const plan = useAppSelector(state => state.account.entitlement?.plan);
  const title = t(isNew ? 'paywall.premium.welcome' : 'paywall.premium.title');

  useEffect(() => {
    if (isNew) {
      haptics.trigger('success');
      screenReader.announce(title);
    }
  }, [haptics, isNew, screenReader, title]);

  return (
    <PaywallLayout
      title={title}
      benefits={<BenefitList includesAppLocking={isLockSupported} />}
      onClose={onClose}>
      <View style={styles.stack}>
        {plan && (
          <Banner
            icon={BadgeCheck}
            title={t(`paywall.plans.${plan}.active`)}
            message={t('paywall.premium.manage')}
          />
        )}
        <Button label={t('paywall.premium.done')} onPress={onClose} />
      </View>
    </PaywallLayout>
  );
}
