import type {ReactElement} from 'react';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsLockSupported} from '../../redux/selectors/lockAccess';
import {settingsChanged} from '../../redux/slices/settings';
import {BedtimeStep} from './BedtimeStep';
import {PermissionStep} from './PermissionStep';
import {WelcomeStep} from './WelcomeStep';

const STEPS = [
  'welcome',
  'bedtime',
  'notifications',
  'camera',
  'screenTime',
] as const;

/** Each step is a route, so the back button and gesture return to the previous one. */
export function Onboarding({
  navigation,
  route,
}: ScreenProps<'Onboarding'>): ReactElement {
  const dispatch = useAppDispatch();
  const isLockSupported = useAppSelector(selectIsLockSupported);
  const stepIndex = route.params?.stepIndex ?? 0;
  const steps = STEPS.filter(step => step !== 'screenTime' || isLockSupported);
  const step = steps[stepIndex] ?? 'welcome';

  function showNextStep(): void {
    // A second tap during the transition must not push the step twice.
    if (!navigation.isFocused()) {
      return;
    }
    if (stepIndex + 1 < steps.length) {
      navigation.push('Onboarding', {stepIndex: stepIndex + 1});
    } else {
      dispatch(settingsChanged({onboarded: true}));
    }
  }

  if (step === 'welcome') {
    return <WelcomeStep onNext={showNextStep} />;
  }
  const progress = {
    stepNumber: stepIndex,
    stepCount: steps.length - 1,
    onBack: navigation.goBack,
  };
  return step === 'bedtime' ? (
    <BedtimeStep progress={progress} onNext={showNextStep} />
  ) : (
    <PermissionStep kind={step} progress={progress} onNext={showNextStep} />
  );
}
