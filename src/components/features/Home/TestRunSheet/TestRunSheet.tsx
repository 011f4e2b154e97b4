import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AlarmPermission, PhonePlatform} from '../../../../domain/types';
import {BottomSheet} from '../../../modals/BottomSheet/BottomSheet';
import {Button} from '../../../ui/Button/Button';
import {AlarmRipple} from '../../Alarm/AlarmRipple/AlarmRipple';
import {SoundChecklist} from '../../SoundChecklist/SoundChecklist';
import {styles} from './styles';

const RIPPLE_SIZE = 150;

interface TestRunSheetProps {
  /** False while the test alarm is about to ring; true when asking whether it was heard. */
  isAlarmOver: boolean;
  isQuiet: boolean;
  platform: PhonePlatform;
  blockingPermission: AlarmPermission | undefined;
  onOpenReadiness: () => void;
  onClose: () => void;
}

/** Shown while mounted. */
export function TestRunSheet({
  isAlarmOver,
  isQuiet,
  platform,
  blockingPermission,
  onOpenReadiness,
  onClose,
}: TestRunSheetProps): ReactElement {
  const {t} = useTranslation();
  const [wasMissed, setWasMissed] = useState(false);

  if (!isAlarmOver) {
    return (
      <BottomSheet
        isOpen
        title={t('testRun.waiting.title')}
        subtitle={t('testRun.waiting.message')}
        artwork={
          <View style={styles.artwork}>
            <AlarmRipple size={RIPPLE_SIZE} />
          </View>
        }
        onClose={onClose}>
        <Button variant="secondary" label={t('ui.cancel')} onPress={onClose} />
      </BottomSheet>
    );
  }
  if (wasMissed) {
    return (
      <BottomSheet
        isOpen
        title={t('testRun.fix.title')}
        subtitle={
          blockingPermission && t(`permission.${blockingPermission}.cause`)
        }
        footer={
          <Button label={t('testRun.fix.action')} onPress={onOpenReadiness} />
        }
        onClose={onClose}>
        <SoundChecklist platform={platform} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isOpen
      title={t(isQuiet ? 'testRun.result.quietTitle' : 'testRun.result.title')}
      subtitle={t('testRun.result.message')}
      onClose={onClose}>
      <Button label={t('testRun.result.yes')} onPress={onClose} />
      <Button
        variant="secondary"
        label={t('testRun.result.no')}
        onPress={() => setWasMissed(true)}
      />
    </BottomSheet>
  );
}
