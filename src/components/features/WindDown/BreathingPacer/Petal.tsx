import {useId, type ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';
import {colors} from '../../../../theme/colors';
import {styles} from './styles';

/** Fractions of the pacer's size. */
const DIAMETER = 0.56;
const CLOSED_OFFSET = 0.05;
const OPEN_OFFSET = 0.18;

const TWIST_DEGREES = 22.5;

interface PetalProps {
  angle: number;
  pacerSize: number;
  /** From 0 to 1. Null holds the petal open. */
  openness: SharedValue<number> | null;
}

export function Petal({angle, pacerSize, openness}: PetalProps): ReactElement {
  const gradientId = useId();
  const diameter = pacerSize * DIAMETER;
  const motion = useAnimatedStyle(() => {
    const fraction = openness?.value ?? 1;
    const offset = CLOSED_OFFSET + (OPEN_OFFSET - CLOSED_OFFSET) * fraction;
    return {
      transform: [
        {rotate: `${angle + TWIST_DEGREES * fraction}deg`},
        {translateY: -offset * pacerSize},
      ],
    };
  });

  return (
    <Animated.View style={[styles.petal, motion]}>
      <Svg width={diameter} height={diameter}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.teal} stopOpacity={0.24} />
            <Stop offset={0.3} stopColor={colors.teal} stopOpacity={0.06} />
            <Stop offset={0.7} stopColor={colors.teal} stopOpacity={0} />
          </LinearGradient>
          <LinearGradient id={`${gradientId}-edge`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.teal} stopOpacity={0.75} />
            <Stop offset={0.55} stopColor={colors.teal} stopOpacity={0.28} />
            <Stop offset={0.9} stopColor={colors.teal} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Circle
          cx={diameter / 2}
          cy={diameter / 2}
          r={diameter / 2 - 1}
          fill={`url(#${gradientId})`}
          stroke={`url(#${gradientId}-edge)`}
        />
      </Svg>
    </Animated.View>
  );
}
