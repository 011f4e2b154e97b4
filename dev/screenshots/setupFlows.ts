import type {ScenarioName} from '../scenarios/scenarios';
import type {Flow} from './flow';

const BEDTIME_CHIP = /^Tonight, /;

/** Scenarios whose first screen is a state of its own. */
const LAUNCH_SCENARIOS: ScenarioName[] = [
  'moved',
  'skipped',
  'paused',
  'bedtime-off',
  'lapsed',
  'permissions-denied',
  'premium-too-many-apps',
  'scheduling-fails',
  'storage-unreadable',
  'storage-newer-format',
  'storage-full',
];

export const SETUP_FLOWS: Flow[] = [
  ...LAUNCH_SCENARIOS.map((scenario): Flow => ({
    name: 'launch',
    scenario,
    run: ({capture}) => capture(scenario),
  })),
  {
    name: 'launch',
    scenario: 'storage-slow',
    async run({advanceSeconds, capture}) {
      await capture('loading');
      await advanceSeconds(3);
      await capture('storage-slow');
    },
  },
  {
    name: 'launch',
    scenario: 'storage-corrupt',
    async run({capture, tap}) {
      await capture('storage-corrupt');
      await tap('Continue without it');
      await capture('storage-corrupt-confirm');
    },
  },
  {
    name: 'onboarding',
    scenario: 'fresh-install',
    async run({capture, tap}) {
      await capture('welcome');
      await tap('Get started');
      await capture('bedtime');
      await tap(/^Bedtime, /);
      await capture('time-picker');
      await tap('Cancel');
      await tap('Set Bedtime');
      await capture('notifications');
      await tap('Allow notifications');
      await capture('prompt');
      await tap('Allow');
      await capture('camera');
      await tap('Skip for now');
      await capture('screen-time');
      await tap('Skip for now');
      await capture('home');
    },
  },
  {
    name: 'empty',
    scenario: 'no-bedtime',
    async run({capture, page, tap}) {
      await capture('home');
      await tap('History');
      await capture('history');
      await tap('Back');
      await tap('Set Bedtime');
      await capture('editor');
      for (const weekday of await page.getByRole('checkbox').all()) {
        await weekday.uncheck();
      }
      await tap('Save');
      await capture('editor-no-nights');
      await tap('Back');
      await capture('editor-discard');
    },
  },
  {
    name: 'free',
    scenario: 'free',
    async run({capture, tap}) {
      await capture('home');
      await tap('History');
      await capture('history');
      await tap('Back');
      await tap(BEDTIME_CHIP);
      await capture('tonight-sheet');
      await tap(/^Pause for a while/);
      await capture('pause-picker');
      await tap('Cancel');
      await tap('Edit schedule');
      await capture('editor');
      await tap('Delete bedtime');
      await capture('editor-delete');
      await tap('Cancel');
      await tap('Back');
      await tap(/wind-down/);
      await capture('wind-down-sheet');
    },
  },
  {
    name: 'premium',
    scenario: 'premium',
    async run({capture, page, tap}) {
      await capture('home');
      await tap('History');
      await capture('history');
      await page.getByRole('radio', {name: 'Calendar'}).click();
      await capture('calendar');
      await tap('Back');
      await tap(BEDTIME_CHIP);
      await tap('Edit schedule');
      await capture('editor');
      await tap('Back');
      await tap(/wind-down/);
      await page.getByRole('radio', {name: 'Sleep sounds'}).click();
      await capture('wind-down-sheet');
    },
  },
  ...(['premium-schedules', 'lapsed'] as const).map((scenario): Flow => ({
    name: 'schedules',
    scenario,
    async run({capture, tap}) {
      await tap('Settings');
      await tap(/^Bedtimes/);
      await capture(scenario);
    },
  })),
  {
    name: 'schedules',
    scenario: 'premium',
    async run({capture, page, tap}) {
      async function pickHour(hour: string): Promise<void> {
        await tap(/^Bedtime, /);
        await page
          .getByRole('listbox', {name: 'Hour'})
          .getByRole('option', {name: hour})
          .click();
        await tap('Done');
      }
      await tap('Settings');
      await tap(/^Bedtimes/);
      await tap('Add a bedtime');
      await tap('Save');
      await capture('overlap');
      await pickHour('10');
      await capture('daytime');
      await pickHour('00');
      await capture('after-midnight');
    },
  },
  {
    name: 'progress',
    scenario: 'broken-streak',
    async run({capture, tap}) {
      await capture('broken-streak-home');
      await tap('History');
      await capture('broken-streak-history');
    },
  },
  {
    name: 'progress',
    scenario: 'milestone',
    run: ({capture}) => capture('milestone'),
  },
  {
    name: 'settings',
    scenario: 'free',
    async run({capture, tap}) {
      await tap('Settings');
      await capture('free');
      await tap(/^Alarm readiness/);
      await capture('readiness');
      await tap('Back');
      await tap('Privacy');
      await capture('privacy');
      await tap('Back');
      await tap('Terms of use');
      await capture('terms');
      await tap('Back');
      await tap('Delete all data');
      await capture('delete-data');
      await tap('Cancel');
      await tap(/^Alarm sound/);
      await capture('alarm-sound');
    },
  },
  {
    name: 'android',
    scenario: 'premium',
    platform: 'android',
    async run({advanceSeconds, advanceToAlarm, capture, page, tap}) {
      await page.evaluate(() => {
        const {changeSystemSetting, phone} = window.simulator;
        changeSystemSetting(() => {
          phone.deviceSettings.setLocale({
            languageTag: 'en-US',
            uses24HourClock: false,
            firstWeekday: 0,
          });
          phone.permissions.setStatus('exactAlarms', 'denied');
        });
      });
      await capture('home');
      await tap(BEDTIME_CHIP);
      await tap('Edit schedule');
      await capture('editor');
      await tap('Back');
      await tap('Settings');
      await tap(/^Alarm readiness/);
      await capture('readiness');
      await advanceToAlarm();
      await advanceSeconds(10);
      await capture('alarm');
    },
  },
  {
    name: 'crash',
    scenario: 'free',
    async run({capture, errors, page}) {
      // `Intl` throws on this tag while Home renders.
      await page.evaluate(() => {
        const {changeSystemSetting, phone} = window.simulator;
        changeSystemSetting(() =>
          phone.deviceSettings.setLocale({languageTag: '!'}),
        );
      });
      await capture('screen');
      errors.length = 0;
    },
  },
];
