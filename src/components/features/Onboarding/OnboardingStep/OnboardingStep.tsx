import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Header} from '../../../layout/Header/Header';
import {Screen} from '../../../layout/Screen/Screen';
import {useIsShortScreen} from '../../../layout/useIsShortScreen';
import {Button} from '../../../ui/Button/Button';
import {Scene} from '../../../ui/Scene/Scene';
import {styles} from './styles';

export interface StepProgress {
  /** From 1 to `stepCount`. */
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

interface OnboardingStepProps {
  progress: StepProgress;
  actionLabel: string;
  isBusy?: boolean;
  onAction: () => void;
  onSkip: () => void;
  children: ReactNode;
}

export function OnboardingStep({
  progress: {stepNumber, stepCount, onBack},
  actionLabel,
  isBusy,
  onAction,
  onSkip,
  children,
}: OnboardingStepProps): ReactElement {
  const {t} = useTranslation();
  const isShort = useIsShortScreen();
  const dots = (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', {stepNumber, stepCount})}
      style={styles.dots}>
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index + 1 === stepNumber && styles.currentDot]}
        />
      ))}
    </View>
  );
  return (
    <Screen
      background={<Scene horizon={isShort ? 0.9 : 0.8} darkness={0.7} />}
      header={<Header onBack={onBack} right={dots} />}
      contentStyle={[styles.content, !isShort && styles.aboveHorizon]}
      footer={
        <>
          <Button label={actionLabel} loading={isBusy} onPress={onAction} />
          <Button
            variant="text"
            label={t('onboarding.skip')}
            disabled={isBusy}
            onPress={onSkip}
          />
        </>
      }>
      {children}
    </Screen>
  );
}
