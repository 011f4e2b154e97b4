import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
} from 'react-native-reanimated';
import type {BodyRegion} from '../../../../domain/windDown/script';
import {colors} from '../../../../theme/colors';
import {Glow} from '../../../ui/Glow/Glow';
import {RegionGlow} from './RegionGlow';
import {Silhouette} from './Silhouette';
import {styles} from './styles';
import {Tension} from './Tension';

const CROSSFADE_MS = 2400;

interface RestingFigureProps {
  size: number;
  region: BodyRegion | null;
  /** Absent in a body scan, where `region` only glows. */
  muscleState?: 'tense' | 'relaxed';
}

export function RestingFigure({
  size,
  region,
  muscleState,
}: RestingFigureProps): ReactElement {
  return (
    <View aria-hidden style={[styles.figure, {width: size, height: size}]}>
      <Glow color={colors.teal} opacity={0.22} />
      <View style={[styles.layer, styles.ring]} />
      <View style={styles.layer}>
        <Silhouette />
      </View>
      <LayoutAnimationConfig skipExiting>
        <View style={styles.layer}>
          {region && (
            <Animated.View
              key={region}
              entering={FadeIn.duration(CROSSFADE_MS)}
              exiting={FadeOut.duration(CROSSFADE_MS)}
              style={styles.layer}>
              <RegionGlow
                region={region}
                color={muscleState ? colors.teal : colors.accent}
              />
              {muscleState && (
                <Tension
                  figureSize={size}
                  region={region}
                  isTense={muscleState === 'tense'}
                />
              )}
            </Animated.View>
          )}
        </View>
      </LayoutAnimationConfig>
    </View>
  );
}
