/** An instant in `Date.prototype.toISOString` format, so string order is time order. */
export type IsoInstant = string;

/** A local calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;

export const WIND_DOWN_TYPES = [
  'breathing',
  'bodyScan',
  'muscleRelax',
  'sounds',
] as const;
export type WindDownType = (typeof WIND_DOWN_TYPES)[number];

export interface Schedule {
  id: string;
  /** Local wall time, `HH:MM`. */
  time: string;
  /** Weekdays of the night, not of the ring. 0 is Sunday. */
  days: number[];
  defaultWindDown: WindDownType;
  lockMinutes: number;
  snoozeMinutes: number;
  active: boolean;
  createdAt: IsoInstant;
}

/** Changes that apply to one night of one schedule. */
export interface NightOverride {
  date: LocalDate;
  scheduleId: string;
  windDown?: WindDownType;
  /** Offset from the schedule's time; negative is earlier. */
  shiftMinutes?: number;
  skipped?: boolean;
}

/** An inclusive range of night dates on which no schedule rings. */
export interface Pause {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export const NIGHT_STATES = [
  'pending',
  'ringing',
  'inBed',
  'windingDown',
  'done',
  'missed',
  'skipped',
  'paused',
] as const;
export type NightState = (typeof NIGHT_STATES)[number];

export const CHECK_METHODS = ['camera', 'manual', 'none'] as const;
export type CheckMethod = (typeof CHECK_METHODS)[number];

export interface Night {
  id: string;
  date: LocalDate;
  scheduleId: string;
  scheduledAt: IsoInstant;
  /** UTC offset at `scheduledAt`, so the night keeps its local times in another zone. */
  utcOffsetMinutes: number;
  snoozeMinutes: number;
  alarmRepeats: number;
  inBedAt: IsoInstant | null;
  lateMinutes: number;
  checkMethod: CheckMethod;
  windDown: WindDownType | null;
  windDownCompleted: boolean;
  lockStart: IsoInstant | null;
  lockEnd: IsoInstant | null;
  /** Set when an emergency unlock ended the lock. */
  unlockedAt: IsoInstant | null;
  state: NightState;
}

export interface LockSelection {
  id: string;
  /** Opaque system data. */
  token: string;
  appCount: number;
  categoryCount: number;
}

export const MILESTONE_KINDS = [
  'streak3',
  'streak7',
  'nights10',
  'streak30',
  'nights50',
] as const;
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];

export interface Milestone {
  id: string;
  kind: MilestoneKind;
  earnedAt: IsoInstant;
  celebrated: boolean;
}

export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface Entitlement {
  userId: string | null;
  premium: boolean;
  plan: PlanId | null;
  expiresAt: IsoInstant | null;
  lastVerifiedAt: IsoInstant;
}

export interface AccountUser {
  id: string;
  email: string;
}

export const ALARM_SOUNDS = ['chimes', 'harp', 'beacon'] as const;
export type AlarmSound = (typeof ALARM_SOUNDS)[number];

export const SLEEP_SOUNDS = ['rain', 'ocean', 'brownNoise'] as const;
export type SleepSound = (typeof SLEEP_SOUNDS)[number];

export interface Settings {
  alarmSound: AlarmSound;
  voiceCues: boolean;
  onboarded: boolean;
  quietMode: boolean;
  /** 0 disables the advance notice. */
  advanceNoticeMinutes: number;
  breathingMinutes: number;
  sleepSound: SleepSound;
  soundTimerMinutes: number;
  /** The schedule that a free user chose to keep; null means the oldest active one. */
  freeScheduleId: string | null;
}

export type PhonePlatform = 'ios' | 'android';

export interface LocaleSettings {
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** IANA name. */
  timeZone: string;
}

/** System settings that can stop the alarm, most severe first. */
export const ALARM_PERMISSIONS = [
  'notifications',
  'exactAlarms', // Android
  'alarmChannel', // Android
  'notificationSound', // iOS
  'fullScreenAlarm', // Android
  'batteryExemption', // Android
] as const;
export type AlarmPermission = (typeof ALARM_PERMISSIONS)[number];
export type PermissionKind = AlarmPermission | 'camera' | 'screenTime';

export type PermissionStatus =
  'undetermined' | 'granted' | 'denied' | 'unsupported';

/** Gravity in m/s² in device coordinates; the screen facing down is z = +9.81. */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

/** Head angles in degrees, relative to the camera. */
export interface FaceAngles {
  pitchAngle: number;
  yawAngle: number;
  rollAngle: number;
}

export interface PostureSample {
  gravity: Gravity;
  face: FaceAngles | null;
}

export interface LockWindow {
  startAt: IsoInstant;
  endAt: IsoInstant;
}

/** A daily Screen Time activity. Its start and end make the system re-evaluate the stored windows. */
export interface LockActivity {
  /** `lock-HHMM-HHMM`: fixed length, so no name is a prefix of another. */
  name: string;
  start: {hour: number; minute: number};
  end: {hour: number; minute: number};
}
