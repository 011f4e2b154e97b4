import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Moon} from '../../../ui/Moon/Moon';
import {styles} from './styles';

const RIPPLE_PERIOD_MS = 7000;
const RING_PHASES = [0.15, 0.48, 0.81];
const MOON_SIZE_RATIO = 0.31;

function Ring({
  cycle,
  phase,
}: {
  cycle: SharedValue<number>;
  phase: number;
}): ReactElement {
  const rippleStyle = useAnimatedStyle(() => {
    const progress = (cycle.value + phase) % 1;
    return {
      opacity: interpolate(progress, [0, 0.15, 1], [0, 0.5, 0]),
      transform: [{scale: interpolate(progress, [0, 1], [0.46, 1.08])}],
    };
  });
  return <Animated.View style={[styles.ring, rippleStyle]} />;
}

/** The moon inside expanding rings. With Reduce Motion the rings stand still. */
export function AlarmRipple({size}: {size: number}): ReactElement {
  const cycle = useSharedValue(0);
  useEffect(() => {
    cycle.value = withRepeat(
      withTiming(1, {duration: RIPPLE_PERIOD_MS, easing: Easing.linear}),
      -1,
    );
    return () => cancelAnimation(cycle);
  }, [cycle]);

  return (
    <View aria-hidden style={[styles.ripple, {width: size, height: size}]}>
      {RING_PHASES.map(phase => (
        <Ring key={phase} cycle={cycle} phase={phase} />
      ))}
      <Moon size={size * MOON_SIZE_RATIO} />
    </View>
  );
}
