import {getCalendars} from 'expo-localization';
import {Platform} from 'react-native';
import {createDeviceSettings} from './createDeviceSettings';

jest.mock('expo-localization', () => ({
  Weekday: {SUNDAY: 1},
  getLocales: () => [{languageTag: 'en-GB'}, {languageTag: 'de-DE'}],
  getCalendars: jest.fn(),
}));

const LONDON_CALENDAR = {
  uses24hourClock: true,
  firstWeekday: 2,
  timeZone: 'Europe/London',
};

afterEach(() => jest.restoreAllMocks());

it.each(['ios', 'android'])('reports the platform %s', platform => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createDeviceSettings().platform).toBe(platform);
});

it('returns the preferred locale, with weekdays counted from 0', () => {
  getCalendars.mockReturnValue([LONDON_CALENDAR]);

  expect(createDeviceSettings().getLocaleSettings()).toEqual({
    languageTag: 'en-GB',
    uses24HourClock: true,
    firstWeekday: 1,
    timeZone: 'Europe/London',
  });
});

it('reads a changed time zone without being created again', () => {
  getCalendars.mockReturnValue([LONDON_CALENDAR]);
  const deviceSettings = createDeviceSettings();
  deviceSettings.getLocaleSettings();

  getCalendars.mockReturnValue([{...LONDON_CALENDAR, timeZone: 'Asia/Tokyo'}]);

  expect(deviceSettings.getLocaleSettings().timeZone).toBe('Asia/Tokyo');
});

it.each([
  ['Asia/Tokyo', true],
  ['Europe/London', false],
])(
  'after London, the zone %s flushes the UTC offset cache: %s',
  (timeZone, expected) => {
    getCalendars.mockReturnValue([LONDON_CALENDAR]);
    const deviceSettings = createDeviceSettings();
    deviceSettings.getLocaleSettings();
    getCalendars.mockReturnValue([{...LONDON_CALENDAR, timeZone}]);
    const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');

    deviceSettings.getLocaleSettings();

    expect(getOffset.mock.calls.length > 0).toBe(expected);
  },
);
