import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, Ref} from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {textTones, type TextTone} from '../../../theme/colors';
import {AppText} from '../AppText/AppText';
import {Icon} from '../Icon/Icon';
import {Touchable} from '../Touchable/Touchable';
import {styles} from './styles';

const LABEL_TONES = {
  primary: 'onPrimary',
  secondary: 'primary',
  accent: 'onAccent',
  danger: 'primary',
  text: 'primary',
} as const satisfies Record<string, TextTone>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  /** `large` is for Get Into Bed; `small` is for an action inside a card. */
  size?: 'small' | 'regular' | 'large';
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner beside the label and ignores presses. */
  loading?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const LABEL_VARIANTS = {
  small: 'bodyStrong',
  regular: 'label',
  large: 'heading',
} as const;

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  loading = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[size], styles[variant], style]}>
      {loading && <ActivityIndicator aria-hidden color={textTones[tone]} />}
      {icon && !loading && <Icon icon={icon} tone={tone} />}
      <AppText
        variant={variant === 'text' ? 'bodyStrong' : LABEL_VARIANTS[size]}
        tone={tone}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
