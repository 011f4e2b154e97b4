import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {FaceOutline} from '../../components/features/BedCheck/FaceOutline/FaceOutline';
import {PostureChips} from '../../components/features/BedCheck/PostureChips/PostureChips';
import {ButtonRow} from '../../components/layout/ButtonRow/ButtonRow';
import {Header} from '../../components/layout/Header/Header';
import {Screen} from '../../components/layout/Screen/Screen';
import {useIsShortScreen} from '../../components/layout/useIsShortScreen';
import {AppText} from '../../components/ui/AppText/AppText';
import {Button} from '../../components/ui/Button/Button';
import {Icon} from '../../components/ui/Icon/Icon';
import {CHECK_TIMEOUT_MS, HOLD_DURATION_MS} from '../../domain/bedCheck';
import {SECOND_MS} from '../../domain/instant';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsActive} from '../../hooks/useIsActive';
import {useIsScreenReaderEnabled} from '../../hooks/useIsScreenReaderEnabled';
import {useServices} from '../../hooks/useServices';
import {useTimeout} from '../../hooks/useTimeout';
import {sizes} from '../../theme/metrics';
import {styles} from './styles';
import {usePostureCheck} from './usePostureCheck';

/** The height that the header, instructions and buttons need; the outline takes the rest. */
const RESERVED_HEIGHT = {regular: 400, short: 280};
const MAX_OUTLINE_HEIGHT = 480;

interface CameraCheckProps {
  /** False while the permission is being read. */
  hasPermission: boolean;
  onPass: (method: 'camera' | 'manual') => void;
  onUnavailable: () => void;
  onRetry: () => void;
  onBack: () => void;
}

export function CameraCheck({
  hasPermission,
  onPass,
  onUnavailable,
  onRetry,
  onBack,
}: CameraCheckProps): ReactElement {
  const {t} = useTranslation();
  const {FaceCamera} = useServices();
  const isActive = useIsActive();
  const {height} = useWindowDimensions();
  const isShort = useIsShortScreen();
  const hasTimedOut = useTimeout(CHECK_TIMEOUT_MS);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const {progress, addSample} = usePostureCheck(isActive, onUnavailable);
  const remainingMs = HOLD_DURATION_MS - progress.hold.heldMs;
  const hasPassed = remainingMs <= 0;
  const hint = t(`bedCheck.hint.${progress.hint ?? 'starting'}`);

  useEffect(() => {
    if (hasPassed) {
      onPass('camera');
    }
  }, [hasPassed, onPass]);

  useAnnouncement(hint);

  const footer = (hasTimedOut || isScreenReaderEnabled) && (
    <ButtonRow>
      {hasTimedOut && (
        <Button
          variant="secondary"
          label={t('common.tryAgain')}
          onPress={onRetry}
        />
      )}
      <Button
        variant="accent"
        label={t('bedCheck.confirm')}
        onPress={() => onPass('manual')}
      />
    </ButtonRow>
  );

  return (
    <Screen
      background={<View style={styles.background} />}
      header={<Header title={t('bedCheck.title')} onBack={onBack} />}
      contentStyle={styles.cameraContent}
      footer={footer}>
      <FaceOutline
        height={Math.min(
          MAX_OUTLINE_HEIGHT,
          height - RESERVED_HEIGHT[isShort ? 'short' : 'regular'],
        )}
        progress={progress.hold.heldMs / HOLD_DURATION_MS}
        isLit={progress.needsLight}>
        {hasPermission && (
          <FaceCamera
            isActive={isActive && !hasPassed}
            onSample={addSample}
            onUnavailable={onUnavailable}
          />
        )}
      </FaceOutline>
      <View style={[styles.instructions, isShort && styles.hintFirst]}>
        {!isShort && <PostureChips verdict={progress.hint} />}
        <AppText
          role="heading"
          variant="heading"
          align="center"
          style={styles.prompt}>
          {t('bedCheck.prompt')}
        </AppText>
        <AppText tone="accent" align="center">
          {progress.hint === 'lying' && !hasPassed
            ? `${hint} ${Math.ceil(remainingMs / SECOND_MS)}`
            : hint}
        </AppText>
      </View>
      {!footer && (
        <View style={styles.privacy}>
          <Icon icon={ShieldCheck} size={sizes.iconSmall} tone="secondary" />
          <AppText
            variant="caption"
            tone="secondary"
            style={styles.privacyText}>
            {t('bedCheck.privacy')}
          </AppText>
        </View>
      )}
    </Screen>
  );
}
