import {addDays} from '../../src/domain/localDate';
import type {
  NightOverride,
  Settings,
  WindDownType,
} from '../../src/domain/types';
import {
  buildHistory,
  buildLockSelection,
  buildSchedule,
} from '../../test/builders';
import {FRESH_INSTALL_PERMISSIONS} from '../../test/fakes/createFakePermissions';
import {
  buildAccount,
  buildFreeState,
  buildLockedNight,
  buildMixedHistory,
  buildPremiumState,
  buildRingingNight,
} from './states';
import type {Scenario} from './types';

const WEEK_SCHEDULES = [
  buildSchedule({days: [0, 1, 2, 3, 4], defaultWindDown: 'bodyScan'}),
  buildSchedule({
    id: 'friday',
    time: '00:30',
    days: [5],
    defaultWindDown: 'sounds',
  }),
  buildSchedule({id: 'saturday', time: '23:45', days: [6], active: false}),
];

function defineOverrideScenario(
  label: string,
  changes: Partial<NightOverride>,
): Scenario {
  return {
    label,
    buildState: date =>
      buildFreeState(date, {
        overrides: {
          items: [{date, scheduleId: buildSchedule().id, ...changes}],
          pause: null,
        },
      }),
  };
}

function definePremiumAlarmScenario(
  label: string,
  windDown: WindDownType,
  settings?: Partial<Settings>,
): Scenario {
  return {
    label,
    time: '22:36',
    buildState: today =>
      buildPremiumState(today, {
        settings,
        inProgress: [buildRingingNight(today, {windDown})],
      }),
  };
}

export const SCENARIOS = {
  'fresh-install': {
    label: 'Fresh install',
    permissions: FRESH_INSTALL_PERMISSIONS,
  },
  'no-bedtime': {
    label: 'No bedtime set',
    buildState: today => buildFreeState(today, {schedules: [], history: []}),
  },
  free: {label: 'Free, 10 nights', buildState: buildFreeState},
  ringing: {
    label: 'Free, alarm ringing',
    time: '22:41',
    buildState: today =>
      buildFreeState(today, {inProgress: [buildRingingNight(today)]}),
  },
  moved: defineOverrideScenario('Free, tonight moved', {shiftMinutes: 45}),
  skipped: defineOverrideScenario('Free, tonight skipped', {skipped: true}),
  paused: {
    label: 'Free, paused for a week',
    buildState: today =>
      buildFreeState(today, {
        overrides: {
          items: [],
          pause: {firstDate: today, lastDate: addDays(today, 6)},
        },
      }),
  },
  'bedtime-off': {
    label: 'Free, bedtime turned off',
    buildState: today =>
      buildFreeState(today, {schedules: [buildSchedule({active: false})]}),
  },
  'broken-streak': {
    label: 'Free, last night missed',
    time: '08:02',
    buildState: today =>
      buildFreeState(today, {
        history: buildHistory(5, addDays(today, -1), index =>
          index === 4 ? {state: 'missed'} : {},
        ),
      }),
  },
  premium: {label: 'Premium, 45 nights', buildState: buildPremiumState},
  'premium-schedules': {
    label: 'Premium, three bedtimes',
    buildState: today => buildPremiumState(today, {schedules: WEEK_SCHEDULES}),
  },
  'premium-no-apps': {
    label: 'Premium, no apps chosen',
    permissions: {screenTime: 'undetermined'},
    buildState: today => buildPremiumState(today, {lockSelection: null}),
  },
  'premium-short-lock': {
    label: 'Premium, 60-minute lock',
    buildState: today =>
      buildPremiumState(today, {schedules: [buildSchedule({lockMinutes: 60})]}),
  },
  'premium-locked': {
    label: 'Premium, apps locked now',
    time: '23:20',
    buildState: today =>
      buildPremiumState(today, {
        history: [...buildMixedHistory(45, today), buildLockedNight(today)],
      }),
  },
  'premium-too-many-apps': {
    label: 'Premium, 51 apps chosen',
    buildState: today =>
      buildPremiumState(today, {
        lockSelection: buildLockSelection({
          token: '51 other apps',
          appCount: 51,
        }),
      }),
  },
  'ringing-body-scan': definePremiumAlarmScenario(
    'Premium, ringing: body scan',
    'bodyScan',
  ),
  'ringing-muscle-relax': definePremiumAlarmScenario(
    'Premium, ringing: muscles',
    'muscleRelax',
  ),
  'ringing-sounds': definePremiumAlarmScenario(
    'Premium, ringing: rain',
    'sounds',
  ),
  'ringing-ocean': definePremiumAlarmScenario(
    'Premium, ringing: ocean',
    'sounds',
    {sleepSound: 'ocean'},
  ),
  'ringing-brown-noise': definePremiumAlarmScenario(
    'Premium, ringing: brown noise',
    'sounds',
    {sleepSound: 'brownNoise'},
  ),
  'ringing-quiet': definePremiumAlarmScenario(
    'Premium, ringing: quiet mode',
    'breathing',
    {quietMode: true},
  ),
  milestone: {
    label: 'Premium, new milestone',
    time: '08:02',
    buildState(today) {
      const state = buildPremiumState(today, {
        history: buildHistory(7, addDays(today, -1)),
      });
      return {
        ...state,
        milestones: state.milestones.filter(({kind}) => kind !== 'streak7'),
      };
    },
  },
  'ten-years': {
    label: 'Premium, ten years of nights',
    buildState: today =>
      buildPremiumState(today, {history: buildMixedHistory(3650, today)}),
  },
  lapsed: {
    label: 'Premium has ended',
    buildState: today =>
      buildPremiumState(today, {
        account: buildAccount(today, -2),
        schedules: WEEK_SCHEDULES,
      }),
  },
  'permissions-denied': {
    label: 'Permissions denied',
    permissions: {
      notifications: 'denied',
      camera: 'denied',
      screenTime: 'denied',
    },
    buildState: buildPremiumState,
  },
  'storage-slow': {
    label: 'Storage is slow',
    buildState: buildFreeState,
    preparePhone({storage}) {
      storage.latencyMs = 4000;
    },
  },
  'storage-unreadable': {
    label: 'Storage cannot be read',
    buildState: buildFreeState,
    preparePhone({storage}) {
      storage.failsReads = true;
    },
  },
  'storage-corrupt': {
    label: 'Storage is corrupt',
    buildState: buildFreeState,
    preparePhone({storage}) {
      storage.rows.forEach((value, key) =>
        storage.rows.set(key, value.slice(0, -20)),
      );
    },
  },
  'storage-newer-format': {
    label: 'Storage is from a newer version',
    buildState: buildFreeState,
    preparePhone({storage}) {
      storage.rows.forEach((_, key) =>
        storage.rows.set(key, JSON.stringify({formatVersion: 99})),
      );
    },
  },
  'storage-full': {
    label: 'Storage cannot be written',
    buildState: buildFreeState,
    preparePhone({storage}) {
      storage.failsWrites = true;
    },
  },
  'scheduling-fails': {
    label: 'Alarms cannot be scheduled',
    buildState: buildFreeState,
    preparePhone({notifier}) {
      notifier.failsScheduling = true;
    },
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
