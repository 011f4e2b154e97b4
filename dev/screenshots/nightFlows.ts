import type {Flow, FlowContext} from './flow';

/** The artwork moves to the current step in real time. */
const ARTWORK_FADE_MS = 3000;

async function passBedCheck(context: FlowContext): Promise<void> {
  await context.tap('Get Into Bed');
  await context.getText('Bed check').waitFor();
  await context.setPosture('lying');
  await context.advanceSeconds(4);
  await context.getButton('End').waitFor();
}

export const NIGHT_FLOWS: Flow[] = [
  {
    name: 'night',
    scenario: 'ringing',
    async run({advanceSeconds, capture, page, setPosture, tap}) {
      await capture('alarm');
      await tap('Close');
      await capture('home-ringing');
      await tap('Get Into Bed');
      await page.getByText('Bed check', {exact: true}).waitFor();
      await advanceSeconds(2);
      await capture('bed-check-upright');
      await setPosture('lying');
      await advanceSeconds(2);
      await capture('bed-check-holding');
      await advanceSeconds(2);
      await capture('breathing-intro');
      await advanceSeconds(30);
      // The pacer opens in real time.
      await page.waitForTimeout(3000);
      await capture('breathing');
      await tap('Pause');
      await capture('paused');
      await tap('Resume');
      await page.evaluate(() => window.simulator.audioPlayer.beginCall());
      await capture('interrupted');
      await tap('End');
      await capture('fade');
      await tap('Bring the screen back');
      await capture('good-night');
      await tap('Back to Home');
      await capture('home-done');
    },
  },
  {
    name: 'bed-check',
    scenario: 'ringing',
    async run({advanceSeconds, capture, getText, page, setPosture, tap}) {
      await setPosture('noFace');
      await tap('Get Into Bed');
      await getText('Bed check').waitFor();
      await advanceSeconds(61);
      await capture('timeout');
      await tap('Try again');
      await page.evaluate(() => {
        window.simulator.phone.camera.condition = 'failing';
      });
      await advanceSeconds(1);
      await capture('unavailable');
    },
  },
  {
    name: 'bed-check',
    scenario: 'permissions-denied',
    async run({capture, tap}) {
      await tap('Go to bed now');
      await capture('no-permission');
    },
  },
  ...(
    [
      'body-scan',
      'muscle-relax',
      'sounds',
      'ocean',
      'brown-noise',
      'quiet',
    ] as const
  ).map((windDown): Flow => ({
    name: 'wind-down',
    scenario: `ringing-${windDown}`,
    async run(context) {
      await passBedCheck(context);
      await context.advanceSeconds(200);
      await context.page.waitForTimeout(ARTWORK_FADE_MS);
      await context.capture(windDown);
    },
  })),
  {
    name: 'wind-down',
    scenario: 'ringing',
    async run(context) {
      await context.page.evaluate(() =>
        window.simulator.audioPlayer.setPlayError(new Error('No output.')),
      );
      await passBedCheck(context);
      await context.capture('failed');
    },
  },
  {
    name: 'test-run',
    scenario: 'free',
    async run({advanceSeconds, capture, tap}) {
      await tap(/test run/i);
      await capture('waiting');
      await advanceSeconds(12);
      await capture('alarm');
      await tap('Close');
      await capture('result');
      await tap("No, I didn't");
      await capture('fix');
    },
  },
  {
    name: 'lock',
    scenario: 'premium-no-apps',
    async run({capture, page, tap}) {
      await tap('Settings');
      await tap(/^Locked apps/);
      await capture('no-access');
      await tap('Allow Screen Time');
      await tap('Allow');
      await capture('empty');
      await tap('Choose apps');
      await page.getByRole('checkbox', {name: 'Social'}).check();
      await capture('picker');
      await tap('Done');
      await capture('chosen');
      await tap('Change apps');
      await page.getByRole('checkbox', {name: '51 other apps'}).check();
      await tap('Done');
      await capture('too-many');
    },
  },
  {
    name: 'lock',
    scenario: 'premium-locked',
    async run({advanceSeconds, capture, showSystemScreen, tap}) {
      await capture('home');
      await showSystemScreen('social');
      await capture('shield');
      await tap('Good night');
      await tap('Bedward');
      await tap('Settings');
      await tap(/^Locked apps/);
      await capture('running');
      await tap('Emergency unlock');
      await capture('unlock');
      await tap(/^Start the/);
      await advanceSeconds(20);
      await capture('unlock-waiting');
      await advanceSeconds(41);
      await capture('unlock-done');
    },
  },
];
