import {type ReactElement, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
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

export function Onboarding(): ReactElement {
  const dispatch = useAppDispatch();
  const isLockSupported = useAppSelector(selectIsLockSupported);
  const [stepIndex, setStepIndex] = useState(0);
  const steps = STEPS.filter(step => step !== 'screenTime' || isLockSupported);
  const step = steps[stepIndex] ?? 'welcome';

  function showNextStep(): void {
    if (stepIndex + 1 < steps.length) {
      setStepIndex(stepIndex + 1);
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
    onBack: () => setStepIndex(stepIndex - 1),
  };
  return step === 'bedtime' ? (
    <BedtimeStep progress={progress} onNext={showNextStep} />
  ) : (
    <PermissionStep
      key={step}
      kind={step}
      progress={progress}
      onNext={showNextStep}
    />
  );
}
