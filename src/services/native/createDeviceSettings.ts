import {getCalendars, getLocales, Weekday} from 'expo-localization';
import {Platform} from 'react-native';
import type {DeviceSettings} from '../types';

export function createDeviceSettings(): DeviceSettings {
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',

    getLocaleSettings() {
      const [{languageTag}] = getLocales();
      // The library types these as nullable for the web; both phones always report them.
      const [{uses24hourClock, firstWeekday, timeZone}] = getCalendars();
      return {
        languageTag,
        uses24HourClock: uses24hourClock ?? false,
        firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
        timeZone: timeZone ?? 'UTC',
      };
    },
  };
}
