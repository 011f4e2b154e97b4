import {z} from 'zod/v3';
import {WALL_TIME_PATTERN} from '../../domain/scheduleForm';
import {
  ALARM_SOUNDS,
  MILESTONE_KINDS,
  type Night,
  NIGHT_STATES,
  PLAN_IDS,
  SLEEP_SOUNDS,
  WIND_DOWN_TYPES,
} from '../../domain/types';

const instant = z.string().datetime();
const localDate = z.string().date();
const windDown = z.enum(WIND_DOWN_TYPES);

function isNight(value: Partial<Night> | null): boolean {
  return (
    typeof value?.id === 'string' &&
    typeof value.date === 'string' &&
    typeof value.scheduledAt === 'string' &&
    value.state !== undefined &&
    NIGHT_STATES.includes(value.state)
  );
}

// A field-by-field schema would make launch time grow with the number of nights.
const nights = z.custom<Night[]>(
  value => Array.isArray(value) && value.every(isNight),
);

export const versionedRowSchema = z.object({formatVersion: z.number().int()});

export const yearRowSchema = z.object({nights});

export const mainRowSchema = z.object({
  schedules: z.array(
    z.object({
      id: z.string(),
      time: z.string().regex(WALL_TIME_PATTERN),
      days: z.array(z.number()),
      defaultWindDown: windDown,
      lockMinutes: z.number().positive(),
      snoozeMinutes: z.number().positive(),
      active: z.boolean(),
      createdAt: instant,
    }),
  ),
  overrides: z.object({
    items: z.array(
      z.object({
        date: localDate,
        scheduleId: z.string(),
        windDown: windDown.optional(),
        shiftMinutes: z.number().optional(),
        skipped: z.boolean().optional(),
      }),
    ),
    pause: z.object({firstDate: localDate, lastDate: localDate}).nullable(),
  }),
  nights: z.object({upcoming: nights, inProgress: nights}),
  settings: z.object({
    alarmSound: z.enum(ALARM_SOUNDS),
    voiceCues: z.boolean(),
    onboarded: z.boolean(),
    quietMode: z.boolean(),
    advanceNoticeMinutes: z.number(),
    breathingMinutes: z.number(),
    sleepSound: z.enum(SLEEP_SOUNDS),
    soundTimerMinutes: z.number(),
    freeScheduleId: z.string().nullable(),
  }),
  lockSelection: z
    .object({
      id: z.string(),
      token: z.string(),
      appCount: z.number(),
      categoryCount: z.number(),
    })
    .nullable(),
  milestones: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(MILESTONE_KINDS),
      earnedAt: instant,
      celebrated: z.boolean(),
    }),
  ),
  account: z.object({
    user: z.object({id: z.string(), email: z.string()}).nullable(),
    entitlement: z
      .object({
        userId: z.string().nullable(),
        premium: z.boolean(),
        plan: z.enum(PLAN_IDS).nullable(),
        expiresAt: instant.nullable(),
        lastVerifiedAt: instant,
      })
      .nullable(),
    pendingReceipts: z.array(z.string()),
  }),
  testRun: z.object({ringAt: instant, isAlarmOver: z.boolean()}).nullable(),
});
