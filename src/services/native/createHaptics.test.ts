import {NativeModules} from 'react-native';

const nativeHaptics = {trigger: jest.fn(), triggerPattern: jest.fn()};
NativeModules.RNHapticFeedback = nativeHaptics;
const haptics = jest.requireActual('./createHaptics').createHaptics();

it.each([
  ['selection', 'selection'],
  ['impact', 'impactHeavy'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s, within the system settings', (pattern, expectedType) => {
  haptics.trigger(pattern);

  expect(nativeHaptics.trigger).toHaveBeenLastCalledWith(
    expectedType,
    expect.objectContaining({ignoreAndroidSystemSettings: false}),
  );
});

it.each([
  ['inhale', ['transient', 'transient', 'transient']],
  ['exhale', ['continuous']],
])('gives %s its own rhythm', (pattern, expectedTypes) => {
  haptics.trigger(pattern);

  const [events] = nativeHaptics.triggerPattern.mock.lastCall;
  expect(events.map(event => event.type)).toEqual(expectedTypes);
});

it("paces breathing in Android's silent ringer mode", () => {
  haptics.trigger('inhale');

  const [, options] = nativeHaptics.triggerPattern.mock.lastCall;
  expect(options.ignoreAndroidSystemSettings).toBe(true);
});
