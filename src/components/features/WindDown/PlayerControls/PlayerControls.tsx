import type {LucideIcon} from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../ui/AppText/AppText';
import {Icon} from '../../../ui/Icon/Icon';
import {Touchable} from '../../../ui/Touchable/Touchable';
import {styles} from './styles';

const ACTION_ICONS = {
  pause: Pause,
  resume: Play,
  retry: RotateCw,
  end: Square,
} satisfies Record<string, LucideIcon>;

interface ControlProps {
  action: keyof typeof ACTION_ICONS;
  onPress: () => void;
}

function Control({action, onPress}: ControlProps): ReactElement {
  const {t} = useTranslation();
  const label = t(`windDown.player.${action}`);
  const isAccented = action === 'resume' || action === 'retry';
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.control}>
      <View style={[styles.disc, isAccented && styles.accented]}>
        <Icon
          icon={ACTION_ICONS[action]}
          tone={isAccented ? 'accent' : 'primary'}
        />
      </View>
      <AppText variant="caption" tone="secondary" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface PlayerControlsProps {
  mainAction: 'pause' | 'resume' | 'retry';
  onMainAction: () => void;
  onEnd: () => void;
}

export function PlayerControls({
  mainAction,
  onMainAction,
  onEnd,
}: PlayerControlsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Control action={mainAction} onPress={onMainAction} />
      <Control action="end" onPress={onEnd} />
    </View>
  );
}
