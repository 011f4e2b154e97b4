import {memo, useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {gradients} from '../../../theme/colors';
import {styles} from './styles';

interface GradientProps {
  /** Opaque colours, evenly spaced from top to bottom. */
  stops?: readonly string[];
}

/** Fills its parent, behind the siblings that follow it. */
export const Gradient = memo(function Gradient({
  stops = gradients.screen,
}: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map((color, index) => (
              <Stop
                key={index}
                offset={index / (stops.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
