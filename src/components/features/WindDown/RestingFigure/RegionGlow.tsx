import {useId, type ReactElement} from 'react';
import Svg, {
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import type {BodyRegion} from '../../../../domain/windDown/script';
import {BODY_PATH, REGION_AREAS, VIEW_BOX} from './geometry';

interface RegionGlowProps {
  region: BodyRegion;
  color: string;
}

/** Light inside the figure at `region`, with a faint halo around it. */
export function RegionGlow({region, color}: RegionGlowProps): ReactElement {
  const gradientId = useId();
  const clipId = useId();
  const isWholeBody = region === 'wholeBody';

  function renderAreas(scale: number): ReactElement[] {
    return REGION_AREAS[region].map(area => (
      <Ellipse
        key={area.x}
        cx={area.x}
        cy={area.y}
        rx={area.radiusX * scale}
        ry={area.radiusY * scale}
        fill={`url(#${gradientId})`}
      />
    ));
  }

  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.95} />
          <Stop offset={0.35} stopColor={color} stopOpacity={0.68} />
          <Stop offset={0.7} stopColor={color} stopOpacity={0.2} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
        <ClipPath id={clipId}>
          <Path d={BODY_PATH} />
        </ClipPath>
      </Defs>
      <G opacity={0.18}>{renderAreas(isWholeBody ? 0.85 : 1.5)}</G>
      <G clipPath={`url(#${clipId})`} opacity={isWholeBody ? 0.5 : 0.9}>
        {renderAreas(1.1)}
      </G>
    </Svg>
  );
}
