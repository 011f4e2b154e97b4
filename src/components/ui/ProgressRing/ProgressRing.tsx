import {useId, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {colors, gradients} from '../../../theme/colors';
import {getArcPath, getEllipsePoint} from './ellipse';
import {styles} from './styles';

const KNOB_RADIUS = 10;
const KNOB_HALO_RADIUS = 19;

interface ProgressRingProps {
  /** Outer size, including room for the knob. */
  size: number;
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  strokeWidth?: number;
  hasKnob?: boolean;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  size,
  progress,
  strokeWidth = 5,
  hasKnob = false,
  children,
}: ProgressRingProps): ReactElement {
  const gradientId = useId();
  const fraction = Math.min(1, Math.max(0, progress));
  const center = size / 2;
  const margin = hasKnob ? KNOB_HALO_RADIUS : strokeWidth / 2;
  const radius = center - margin;
  const circle = {
    centerX: center,
    centerY: center,
    radiusX: radius,
    radiusY: radius,
  };
  const end = getEllipsePoint(circle, fraction);

  return (
    <View style={[styles.ring, {width: size, height: size, padding: margin}]}>
      <View aria-hidden style={styles.artwork}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={0}
              x2={size}
              y2={0}>
              <Stop offset={0.15} stopColor={gradients.ring[0]} />
              <Stop offset={0.9} stopColor={gradients.ring[1]} />
            </LinearGradient>
          </Defs>
          <Circle
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke={colors.track}
            strokeWidth={strokeWidth}
          />
          {fraction > 0 && (
            <Path
              d={getArcPath(circle, fraction)}
              fill="none"
              stroke={`url(#${gradientId})`}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
            />
          )}
          {hasKnob && fraction > 0 && (
            <>
              <Circle
                cx={end.x}
                cy={end.y}
                r={KNOB_HALO_RADIUS}
                fill={colors.moon}
                opacity={0.2}
              />
              <Circle
                cx={end.x}
                cy={end.y}
                r={KNOB_RADIUS}
                fill={colors.moon}
              />
            </>
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
