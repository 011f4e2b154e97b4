import type {NotificationAlert} from '../types';

/** NotificationChannels.kt creates these Android channels. */
export const CHANNEL_IDS: Record<NotificationAlert, string> = {
  chimes: 'alarm_chimes',
  harp: 'alarm_harp',
  beacon: 'alarm_beacon',
  vibration: 'alarm_vibration',
  notice: 'notice',
};
