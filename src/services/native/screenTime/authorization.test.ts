import * as deviceActivity from 'react-native-device-activity';
import {getScreenTimeStatus, requestScreenTime} from './authorization.ios';

jest.mock('react-native-device-activity', () => ({
  AuthorizationStatus: {notDetermined: 0, denied: 1, approved: 2},
  getAuthorizationStatus: jest.fn(),
  pollAuthorizationStatus: jest.fn(),
  requestAuthorization: jest.fn(),
  userDefaultsGet: jest.fn(),
  userDefaultsSet: jest.fn(),
}));

const library = jest.mocked(deviceActivity);
const {notDetermined, denied, approved} = deviceActivity.AuthorizationStatus;

beforeEach(() => {
  jest.resetAllMocks();
  const userDefaults = new Map();
  library.userDefaultsGet.mockImplementation(key => userDefaults.get(key));
  library.userDefaultsSet.mockImplementation((key, value) => {
    userDefaults.set(key, value);
  });
});

it.each([
  [notDetermined, 'undetermined'],
  [denied, 'denied'],
  [approved, 'granted'],
])('reports status %i as %s', async (status, expected) => {
  library.getAuthorizationStatus.mockReturnValue(status);

  expect(await getScreenTimeStatus()).toBe(expected);
});

it('stays granted when iOS briefly reports notDetermined after a relaunch', async () => {
  library.getAuthorizationStatus.mockReturnValue(approved);
  await getScreenTimeStatus();
  library.getAuthorizationStatus.mockReturnValue(notDetermined);
  library.pollAuthorizationStatus.mockResolvedValue(approved);

  expect(await getScreenTimeStatus()).toBe('granted');
});

it('does not poll for a user who never approved', async () => {
  library.getAuthorizationStatus.mockReturnValue(notDetermined);

  await getScreenTimeStatus();
  await getScreenTimeStatus();

  expect(library.pollAuthorizationStatus).not.toHaveBeenCalled();
});

it('requests access for the individual who owns the phone', async () => {
  await requestScreenTime();

  expect(library.requestAuthorization).toHaveBeenCalledWith('individual');
});

it('resolves when the user cancels the prompt', async () => {
  library.requestAuthorization.mockRejectedValue(
    new Error('authorizationCanceled'),
  );

  await expect(requestScreenTime()).resolves.toBeUndefined();
});

it('is unsupported on Android', async () => {
  // The extension selects the file that Metro bundles for Android.
  const android = jest.requireActual('./authorization.ts');

  expect(await android.getScreenTimeStatus()).toBe('unsupported');
});
