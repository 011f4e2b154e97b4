import type {ReactElement} from 'react';
import type {FaceCameraProps} from '../../types';

/** Evaluates the camera and detector libraries, which create native objects that a launch does not need. */
function loadFrontCamera(): typeof import('./FrontCamera') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./FrontCamera');
}

export function FaceCamera(props: FaceCameraProps): ReactElement {
  const {FrontCamera} = loadFrontCamera();
  return <FrontCamera {...props} />;
}
