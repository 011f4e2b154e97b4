import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {MILESTONE_RULES} from '../../../../domain/streak';
import type {MilestoneKind} from '../../../../domain/types';
import {gradients} from '../../../../theme/colors';
import {Gradient} from '../../../ui/Gradient/Gradient';
import {Icon} from '../../../ui/Icon/Icon';
import {styles} from './styles';

interface MedalProps {
  kind: MilestoneKind;
  isEarned: boolean;
  size: number;
}

export function Medal({kind, isEarned, size}: MedalProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.medal,
        !isEarned && styles.unearned,
        {width: size, height: size},
      ]}>
      {isEarned && <Gradient stops={gradients.medal} />}
      <Icon
        icon={MILESTONE_RULES[kind].measure === 'bestStreak' ? Flame : Moon}
        size={Math.round(size * 0.44)}
        tone={isEarned ? 'onAccent' : 'secondary'}
      />
    </View>
  );
}
