import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {
  EXHALE_SECONDS,
  INHALE_SECONDS,
} from '../../../../domain/windDown/breathing';
import {colors} from '../../../../theme/colors';
import {AppText} from '../../../ui/AppText/AppText';
import {Glow} from '../../../ui/Glow/Glow';
import {Petal} from './Petal';
import {styles} from './styles';

const PETAL_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const RING_DOT_COUNT = 96;

interface BreathingPacerProps {
  size: number;
  isInhaling: boolean;
  label: string;
}

/** A flower that opens over an inhale and closes over an exhale. With Reduce Motion it brightens and dims. */
export function BreathingPacer({
  size,
  isInhaling,
  label,
}: BreathingPacerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const openness = useSharedValue(0);

  useEffect(() => {
    openness.value = withTiming(isInhaling ? 1 : 0, {
      duration: (isInhaling ? INHALE_SECONDS : EXHALE_SECONDS) * 1000,
      easing: Easing.inOut(Easing.sin),
      reduceMotion: ReduceMotion.Never,
    });
  }, [isInhaling, openness]);

  const brightness = useAnimatedStyle(() => {
    const minOpacity = isMotionReduced ? 0.25 : 0.7;
    return {opacity: minOpacity + (1 - minOpacity) * openness.value};
  });
  const ringRadius = size / 2 - 1;

  return (
    <View style={[styles.pacer, {width: size, height: size}]}>
      <Animated.View aria-hidden style={[styles.layer, brightness]}>
        <Glow color={colors.teal} opacity={0.34} />
        <Svg width={size} height={size}>
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={ringRadius}
            fill="none"
            stroke={colors.teal}
            strokeOpacity={0.45}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeDasharray={[
              0.1,
              (2 * Math.PI * ringRadius) / RING_DOT_COUNT - 0.1,
            ]}
          />
        </Svg>
        {PETAL_ANGLES.map(angle => (
          <Petal
            key={angle}
            angle={angle}
            pacerSize={size}
            openness={isMotionReduced ? null : openness}
          />
        ))}
      </Animated.View>
      <Animated.View key={label} entering={FadeIn.duration(700)}>
        <AppText variant={size < 260 ? 'lead' : 'unit'} align="center">
          {label}
        </AppText>
      </Animated.View>
    </View>
  );
}
