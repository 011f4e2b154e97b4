import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Plan} from '../../../../domain/account';
import type {PlanId} from '../../../../domain/types';
import {PlanCard} from '../PlanCard/PlanCard';
import {styles} from './styles';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: PlanId;
  busy: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({
  plans,
  selectedPlanId,
  busy,
  onSelect,
}: PlanPickerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.planPicker')}
      style={styles.cards}>
      {plans.map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          selected={plan.id === selectedPlanId}
          busy={busy}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}
