import type {ReactElement} from 'react';
import type {FaceCameraProps} from '../../types';

type FrontCameraModule = typeof import('./FrontCamera');

export function FaceCamera(props: FaceCameraProps): ReactElement {
  // Evaluating the camera and detector libraries creates native objects, which a launch does not need.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const {FrontCamera}: FrontCameraModule = require('./FrontCamera');
  return <FrontCamera {...props} />;
}
