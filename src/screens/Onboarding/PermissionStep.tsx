import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  OnboardingStep,
  type StepProgress,
} from '../../components/features/Onboarding/OnboardingStep/OnboardingStep';
import {PERMISSION_ICONS} from '../../components/features/permissionIcons';
import {AppText} from '../../components/ui/AppText/AppText';
import {Card} from '../../components/ui/Card/Card';
import {StatusMessage} from '../../components/ui/StatusMessage/StatusMessage';
import {useAppDispatch} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {requestPermission} from '../../redux/thunks/permissions';

interface PermissionStepProps {
  kind: 'notifications' | 'camera' | 'screenTime';
  progress: StepProgress;
  onNext: () => void;
}

export function PermissionStep({
  kind,
  progress,
  onNext,
}: PermissionStepProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {platform} = useServices().deviceSettings;
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestAndContinue(): Promise<void> {
    setIsRequesting(true);
    await dispatch(requestPermission(kind));
    setIsRequesting(false);
    onNext();
  }

  return (
    <OnboardingStep
      progress={progress}
      actionLabel={t(`onboarding.${kind}.action`)}
      isBusy={isRequesting}
      onAction={() => void requestAndContinue()}
      onSkip={onNext}>
      <StatusMessage
        icon={PERMISSION_ICONS[kind]}
        title={t(`onboarding.${kind}.title`)}
        message={t(`onboarding.${kind}.message`)}>
        <Card>
          <AppText variant="subtitle" align="center">
            {kind === 'notifications'
              ? t(`readiness.soundTip.${platform}`)
              : t(`onboarding.${kind}.note`)}
          </AppText>
        </Card>
      </StatusMessage>
    </OnboardingStep>
  );
}
