import type {ComponentType, ReactElement} from 'react';
import type {FaceCameraProps} from '../../../src/services/types';
import type {Simulator} from '../phone/createSimulator';
import {useSimulatorUpdates} from '../useSimulatorUpdates';

/** Draws the posture that `SampleSource` reports: a sleeper, on a pillow when lying. */
export function createFaceCamera(
  simulator: Pick<Simulator, 'phone' | 'changes'>,
  SampleSource: ComponentType<FaceCameraProps>,
): ComponentType<FaceCameraProps> {
  return function FaceCamera(props): ReactElement {
    useSimulatorUpdates(simulator);
    const {posture, condition} = simulator.phone.camera;
    return (
      <div className="camera-feed" data-posture={posture} aria-hidden>
        <SampleSource {...props} />
        {props.isActive && condition === 'working' && (
          <svg viewBox="0 0 300 400">
            <rect
              className="pillow"
              x="-20"
              y="40"
              width="340"
              height="270"
              rx="70"
              fill="#6f6470"
            />
            <g className="sleeper">
              <path
                d="M-40 900V400c0-70 90-92 190-92s190 22 190 92v500z"
                fill="#35506b"
              />
              <path d="M122 250h56v62a28 24 0 0 1-56 0z" fill="#a06e52" />
              <ellipse cx="150" cy="168" rx="78" ry="88" fill="#2b1d1f" />
              <ellipse cx="150" cy="192" rx="64" ry="82" fill="#bd8865" />
              <path
                d="M82 178c0-60 30-80 68-80s68 20 68 80c-14-16-24-32-28-46-26 22-70 30-108 46z"
                fill="#2b1d1f"
              />
              <path
                className="features"
                d="M112 192q12 9 24 0M164 192q12 9 24 0M146 220q4 4 8 0M134 240q16 11 32 0"
                fill="none"
                stroke="#4a2c25"
                strokeWidth="3.5"
                strokeLinecap="round"
              />
            </g>
          </svg>
        )}
      </div>
    );
  };
}
