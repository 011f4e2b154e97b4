import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SensorType, useAnimatedSensor} from 'react-native-reanimated';
import {
  Camera,
  getDefaultCameraDevice,
  type CameraDevice,
} from 'react-native-vision-camera';
import {
  createFaceDetectorOutput,
  type Face,
} from 'react-native-vision-camera-face-detector';
import type {FaceAngles} from '../../../domain/types';
import type {FaceCameraProps} from '../../types';

const GRAVITY_CONFIG = {interval: 100, adjustToInterfaceOrientation: false};

function getArea({bounds}: Face): number {
  return bounds.width * bounds.height;
}

/** A `Face` is a native object, so only a copy of its angles is returned. */
function getLargestFaceAngles(faces: Face[]): FaceAngles | null {
  const [face] = [...faces].sort((a, b) => getArea(b) - getArea(a));
  if (!face) {
    return null;
  }
  const {pitchAngle, yawAngle, rollAngle} = face;
  return {pitchAngle, yawAngle, rollAngle};
}

export function FrontCamera(props: FaceCameraProps): ReactElement | null {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  const [device, setDevice] = useState<CameraDevice>();
  useEffect(() => {
    const reportUnavailable = (): void => latestProps.current.onUnavailable();
    getDefaultCameraDevice('front').then(
      frontDevice =>
        frontDevice ? setDevice(frontDevice) : reportUnavailable(),
      reportUnavailable,
    );
  }, []);

  const {sensor: gravity} = useAnimatedSensor(
    SensorType.GRAVITY,
    GRAVITY_CONFIG,
  );

  // The library's own hook creates an output on every render, which restarts the camera.
  const [detectorOutput] = useState(() =>
    createFaceDetectorOutput({
      performanceMode: 'fast',
      // With contours the detector reports no angles.
      runContours: false,
      onFacesDetected(faces) {
        const {x, y, z} = gravity.get();
        latestProps.current.onSample({
          gravity: {x, y, z},
          face: getLargestFaceAngles(faces),
        });
      },
      onError: () => latestProps.current.onUnavailable(),
    }),
  );

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[detectorOutput]}
      isActive={props.isActive}
      // Keeps the output in portrait. The default holds a stale rotation while the phone is flat.
      orientationSource="custom"
      // Android's default SurfaceView supports neither overlays nor the screen transition's opacity.
      implementationMode="compatible"
      // An unsupported device throws on `false` too.
      enableLowLightBoost={device.supportsLowLightBoost ? true : undefined}
      onError={() => props.onUnavailable()}
    />
  );
}
