import {useId, type ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {styles} from './styles';

interface GlowProps {
  color: string;
  /** Opacity at the centre. */
  opacity: number;
  /** Absolute position in the parent, which the glow fills by default. */
  style?: StyleProp<ViewStyle>;
}

/** A soft elliptical light that fades to nothing at its edges. */
export function Glow({
  color,
  opacity,
  style = styles.fill,
}: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.4} stopColor={color} stopOpacity={opacity * 0.5} />
            <Stop offset={0.7} stopColor={color} stopOpacity={opacity * 0.15} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
