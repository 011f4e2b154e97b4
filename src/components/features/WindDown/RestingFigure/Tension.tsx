import {useEffect, type ReactElement} from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import type {BodyRegion} from '../../../../domain/windDown/script';
import {colors} from '../../../../theme/colors';
import {REGION_AREAS, VIEW_LEFT, VIEW_SIZE, VIEW_TOP} from './geometry';
import {RegionGlow} from './RegionGlow';
import {styles} from './styles';

const TENSE_MS = 1400;
const RELEASE_MS = 6000;
const RELEASED_SCALE = 1.9;
const MAX_RING_RADIUS = 190;
/** `[radius, opacity]` in a view box of radius 50. */
const RINGS = [
  [31, 0.8],
  [40, 0.4],
  [49, 0.18],
] as const;

interface TensionProps {
  figureSize: number;
  region: BodyRegion;
  isTense: boolean;
}

/** Warm light and rings that close in on `region`, then spread and fade on release. */
export function Tension({
  figureSize,
  region,
  isTense,
}: TensionProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const tension = useSharedValue(0);

  useEffect(() => {
    tension.value = withTiming(isTense ? 1 : 0, {
      duration: isTense ? TENSE_MS : RELEASE_MS,
      easing: Easing.out(Easing.quad),
      reduceMotion: ReduceMotion.Never,
    });
  }, [isTense, tension]);

  const brightness = useAnimatedStyle(() => ({opacity: tension.value}));
  const contraction = useAnimatedStyle(() => {
    const slack = isMotionReduced ? 0 : 1 - tension.value;
    return {transform: [{scale: 1 + (RELEASED_SCALE - 1) * slack}]};
  });
  const pointsPerUnit = figureSize / VIEW_SIZE;

  return (
    <Animated.View style={[styles.layer, brightness]}>
      <RegionGlow region={region} color={colors.accent} />
      {REGION_AREAS[region].map(area => {
        const radius = Math.min(
          MAX_RING_RADIUS,
          0.7 * (area.radiusX + area.radiusY),
        );
        const frame = {
          left: (area.x - radius - VIEW_LEFT) * pointsPerUnit,
          top: (area.y - radius - VIEW_TOP) * pointsPerUnit,
          width: 2 * radius * pointsPerUnit,
          height: 2 * radius * pointsPerUnit,
        };
        return (
          <Animated.View
            key={area.x}
            style={[styles.rings, frame, contraction]}>
            <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
              {RINGS.map(([ringRadius, opacity]) => (
                <Circle
                  key={ringRadius}
                  r={ringRadius}
                  fill="none"
                  stroke={colors.accent}
                  strokeOpacity={opacity}
                  strokeWidth={100 / frame.width}
                />
              ))}
            </Svg>
          </Animated.View>
        );
      })}
    </Animated.View>
  );
}
