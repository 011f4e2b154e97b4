import {useId, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {DriftingLayer} from './DriftingLayer';

export interface WaveShape {
  /** Height of the crests above the bottom edge, as a fraction of the window. */
  level: number;
  amplitude: number;
  wavelength: number;
  periodMs: number;
}

interface WaveProps extends WaveShape {
  /** The colours at the crest and at the bottom edge. */
  fill: readonly [string, string];
  crestColor: string;
  isMoving: boolean;
}

export function Wave({
  level,
  amplitude,
  wavelength,
  periodMs,
  fill,
  crestColor,
  isMoving,
}: WaveProps): ReactElement {
  const gradientId = useId();
  const window = useWindowDimensions();
  const width = window.width + wavelength;
  const height = window.height * level;
  const halfWaveCount = Math.ceil((2 * width) / wavelength);
  const crestPath =
    `M0 ${amplitude + 1}q${wavelength / 4} ${-2 * amplitude} ${wavelength / 2} 0` +
    `t${wavelength / 2} 0`.repeat(halfWaveCount);

  return (
    <DriftingLayer
      distanceX={-wavelength}
      periodMs={periodMs}
      isMoving={isMoving}
      style={{bottom: 0, left: 0}}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={fill[0]} />
            <Stop offset={0.5} stopColor={fill[1]} />
          </LinearGradient>
        </Defs>
        <Path d={`${crestPath}V${height}H0Z`} fill={`url(#${gradientId})`} />
        <Path d={crestPath} fill="none" stroke={crestColor} opacity={0.22} />
      </Svg>
    </DriftingLayer>
  );
}
