import {type ReactElement, type ReactNode, useId} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {colors} from '../../../../theme/colors';
import {getArcPath} from '../../../ui/ProgressRing/ellipse';
import {styles} from './styles';

const OVAL_HEIGHT_RATIO = 0.72;
const OVAL_ASPECT_RATIO = 0.76;
const LIGHT_WIDTH_RATIO = 0.52;
const LIGHT_RAMP_MS = 2500;

interface FaceOutlineProps {
  /** Includes the light around the outline. */
  height: number;
  /** The hold, from 0 to 1. */
  progress: number;
  /** Ramps the area around the outline up to a warm light. */
  isLit: boolean;
  /** The camera, which shows through the outline. */
  children: ReactNode;
}

export function FaceOutline({
  height,
  progress,
  isLit,
  children,
}: FaceOutlineProps): ReactElement {
  const gradientId = useId();
  const {width} = useWindowDimensions();
  const radiusY = (height * OVAL_HEIGHT_RATIO) / 2;
  const radiusX = radiusY * OVAL_ASPECT_RATIO;
  const oval = {centerX: width / 2, centerY: height / 2, radiusX, radiusY};
  const surroundPath = `M0 0H${width}V${height}H0Z${getArcPath(oval, 1)}Z`;

  // A sudden bright screen would dazzle, so the ramp also runs with Reduce Motion.
  const lightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isLit ? 1 : 0, {
      duration: LIGHT_RAMP_MS,
      reduceMotion: ReduceMotion.Never,
    }),
  }));

  return (
    <View aria-hidden style={[styles.container, {width, height}]}>
      <View style={[styles.camera, {width: 2 * radiusX, height: 2 * radiusY}]}>
        {children}
      </View>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={surroundPath} fill={colors.darkRoom} fillRule="evenodd" />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, lightStyle]}>
        <Svg width={width} height={height}>
          <Defs>
            <RadialGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              cx={0}
              cy={0}
              r={1}
              gradientTransform={`translate(${width / 2} ${height / 2}) scale(${height * LIGHT_WIDTH_RATIO} ${height / 2})`}>
              <Stop offset={0.6} stopColor={colors.warmLight} />
              <Stop
                offset={0.78}
                stopColor={colors.warmLight}
                stopOpacity={0.55}
              />
              <Stop
                offset={0.91}
                stopColor={colors.warmLight}
                stopOpacity={0.14}
              />
              <Stop offset={1} stopColor={colors.warmLight} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path
            d={surroundPath}
            fill={`url(#${gradientId})`}
            fillRule="evenodd"
          />
        </Svg>
      </Animated.View>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={getArcPath(oval, 1)}
          fill="none"
          stroke={colors.outline}
          strokeWidth={3}
        />
        {progress > 0 && (
          <Path
            d={getArcPath(oval, Math.min(1, progress))}
            fill="none"
            stroke={colors.accent}
            strokeWidth={6}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
}
