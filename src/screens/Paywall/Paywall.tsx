import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BenefitList} from '../../components/features/Paywall/BenefitList/BenefitList';
import {LegalLinks} from '../../components/features/Paywall/LegalLinks/LegalLinks';
import {PaywallLayout} from '../../components/features/Paywall/PaywallLayout/PaywallLayout';
import {Button} from '../../components/ui/Button/Button';
import type {PlanId} from '../../domain/types';
import {useAppSelector} from '../../hooks/store';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsPremium} from '../../redux/selectors/entitlement';
import {selectIsLockSupported} from '../../redux/selectors/lockAccess';
import {CheckoutStatus} from './CheckoutStatus';
import {getFailureAppearance} from './getFailureAppearance';
import {PlanOffer} from './PlanOffer';
import {PremiumConfirmation} from './PremiumConfirmation';
import {useCheckout} from './useCheckout';
import {usePlans} from './usePlans';

export function Paywall({navigation}: ScreenProps<'Paywall'>): ReactElement {
  const {t} = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const isLockSupported = useAppSelector(selectIsLockSupported);
  const hasUnverifiedPurchase = useAppSelector(
    ({account}) => account.user !== null && account.pendingReceipts.length > 0,
  );
  const [wasPremiumOnOpen] = useState(isPremium);
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const plans = usePlans();
  const {state, start, reset} = useCheckout(() =>
    navigation.navigate('SignIn'),
  );
  const waitingAction = state.status === 'waiting' ? state.action : null;

  function closePaywall(): void {
    navigation.goBack();
  }

  if (isPremium) {
    return (
      <PremiumConfirmation isNew={!wasPremiumOnOpen} onClose={closePaywall} />
    );
  }

  if (state.status === 'slow') {
    return (
      <CheckoutStatus
        icon={Hourglass}
        title={t('paywall.slow.title')}
        message={t('paywall.slow.message')}
        progressLabel={t('paywall.slow.progress')}
        action={{label: t('ui.cancel'), onPress: reset}}
        onClose={closePaywall}
      />
    );
  }

  // Offering the plans now would invite a second payment.
  if (hasUnverifiedPurchase && waitingAction === null) {
    return (
      <CheckoutStatus
        icon={CloudOff}
        title={t('paywall.unverified.title')}
        message={t('paywall.unverified.message')}
        action={{label: t('paywall.retry'), onPress: () => start('restore')}}
        onClose={closePaywall}
      />
    );
  }

  if (state.status === 'failed') {
    const {icon, key} = getFailureAppearance(state.reason);
    return (
      <CheckoutStatus
        icon={icon}
        title={t(`paywall.failures.${key}.title`)}
        message={t(`paywall.failures.${key}.message`)}
        action={{label: t('paywall.backToPlans'), onPress: reset}}
        onClose={closePaywall}
      />
    );
  }

  return (
    <PaywallLayout
      title={t('paywall.title')}
      benefits={<BenefitList includesAppLocking={isLockSupported} />}
      onClose={closePaywall}
      headerAction={
        <Button
          variant="text"
          size="small"
          label={t('paywall.restore')}
          disabled={waitingAction !== null}
          loading={waitingAction === 'restore'}
          onPress={() => start('restore')}
        />
      }>
      <PlanOffer
        plans={plans}
        selectedPlanId={selectedPlanId}
        waitingAction={waitingAction}
        onSelect={setSelectedPlanId}
        onPurchase={start}
      />
      <LegalLinks
        onOpen={document => navigation.navigate('Legal', {document})}
      />
    </PaywallLayout>
  );
}
