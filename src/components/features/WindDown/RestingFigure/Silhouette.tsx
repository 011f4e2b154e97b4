import {memo, useId, type ReactElement} from 'react';
import Svg, {ClipPath, Defs, G, Path} from 'react-native-svg';
import {colors, scenePalettes} from '../../../../theme/colors';
import {BODY_PATH, CONTOURS_PATH, PILLOW_PATH, VIEW_BOX} from './geometry';

export const Silhouette = memo(function Silhouette(): ReactElement {
  const clipId = useId();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={BODY_PATH} />
        </ClipPath>
      </Defs>
      <Path
        d={PILLOW_PATH}
        fill={colors.teal}
        fillOpacity={0.07}
        stroke={colors.teal}
        strokeOpacity={0.3}
        strokeLinejoin="round"
      />
      <Path
        d={BODY_PATH}
        fill={scenePalettes.night.sky[3]}
        stroke={colors.teal}
        strokeOpacity={0.65}
        strokeWidth={1.4}
      />
      <G clipPath={`url(#${clipId})`}>
        <Path
          d={CONTOURS_PATH}
          fill="none"
          stroke={colors.teal}
          strokeOpacity={0.24}
        />
      </G>
    </Svg>
  );
});
