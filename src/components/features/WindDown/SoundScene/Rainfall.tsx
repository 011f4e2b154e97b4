import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../../../theme/colors';
import {Glow} from '../../../ui/Glow/Glow';
import {DriftingLayer} from './DriftingLayer';
import {styles} from './styles';

const TILE_HEIGHT = 280;
/** Room for the slant at both sides. */
const OVERHANG = 70;
const GOLDEN_RATIO = 1.618034;

/** From far to near. */
const LAYERS = [
  {dropCount: 46, length: 12, opacity: 0.16, periodMs: 3400},
  {dropCount: 19, length: 24, opacity: 0.28, periodMs: 2000},
];

/** Irrational steps scatter the drops evenly. The pattern repeats every `TILE_HEIGHT`. */
function createDropsPath(
  {dropCount, length}: (typeof LAYERS)[number],
  width: number,
  height: number,
): string {
  let path = '';
  for (let tileTop = -TILE_HEIGHT; tileTop < height; tileTop += TILE_HEIGHT) {
    for (let index = 0; index < dropCount; index++) {
      const x = ((index * GOLDEN_RATIO + length / 50) % 1) * width;
      const y = tileTop + ((index * index * Math.SQRT2) % 1) * TILE_HEIGHT;
      path += `M${x.toFixed(1)} ${y.toFixed(1)}v${length}`;
    }
  }
  return path;
}

export function Rainfall({isMoving}: {isMoving: boolean}): ReactElement {
  const window = useWindowDimensions();
  const width = window.width + 2 * OVERHANG;
  const height = window.height + TILE_HEIGHT + OVERHANG;

  return (
    <>
      <Glow color={colors.slate} opacity={0.24} style={styles.leftCloud} />
      <Glow color={colors.slate} opacity={0.18} style={styles.rightCloud} />
      <View style={[styles.fill, styles.slant]}>
        {LAYERS.map(layer => (
          <DriftingLayer
            key={layer.periodMs}
            distanceY={TILE_HEIGHT}
            periodMs={layer.periodMs}
            isMoving={isMoving}
            style={{top: -TILE_HEIGHT - OVERHANG / 2, left: -OVERHANG}}>
            <Svg width={width} height={height}>
              <Path
                d={createDropsPath(layer, width, height)}
                stroke={colors.textSecondary}
                strokeOpacity={layer.opacity}
                strokeLinecap="round"
              />
            </Svg>
          </DriftingLayer>
        ))}
      </View>
    </>
  );
}
