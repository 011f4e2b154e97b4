import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../../theme/colors';
import {Glow} from '../Glow/Glow';

const CRESCENT_PATH = 'M47.5 0.06A50 50 0 1 0 95.7 70.3A43 43 0 0 1 47.5 0.06Z';

/** The crescent, `size` points wide. Its glow extends beyond that and takes no layout space. */
export function Moon({size = 104}: {size?: number}): ReactElement {
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Glow color={colors.accent} opacity={0.36} style={{inset: -size * 0.8}} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path d={CRESCENT_PATH} fill={colors.moon} />
        </Svg>
      </View>
    </View>
  );
}
