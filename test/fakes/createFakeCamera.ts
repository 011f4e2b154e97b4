import {type ComponentType, useEffect, useEffectEvent} from 'react';
import type {PostureSample} from '../../src/domain/types';
import type {Clock, FaceCameraProps} from '../../src/services/types';

const SAMPLE_INTERVAL_MS = 100;

const LEVEL_FACE = {pitchAngle: 0, yawAngle: 0, rollAngle: 0};
const SCREEN_DOWN = {x: 0, y: 0, z: 9.81};

export const POSTURE_SAMPLES = {
  lying: {gravity: SCREEN_DOWN, face: LEVEL_FACE},
  lyingOnSide: {gravity: {x: 9.66, y: -1.7, z: 0}, face: LEVEL_FACE},
  upright: {gravity: {x: 0, y: -9.81, z: 0}, face: LEVEL_FACE},
  facingDown: {gravity: {x: 0, y: 0, z: -9.81}, face: LEVEL_FACE},
  faceMisaligned: {gravity: SCREEN_DOWN, face: {...LEVEL_FACE, yawAngle: 55}},
  noFace: {gravity: SCREEN_DOWN, face: null},
  gravityUnavailable: {gravity: {x: 0, y: 0, z: 0}, face: LEVEL_FACE},
} satisfies Record<string, PostureSample>;

export type Posture = keyof typeof POSTURE_SAMPLES;

export interface FakeCamera {
  /** What the camera sees. The default is `upright`. */
  posture: Posture;
  /** A `failing` camera reports itself unavailable; a `stalled` one never calls back. */
  condition: 'working' | 'failing' | 'stalled';
  /** Whether a mounted view is capturing. */
  isActive: boolean;
  /** Returns a view that draws nothing and emits a sample every 100 ms of `clock`. */
  createView(clock: Clock): ComponentType<FaceCameraProps>;
}

export function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = {
    posture: 'upright',
    condition: 'working',
    isActive: false,
    createView: clock =>
      function FaceCamera({isActive, onSample, onUnavailable}): null {
        const emitSample = useEffectEvent(() => {
          if (camera.condition === 'working') {
            onSample(POSTURE_SAMPLES[camera.posture]);
          } else if (camera.condition === 'failing') {
            onUnavailable();
          }
        });

        useEffect(() => {
          if (!isActive) {
            return undefined;
          }
          function captureFrame(): void {
            cancelTimer = clock.setTimer(captureFrame, SAMPLE_INTERVAL_MS);
            emitSample();
          }
          let cancelTimer = clock.setTimer(captureFrame, SAMPLE_INTERVAL_MS);
          camera.isActive = true;
          return () => {
            cancelTimer();
            camera.isActive = false;
          };
        }, [isActive]);

        return null;
      },
  };
  return camera;
}
