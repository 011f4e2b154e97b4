import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {textTones, type TextTone} from '../../../theme/colors';
import {sizes} from '../../../theme/metrics';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: TextTone;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  tone = 'primary',
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={textTones[tone]}
        strokeWidth={sizes.iconStroke}
      />
    </View>
  );
}
