import {getCalendars, getLocales, Weekday} from 'expo-localization';
import {Platform} from 'react-native';
import type {DeviceSettings} from '../types';
import {flushUtcOffsetCache} from './flushUtcOffsetCache';

export function createDeviceSettings(): DeviceSettings {
  let lastTimeZone: string | null = null;

  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',

    getLocaleSettings() {
      const [{languageTag}] = getLocales();
      // The library types these as nullable for the web; both phones always report them.
      const [{uses24hourClock, firstWeekday, timeZone}] = getCalendars();
      if (timeZone !== lastTimeZone) {
        lastTimeZone = timeZone;
        flushUtcOffsetCache();
      }
      return {
        languageTag,
        uses24HourClock: uses24hourClock ?? false,
        firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
        timeZone: timeZone ?? 'UTC',
      };
    },
  };
}
