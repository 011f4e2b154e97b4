import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PlanPicker} from '../../components/features/Paywall/PlanPicker/PlanPicker';
import {PlanSkeleton} from '../../components/features/Paywall/PlanSkeleton/PlanSkeleton';
import {AppText} from '../../components/ui/AppText/AppText';
import {Banner} from '../../components/ui/Banner/Banner';
import {Button} from '../../components/ui/Button/Button';
import type {PlanId} from '../../domain/types';
import type {CheckoutAction} from '../../redux/thunks/purchase';
import {styles} from './styles';
import type {Plans} from './usePlans';

interface PlanOfferProps {
  plans: Plans;
  selectedPlanId: PlanId;
  waitingAction: CheckoutAction | null;
  onSelect: (planId: PlanId) => void;
  onPurchase: (planId: PlanId) => void;
}

/** The plans with their price and trial terms, or the reason why there are none. */
export function PlanOffer({
  plans: {result, reload},
  selectedPlanId,
  waitingAction,
  onSelect,
  onPurchase,
}: PlanOfferProps): ReactElement {
  const {t} = useTranslation();

  if (result === null) {
    return <PlanSkeleton label={t('paywall.loading')} />;
  }

  if (!result.ok && result.reason !== 'storeUnavailable') {
    return (
      <View style={styles.stack}>
        <Banner
          icon={CloudOff}
          title={t('paywall.failures.storeUnreachable.title')}
          message={t('paywall.failures.storeUnreachable.message')}
        />
        <Button label={t('paywall.retry')} onPress={reload} />
      </View>
    );
  }

  const plans = result.ok ? result.value : [];
  const selectedPlan = plans.find(({id}) => id === selectedPlanId) ?? plans[0];
  if (!selectedPlan) {
    return (
      <Banner
        icon={Store}
        title={t('paywall.unavailable.title')}
        message={t('paywall.unavailable.message')}
      />
    );
  }

  const {id, price, trialDays} = selectedPlan;
  const hasTrial = trialDays > 0;
  const priceWithPeriod = t(`paywall.plans.${id}.price`, {price});
  return (
    <View style={styles.stack}>
      <PlanPicker
        plans={plans}
        selectedPlanId={id}
        busy={waitingAction !== null}
        onSelect={onSelect}
      />
      <Button
        label={
          hasTrial
            ? t('paywall.startTrial', {count: trialDays})
            : t('paywall.subscribe')
        }
        disabled={waitingAction !== null}
        loading={waitingAction === id}
        onPress={() => onPurchase(id)}
      />
      <AppText variant="caption" tone="secondary" align="center">
        {t(hasTrial ? 'paywall.termsAfterTrial' : 'paywall.terms', {
          price: priceWithPeriod,
        })}
      </AppText>
    </View>
  );
}
