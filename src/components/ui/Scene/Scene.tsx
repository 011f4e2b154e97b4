import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {colors, scenePalettes, type SceneVariant} from '../../../theme/colors';
import {Glow} from '../Glow/Glow';
import {Gradient} from '../Gradient/Gradient';
import {
  BRIGHT_STARS_PATH,
  FAINT_STARS_PATH,
  FAR_HILLS_PATH,
  FAR_RIPPLES_PATH,
  HILLS_PATH,
  NEAR_RIPPLES_PATH,
  PINES_PATH,
  SCENE_WIDTH,
  SHORE_HEIGHT,
  SKY_HEIGHT,
} from './paths';
import {styles} from './styles';

const MAX_SHADE_OPACITY = 0.45;
const SHORE_VIEW_BOX = `0 0 ${SCENE_WIDTH} ${SHORE_HEIGHT}`;

interface SceneProps {
  variant?: SceneVariant;
  /** Distance of the waterline from the top, as a fraction of the height. */
  horizon?: number;
  /** 0 is early evening and 1 is bedtime: the landscape dims and the stars come out. */
  darkness?: number;
}

/** The landscape. Fills its parent, behind the siblings that follow it. */
export const Scene = memo(function Scene({
  variant = 'dusk',
  horizon = 0.6,
  darkness = 0,
}: SceneProps): ReactElement {
  const palette = scenePalettes[variant];
  const starOpacity = 0.6 + 0.4 * darkness;
  return (
    <View aria-hidden style={[styles.fill, {backgroundColor: palette.hills}]}>
      <View style={[styles.sky, {flex: horizon}]}>
        <Gradient stops={palette.sky} />
        <Glow color={palette.glow} opacity={0.5} style={styles.horizonGlow} />
        <View>
          <Svg
            width="100%"
            height={SHORE_HEIGHT}
            viewBox={SHORE_VIEW_BOX}
            preserveAspectRatio="none">
            <Path d={FAR_HILLS_PATH} fill={palette.hills} opacity={0.35} />
            <Path d={HILLS_PATH} fill={palette.hills} />
            <Path d={PINES_PATH} fill={palette.pines} />
          </Svg>
        </View>
      </View>
      <View style={{flex: 1 - horizon}}>
        <Gradient stops={[...palette.lake, palette.lake[1]]} />
        <View>
          <Svg
            width="100%"
            height={SHORE_HEIGHT}
            viewBox={SHORE_VIEW_BOX}
            preserveAspectRatio="none">
            <G transform={`translate(0 ${SHORE_HEIGHT * 0.7}) scale(1 -0.7)`}>
              <Path d={HILLS_PATH} fill={palette.hills} opacity={0.35} />
              <Path d={PINES_PATH} fill={palette.pines} opacity={0.3} />
            </G>
            <G stroke={palette.glow} strokeLinecap="round">
              <Path d={NEAR_RIPPLES_PATH} opacity={0.3} />
              <Path d={FAR_RIPPLES_PATH} opacity={0.13} />
            </G>
          </Svg>
        </View>
      </View>
      <View
        style={[
          styles.fill,
          styles.shade,
          {opacity: darkness * MAX_SHADE_OPACITY},
        ]}
      />
      <View style={[styles.stars, {height: `${horizon * 85}%`}]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SCENE_WIDTH} ${SKY_HEIGHT}`}
          preserveAspectRatio="xMidYMin slice">
          <Path
            d={FAINT_STARS_PATH}
            fill={colors.text}
            opacity={starOpacity * 0.45}
          />
          <Path
            d={BRIGHT_STARS_PATH}
            fill={colors.text}
            opacity={starOpacity * 0.8}
          />
        </Svg>
      </View>
    </View>
  );
});
