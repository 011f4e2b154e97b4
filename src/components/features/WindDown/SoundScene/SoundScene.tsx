import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {SleepSound} from '../../../../domain/types';
import {colors, scenePalettes} from '../../../../theme/colors';
import {Glow} from '../../../ui/Glow/Glow';
import {Scene} from '../../../ui/Scene/Scene';
import {Rainfall} from './Rainfall';
import {styles} from './styles';
import {Wave, type WaveShape} from './Wave';

const {dusk, night, sunset} = scenePalettes;

/** From far to near. */
const OCEAN_WAVES: WaveShape[] = [
  {level: 0.31, amplitude: 2, wavelength: 110, periodMs: 19_000},
  {level: 0.285, amplitude: 4, wavelength: 170, periodMs: 17_000},
  {level: 0.25, amplitude: 7, wavelength: 260, periodMs: 16_000},
  {level: 0.2, amplitude: 11, wavelength: 380, periodMs: 15_000},
];
const DUNES: WaveShape[] = [
  {level: 0.33, amplitude: 16, wavelength: 430, periodMs: 150_000},
  {level: 0.29, amplitude: 22, wavelength: 640, periodMs: 130_000},
  {level: 0.22, amplitude: 20, wavelength: 500, periodMs: 70_000},
];

interface SoundSceneProps {
  sound: SleepSound;
  isMoving: boolean;
}

/** The night scene, varied for `sound`: rain on the lake, an open sea, or warm dunes. */
export const SoundScene = memo(function SoundScene({
  sound,
  isMoving,
}: SoundSceneProps): ReactElement {
  // A horizon at the bottom edge hides the shore behind the waves.
  return (
    <View aria-hidden style={styles.fill}>
      <Scene variant="night" horizon={sound === 'rain' ? 0.76 : 1} />
      {sound === 'rain' && <Rainfall isMoving={isMoving} />}
      {sound === 'ocean' && (
        <>
          <Glow color={colors.teal} opacity={0.26} style={styles.horizonGlow} />
          {OCEAN_WAVES.map(shape => (
            <Wave
              key={shape.level}
              {...shape}
              fill={[dusk.hills, night.lake[1]]}
              crestColor={colors.teal}
              isMoving={isMoving}
            />
          ))}
        </>
      )}
      {sound === 'brownNoise' && (
        <>
          <Glow color={sunset.glow} opacity={0.3} style={styles.horizonGlow} />
          {DUNES.map(shape => (
            <Wave
              key={shape.level}
              {...shape}
              fill={[sunset.pines, night.lake[1]]}
              crestColor={sunset.glow}
              isMoving={isMoving}
            />
          ))}
        </>
      )}
    </View>
  );
});
