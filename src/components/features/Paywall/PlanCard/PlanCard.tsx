import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plan} from '../../../../domain/account';
import {AppText} from '../../../ui/AppText/AppText';
import {Touchable} from '../../../ui/Touchable/Touchable';
import {styles} from './styles';

interface PlanCardProps {
  plan: Plan;
  selected: boolean;
  /** Ignores presses. */
  busy: boolean;
  onPress: () => void;
}

export function PlanCard({
  plan: {id, price, trialDays},
  selected,
  busy,
  onPress,
}: PlanCardProps): ReactElement {
  const {t} = useTranslation();
  const tone = selected ? 'onPrimary' : 'primary';
  const name = t(`paywall.plans.${id}.name`);
  const terms =
    trialDays > 0
      ? t('paywall.trial', {count: trialDays})
      : t(`paywall.plans.${id}.billed`);
  return (
    <Touchable
      role="radio"
      aria-label={[name, t(`paywall.plans.${id}.price`, {price}), terms].join(
        ', ',
      )}
      aria-checked={selected}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}>
      <AppText variant="subtitle" tone={tone} align="center">
        {name}
      </AppText>
      <AppText variant="title" tone={tone} align="center">
        {price}
      </AppText>
      <AppText variant="caption" tone={tone} align="center">
        {terms}
      </AppText>
    </Touchable>
  );
}
