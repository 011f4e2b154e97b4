import {useEffect, type ReactElement} from 'react';
import {Pressable} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {styles} from './styles';

interface ScreenFadeProps {
  durationMs: number;
  /** The whole screen is one button with this name. */
  label: string;
  onPress: () => void;
}

/** Covers its parent and fades to black over `durationMs`. */
export function ScreenFade({
  durationMs,
  label,
  onPress,
}: ScreenFadeProps): ReactElement {
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.value = withTiming(1, {
      duration: durationMs,
      easing: Easing.linear,
      // The default would jump to black with Reduce Motion on.
      reduceMotion: ReduceMotion.Never,
    });
  }, [durationMs, opacity]);

  const fade = useAnimatedStyle(() => ({opacity: opacity.value}));

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={styles.fill}>
      <Animated.View
        testID="screen-fade"
        style={[styles.fill, styles.black, fade]}
      />
    </Pressable>
  );
}
