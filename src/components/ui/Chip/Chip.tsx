import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {TextTone} from '../../../theme/colors';
import {sizes} from '../../../theme/metrics';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';
import {styles} from './styles';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  iconTone?: TextTone;
  trailingIcon?: LucideIcon;
  /** `compact` limits text scaling, for the ring and the header. `dark` is for a bright background. */
  variant?: 'regular' | 'compact' | 'dark';
  /** Makes the chip a button. */
  onPress?: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
}

export function Chip({
  label,
  icon,
  iconTone = 'accent',
  trailingIcon,
  variant = 'regular',
  onPress,
  accessibilityLabel = label,
  accessibilityHint,
}: ChipProps): ReactElement {
  const pill = (
    <View style={[styles.pill, variant === 'dark' && styles.darkPill]}>
      {icon && <Icon icon={icon} size={sizes.iconSmall} tone={iconTone} />}
      <AppText
        variant={variant === 'compact' ? 'compactStrong' : 'bodyStrong'}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={sizes.iconSmall} />}
    </View>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.container}>
        {pill}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={[styles.container, styles.touchTarget]}>
      {pill}
    </Touchable>
  );
}
