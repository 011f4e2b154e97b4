import {act, render, screen} from '@testing-library/react-native';
import {SensorType, useAnimatedSensor} from 'react-native-reanimated';
import {getDefaultCameraDevice} from 'react-native-vision-camera';
import {createFaceDetectorOutput} from 'react-native-vision-camera-face-detector';
import {FaceCamera} from './FaceCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-face-detector', () => ({
  createFaceDetectorOutput: jest.fn(options => ({options})),
}));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(),
}));

const GRAVITY = {x: 0.1, y: -2.5, z: 9.5};

beforeEach(() => {
  jest.clearAllMocks();
  getDefaultCameraDevice.mockResolvedValue({supportsLowLightBoost: false});
  useAnimatedSensor.mockReturnValue({
    sensor: {get: () => ({...GRAVITY, interfaceOrientation: 0})},
  });
});

async function renderCamera() {
  const props = {isActive: true, onSample: jest.fn(), onUnavailable: jest.fn()};
  render(<FaceCamera {...props} />);
  await act(async () => {});
  return props;
}

const getCameraProps = () => screen.UNSAFE_getByType('Camera').props;
const getDetectorOptions = () => getCameraProps().outputs[0].options;

function buildFace(size, pitchAngle) {
  const bounds = {x: 0, y: 0, width: size, height: size};
  return {bounds, pitchAngle, yawAngle: 5, rollAngle: -3, frameWidth: 720};
}

it('opens the front camera with a fixed orientation', async () => {
  await renderCamera();

  expect(getDefaultCameraDevice).toHaveBeenCalledWith('front');
  expect(getCameraProps().orientationSource).toBe('custom');
});

it('configures the detector to report angles', async () => {
  await renderCamera();

  expect(getDetectorOptions()).toMatchObject({
    performanceMode: 'fast',
    runContours: false,
  });
});

it('reads gravity in device coordinates', async () => {
  await renderCamera();

  expect(useAnimatedSensor).toHaveBeenCalledWith(SensorType.GRAVITY, {
    interval: 100,
    adjustToInterfaceOrientation: false,
  });
});

it.each([
  [true, true],
  [false, undefined],
])('with low-light support %s, passes %s', async (isSupported, expected) => {
  getDefaultCameraDevice.mockResolvedValue({
    supportsLowLightBoost: isSupported,
  });

  await renderCamera();

  expect(getCameraProps().enableLowLightBoost).toBe(expected);
});

it('emits only gravity and the angles of the largest face', async () => {
  const {onSample} = await renderCamera();

  getDetectorOptions().onFacesDetected([buildFace(50, 1), buildFace(300, 12)]);

  expect(onSample.mock.calls).toEqual([
    [{gravity: GRAVITY, face: {pitchAngle: 12, yawAngle: 5, rollAngle: -3}}],
  ]);
});

it('emits a sample without a face', async () => {
  const {onSample} = await renderCamera();

  getDetectorOptions().onFacesDetected([]);

  expect(onSample).toHaveBeenCalledWith({gravity: GRAVITY, face: null});
});

it('creates one detector output across renders', async () => {
  const props = await renderCamera();

  screen.rerender(<FaceCamera {...props} onSample={jest.fn()} />);

  expect(createFaceDetectorOutput).toHaveBeenCalledTimes(1);
});

it('emits to the latest callback', async () => {
  const props = await renderCamera();
  const onSample = jest.fn();
  screen.rerender(<FaceCamera {...props} onSample={onSample} />);

  getDetectorOptions().onFacesDetected([]);

  expect(onSample).toHaveBeenCalledTimes(1);
});

it('stops the camera when it becomes inactive', async () => {
  const props = await renderCamera();

  screen.rerender(<FaceCamera {...props} isActive={false} />);

  expect(getCameraProps().isActive).toBe(false);
});

it('is unavailable without a front camera', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  const {onUnavailable} = await renderCamera();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('is unavailable when the cameras cannot be listed', async () => {
  getDefaultCameraDevice.mockRejectedValue(new Error('CameraX failed'));

  const {onUnavailable} = await renderCamera();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it.each([
  ['camera', getCameraProps],
  ['detector', getDetectorOptions],
])('is unavailable when the %s fails', async (_, getCallbacks) => {
  const {onUnavailable} = await renderCamera();

  getCallbacks().onError(new Error('Failed'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
