import {buildPersistedState} from '../builders';
import {serializeState} from '../serializeState';
import {installNativeModules} from './installNativeModules';

// These tests run the app on its real adapters. Only libraries are mocked.

/** Called with a library's name when that library is evaluated. */
const mockOnEvaluated = jest.fn();
jest.mock('firebase/app', () => mockOnEvaluated('firebase'));
jest.mock('firebase/auth', () => mockOnEvaluated('firebase'));
jest.mock('firebase/firestore/lite', () => mockOnEvaluated('firebase'));
jest.mock('firebase/functions', () => mockOnEvaluated('firebase'));
jest.mock('react-native-track-player', () => mockOnEvaluated('player'));
jest.mock('react-native-tts', () => mockOnEvaluated('speech'));
jest.mock('react-native-vision-camera-face-detector', () =>
  mockOnEvaluated('faceDetector'),
);
jest.mock('react-native-vision-camera', () => {
  mockOnEvaluated('camera');
  return {VisionCamera: {cameraPermissionStatus: 'authorized'}};
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@sentry/react', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-localization', () => ({
  Weekday: {SUNDAY: 1},
  getLocales: () => [{languageTag: 'en-GB'}],
  getCalendars: () => [{timeZone: 'Europe/London'}],
}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-modal-datetime-picker', () => ({}));
// Jest resolves the .ios files on both platforms.
jest.mock('react-native-device-activity', () => ({
  AuthorizationStatus: {},
  getActivities: () => [],
  resetBlocks: () => {},
  userDefaultsSet: () => {},
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const DELIVERED_EVENT = {type: 3, detail: {notification: {id: 'ring-1'}}};

beforeEach(() => {
  mockOnEvaluated.mockReset();
  jest.useFakeTimers({now: new Date('2027-01-11T18:00:00Z')});
});
afterEach(() => jest.useRealTimers());

/** Starts a process for a signed-out user who has a schedule. */
async function launchApp(appState) {
  const native = installNativeModules('android');
  native.reactNative.AppState.currentState = appState;
  await jest
    .requireMock('@react-native-async-storage/async-storage')
    .multiSet(serializeState(buildPersistedState()));

  const services = jest
    .requireActual('../../src/services/native/createNativeServices')
    .createNativeServices();
  // Any call to the account would evaluate Firebase in a build that has a project.
  for (const method of Object.keys(services.account)) {
    services.account[method] = async () => mockOnEvaluated('firebase');
  }
  const App = jest.requireActual('../../src/createApp').createApp(services);
  return {...native, App};
}

it('schedules the alarms from a headless task', async () => {
  const {runHeadlessTask, notifee} = await launchApp('background');

  await runHeadlessTask(DELIVERED_EVENT);

  const timestamps = notifee.createTriggerNotification.mock.calls.map(
    ([, trigger]) => trigger.timestamp,
  );
  expect(timestamps).toContain(Date.parse('2027-01-11T22:30:00Z'));
});

it('evaluates no deferred library in a headless task', async () => {
  const {runHeadlessTask} = await launchApp('background');

  await runHeadlessTask(DELIVERED_EVENT);

  expect(mockOnEvaluated).not.toHaveBeenCalled();
});

it('evaluates only the camera, for its permission, and only after Home is shown', async () => {
  const {App} = await launchApp('active');
  const {createElement} = jest.requireActual('react');
  const testing = jest.requireActual('@testing-library/react-native/pure');
  const evaluations = [];
  mockOnEvaluated.mockImplementation(library => {
    const isHomeShown = testing.screen.queryByText('Bedtime in') !== null;
    evaluations.push({library, isHomeShown});
  });
  const countBeforeRender = mockOnEvaluated.mock.calls.length;

  testing.render(createElement(App));
  await testing.screen.findByText('Bedtime in');
  await testing.act(() => jest.advanceTimersByTimeAsync(1000));
  testing.cleanup();

  expect(countBeforeRender).toBe(0);
  expect(evaluations).toEqual([{library: 'camera', isHomeShown: true}]);
});
