import {
  ALL_TARGETS,
  APP_TARGET,
  getBuildFilePaths,
  getBuildSettings,
  listFiles,
  readEntitlements,
  readInfoPlist,
  readPlist,
  readText,
} from './iosProjectFiles';

const BUILDS = ALL_TARGETS.flatMap(target => [
  [target, 'Debug'],
  [target, 'Release'],
]);

/** The call that needs each declaration. */
const CALLS_BY_DECLARATION = {
  NSCameraUsageDescription: 'requestCameraPermission(',
  NSMicrophoneUsageDescription: 'requestMicrophonePermission(',
  NSMotionUsageDescription: 'useAnimatedSensor(',
  'com.apple.developer.family-controls': 'requestAuthorization(',
  'com.apple.developer.usernotifications.time-sensitive': "'timeSensitive'",
};

it('declares exactly the permissions that the adapters request', () => {
  const adapterSource = listFiles('src/services/native')
    .filter(path => !path.includes('.test.'))
    .map(readText)
    .join('');
  const requested = Object.entries(CALLS_BY_DECLARATION)
    .filter(([, call]) => adapterSource.includes(call))
    .map(([declaration]) => declaration);

  const declared = Object.entries({
    ...readInfoPlist(APP_TARGET),
    ...readEntitlements(APP_TARGET),
  })
    .filter(
      ([key, value]) =>
        value && /UsageDescription$|^com\.apple\.developer/.test(key),
    )
    .map(([key]) => key);

  expect(declared.sort()).toEqual(requested.sort());
});

it('plays audio in the background and has no other background mode', () => {
  expect(readInfoPlist(APP_TARGET).UIBackgroundModes).toEqual(['audio']);
});

describe.each(BUILDS)('%s (%s)', (target, configuration) => {
  it('has the Family Controls entitlement', () => {
    const entitlements = readEntitlements(target, configuration);

    expect(entitlements['com.apple.developer.family-controls']).toBe(true);
  });

  it("is entitled to and opens the app's group", () => {
    const appGroup = `group.${getBuildSettings(APP_TARGET).PRODUCT_BUNDLE_IDENTIFIER}`;

    const entitlements = readEntitlements(target, configuration);
    const infoPlist = readInfoPlist(target, configuration);

    expect(entitlements['com.apple.security.application-groups']).toEqual([
      appGroup,
    ]);
    expect(infoPlist.REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP).toBe(appGroup);
  });
});

it.each(ALL_TARGETS)(
  '%s ships a privacy manifest with the reason for app group defaults',
  target => {
    const manifestPath = getBuildFilePaths(target, 'Resources').find(path =>
      path.endsWith('PrivacyInfo.xcprivacy'),
    );

    expect(readPlist(manifestPath).NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  },
);
