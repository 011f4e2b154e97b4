import {installNativeModules} from '../../../../test/native/installNativeModules';

const mockCamera = {
  isEvaluated: false,
  cameraPermissionStatus: 'not-determined',
  requestCameraPermission: jest.fn(),
};
jest.mock('react-native-vision-camera', () => {
  mockCamera.isEvaluated = true;
  return {VisionCamera: mockCamera};
});

const mockRequestAuthorization = jest.fn();
jest.mock('react-native-device-activity', () => ({
  AuthorizationStatus: {notDetermined: 0, denied: 1, approved: 2},
  getAuthorizationStatus: () => 2,
  requestAuthorization: mockRequestAuthorization,
  userDefaultsGet: jest.fn(),
  userDefaultsSet: jest.fn(),
}));

function setUp(platform) {
  jest.clearAllMocks();
  mockCamera.isEvaluated = false;
  const native = installNativeModules(platform);
  const {Linking, PermissionsAndroid} = native.reactNative;
  return {
    ...native,
    openAppSettings: Linking.openSettings,
    requestAndroidPermission: jest.spyOn(PermissionsAndroid, 'request'),
    permissions: jest.requireActual('./createPermissions').createPermissions(),
  };
}

it.each([
  ['android', 'notificationSound'],
  ['android', 'screenTime'],
  ['ios', 'exactAlarms'],
  ['ios', 'alarmChannel'],
  ['ios', 'fullScreenAlarm'],
  ['ios', 'batteryExemption'],
])('reports that %s has no %s permission', async (platform, kind) => {
  const {permissions} = setUp(platform);

  expect(await permissions.getStatus(kind)).toBe('unsupported');
});

it.each([
  ['android', 'notifications'],
  ['android', 'exactAlarms'],
  ['android', 'alarmChannel'],
  ['android', 'fullScreenAlarm'],
  ['android', 'batteryExemption'],
  ['ios', 'notifications'],
  ['ios', 'notificationSound'],
  ['ios', 'screenTime'],
])('reports on %s that %s is granted', async (platform, kind) => {
  const {permissions} = setUp(platform);

  expect(await permissions.getStatus(kind)).toBe('granted');
});

describe('camera', () => {
  it('is not evaluated for another permission', async () => {
    const {permissions} = setUp('android');

    await permissions.getStatus('notifications');

    expect(mockCamera.isEvaluated).toBe(false);
  });

  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps %s to %s', async (libraryStatus, expected) => {
    const {permissions} = setUp('ios');
    mockCamera.cameraPermissionStatus = libraryStatus;

    expect(await permissions.getStatus('camera')).toBe(expected);
  });

  it('shows the prompt while it is undetermined', async () => {
    const {permissions} = setUp('ios');
    mockCamera.cameraPermissionStatus = 'not-determined';

    await permissions.request('camera');

    expect(mockCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
  });

  it('opens the settings once it is denied', async () => {
    const {permissions, openAppSettings} = setUp('ios');
    mockCamera.cameraPermissionStatus = 'denied';

    await permissions.request('camera');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  it.each([
    [-1, 'undetermined'],
    [0, 'denied'],
  ])('maps authorization %i to %s', async (authorizationStatus, expected) => {
    const {permissions, notifee} = setUp('ios');
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});

    expect(await permissions.getStatus('notifications')).toBe(expected);
  });

  it('asks for alerts and sound', async () => {
    const {permissions, notifee} = setUp('ios');

    await permissions.request('notifications');

    expect(notifee.requestPermission).toHaveBeenCalledWith(
      expect.objectContaining({alert: true, sound: true, provisional: false}),
    );
  });

  it('opens the settings once notifications are denied', async () => {
    const {permissions, notifee, openAppSettings} = setUp('ios');
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus: 0});

    await permissions.request('notifications');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('reports that notification sounds are off', async () => {
    const {permissions, notifee} = setUp('ios');
    notifee.getNotificationSettings.mockResolvedValue({ios: {sound: 0}});

    expect(await permissions.getStatus('notificationSound')).toBe('denied');
  });

  it('shows the Screen Time prompt', async () => {
    const {permissions} = setUp('ios');

    await permissions.request('screenTime');

    expect(mockRequestAuthorization).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  it.each([
    ['granted', 0],
    ['denied', 0],
    ['never_ask_again', 1],
  ])(
    'after the notification prompt returns %s, opens the settings %i times',
    async (result, expectedCount) => {
      const {permissions, notifee, requestAndroidPermission} = setUp('android');
      notifee.getNotificationSettings.mockResolvedValue({
        authorizationStatus: 0,
      });
      requestAndroidPermission.mockResolvedValue(result);

      await permissions.request('notifications');

      expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(
        expectedCount,
      );
    },
  );

  it('requests nothing when notifications are already enabled', async () => {
    const {permissions, requestAndroidPermission} = setUp('android');

    await permissions.request('notifications');

    expect(requestAndroidPermission).not.toHaveBeenCalled();
  });

  it('reports that exact alarms are denied', async () => {
    const {permissions, notifee} = setUp('android');
    notifee.getNotificationSettings.mockResolvedValue({android: {alarm: 0}});

    expect(await permissions.getStatus('exactAlarms')).toBe('denied');
  });

  it('opens the setting of a permission that has no prompt', async () => {
    const {permissions, notifee} = setUp('android');

    await permissions.request('exactAlarms');

    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a blocked alarm channel', 'denied', 'alarm_harp', 0],
    ['an alarm channel set to silent', 'denied', 'alarm_harp', 2],
    ['an unchanged alarm channel', 'granted', 'alarm_harp', 4],
    ['a blocked notice channel', 'granted', 'notice', 0],
  ])('reports %s as %s', async (_, expected, id, importance) => {
    const {permissions, notifee} = setUp('android');
    notifee.getChannels.mockResolvedValue([{id, importance}]);

    expect(await permissions.getStatus('alarmChannel')).toBe(expected);
  });

  it('opens the settings of the blocked channel', async () => {
    const {permissions, notifee} = setUp('android');
    notifee.getChannels.mockResolvedValue([
      {id: 'alarm_chimes', importance: 4},
      {id: 'alarm_harp', importance: 0},
    ]);

    await permissions.openSettings('alarmChannel');

    expect(notifee.openNotificationSettings).toHaveBeenCalledWith('alarm_harp');
  });

  it('reports that full-screen intents are denied', async () => {
    const {permissions, alarmSupport} = setUp('android');
    alarmSupport.canUseFullScreenIntent.mockReturnValue(false);

    expect(await permissions.getStatus('fullScreenAlarm')).toBe('denied');
  });

  it('opens the full-screen intent setting', async () => {
    const {permissions, alarmSupport} = setUp('android');

    await permissions.openSettings('fullScreenAlarm');

    expect(alarmSupport.openFullScreenIntentSettings).toHaveBeenCalledTimes(1);
  });

  it('reports that the battery is optimized', async () => {
    const {permissions, notifee} = setUp('android');
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(true);

    expect(await permissions.getStatus('batteryExemption')).toBe('denied');
  });

  it.each([
    [true, 'BatteryActivity', 'openBatteryOptimizationSettings'],
    [false, 'BatteryActivity', 'openPowerManagerSettings'],
    [false, null, 'openBatteryOptimizationSettings'],
  ])(
    'with optimization %s and vendor activity %s, calls %s',
    async (isOptimized, activity, expectedMethod) => {
      const {permissions, notifee} = setUp('android');
      notifee.isBatteryOptimizationEnabled.mockResolvedValue(isOptimized);
      notifee.getPowerManagerInfo.mockResolvedValue({activity});

      await permissions.openSettings('batteryExemption');

      expect(notifee[expectedMethod]).toHaveBeenCalledTimes(1);
    },
  );
});
