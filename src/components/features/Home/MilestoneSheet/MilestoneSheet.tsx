import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MilestoneKind} from '../../../../domain/types';
import {colors} from '../../../../theme/colors';
import {BottomSheet} from '../../../modals/BottomSheet/BottomSheet';
import {Button} from '../../../ui/Button/Button';
import {Glow} from '../../../ui/Glow/Glow';
import {Medal} from '../../History/Medal/Medal';
import {styles} from './styles';

interface MilestoneSheetProps {
  kind: MilestoneKind;
  onClose: () => void;
}

/** Celebrates a milestone for as long as it is mounted. */
export function MilestoneSheet({
  kind,
  onClose,
}: MilestoneSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isOpen
      title={t(`milestone.${kind}.title`)}
      subtitle={t(`milestone.${kind}.message`)}
      onClose={onClose}
      artwork={
        <View style={styles.outerRing}>
          <Glow color={colors.accent} opacity={0.6} />
          <View style={styles.innerRing}>
            <Medal kind={kind} isEarned size={96} />
          </View>
        </View>
      }
      footer={<Button label={t('milestone.dismiss')} onPress={onClose} />}
    />
  );
}
