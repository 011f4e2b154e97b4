import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import type {TextTone} from '../../../theme/colors';
import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';
import {styles} from './styles';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers; not drawn. */
  label: string;
  /** The value that the button changes; screen readers repeat it after each press. */
  valueText?: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  size?: 'regular' | 'large';
  tone?: TextTone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  valueText,
  onPress,
  variant = 'filled',
  size = 'regular',
  tone,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        variant === 'filled' && styles.filled,
      ]}>
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}
