import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MILESTONE_KINDS, type Milestone} from '../../../../domain/types';
import {AppText} from '../../../ui/AppText/AppText';
import {Icon} from '../../../ui/Icon/Icon';
import {Touchable} from '../../../ui/Touchable/Touchable';
import {Medal} from '../Medal/Medal';
import {styles} from './styles';

const MEDAL_SIZE = 48;

interface MilestoneRowProps {
  /** Null when milestones are locked. */
  milestones: Milestone[] | null;
  onUnlock: () => void;
}

export function MilestoneRow({
  milestones,
  onUnlock,
}: MilestoneRowProps): ReactElement {
  const {t} = useTranslation();

  if (milestones === null) {
    return (
      <Touchable
        aria-label={`${t('milestone.locked')}, ${t('ui.premium')}`}
        onPress={onUnlock}
        style={styles.row}>
        {MILESTONE_KINDS.map(kind => (
          <View key={kind} style={styles.milestone}>
            <View>
              <Medal kind={kind} isEarned={false} size={MEDAL_SIZE} />
              <View style={styles.lockBadge}>
                <Icon icon={Lock} size={11} tone="accent" />
              </View>
            </View>
            <AppText variant="fine" tone="secondary" align="center">
              {t(`milestone.${kind}.name`)}
            </AppText>
          </View>
        ))}
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {MILESTONE_KINDS.map(kind => {
        const name = t(`milestone.${kind}.name`);
        const isEarned = milestones.some(milestone => milestone.kind === kind);
        return (
          <View
            key={kind}
            accessible
            role="img"
            aria-label={t(
              isEarned ? 'milestone.earned' : 'milestone.unearned',
              {name},
            )}
            style={styles.milestone}>
            <Medal kind={kind} isEarned={isEarned} size={MEDAL_SIZE} />
            <AppText
              variant="fine"
              tone={isEarned ? 'primary' : 'secondary'}
              align="center">
              {name}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
