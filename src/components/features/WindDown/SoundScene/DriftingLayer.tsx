import {useEffect, type ReactElement, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {styles} from './styles';

interface DriftingLayerProps {
  /** The travel in one period. The content must repeat at this distance. */
  distanceX?: number;
  distanceY?: number;
  periodMs: number;
  isMoving: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Slides its content endlessly. It stays still with Reduce Motion. */
export function DriftingLayer({
  distanceX = 0,
  distanceY = 0,
  periodMs,
  isMoving,
  style,
  children,
}: DriftingLayerProps): ReactElement {
  const periods = useSharedValue(0);

  useEffect(() => {
    if (isMoving) {
      periods.value = withRepeat(
        withTiming(periods.value + 1, {
          duration: periodMs,
          easing: Easing.linear,
        }),
        -1,
      );
      return () => cancelAnimation(periods);
    }
  }, [isMoving, periodMs, periods]);

  const position = useAnimatedStyle(() => ({
    transform: [
      {translateX: (periods.value % 1) * distanceX},
      {translateY: (periods.value % 1) * distanceY},
    ],
  }));

  return (
    <Animated.View style={[styles.layer, style, position]}>
      {children}
    </Animated.View>
  );
}
