import {installNativeModules} from '../../../test/native/installNativeModules';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));

function setUp(platform) {
  return {
    ...installNativeModules(platform),
    keepAwake: jest.requireMock('expo-keep-awake'),
    display: jest.requireActual('./createDisplay').createDisplay(),
  };
}

it.each([
  [true, 'activateKeepAwakeAsync'],
  [false, 'deactivateKeepAwake'],
])('maps setKeepAwake(%s) to %s', (isEnabled, expectedFunction) => {
  const {display, keepAwake} = setUp('ios');

  display.setKeepAwake(isEnabled);

  expect(keepAwake[expectedFunction].mock.calls).toEqual([[]]);
});

it.each([true, false])('passes setShowWhenLocked(%s) to Android', isEnabled => {
  const {display, alarmSupport} = setUp('android');

  display.setShowWhenLocked(isEnabled);

  expect(alarmSupport.setShowWhenLocked).toHaveBeenCalledWith(isEnabled);
});

it('ignores setShowWhenLocked on iOS, which lacks the module', () => {
  const {display} = setUp('ios');

  expect(() => display.setShowWhenLocked(true)).not.toThrow();
});
