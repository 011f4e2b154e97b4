import type {Browser, Locator, Page} from 'playwright-core';
import type {BillingMode} from '../../test/fakes/createFakeBilling';
import type {Posture} from '../../test/fakes/createFakeCamera';
import {
  formatOptions,
  type PreviewOptions,
  SCREEN_SIZES,
} from '../preview/options';
import type {SystemScreen} from '../preview/phone/createSystemShell';

const ACTION_TIMEOUT_MS = 20_000;

/** A Thursday, so that every run sees the same dates. */
const DEFAULT_OPTIONS = {
  date: '2027-01-14',
  clock: 'paused',
  backend: 'fake',
  size: '390x844',
} as const;

/** The phone's screen in Chromium. For any other control, evaluate `window.simulator` in `page`. */
export interface PhoneDriver {
  page: Page;
  /** Uncaught exceptions and `console.error` messages so far. */
  errors: string[];
  /** Finds the visible button with exactly this accessible name, or with one that matches. */
  getButton(name: string | RegExp): Locator;
  getText(text: string | RegExp): Locator;
  tap(name: string | RegExp): Promise<void>;
  advanceSeconds(seconds: number): Promise<void>;
  advanceToAlarm(): Promise<void>;
  setPosture(posture: Posture): Promise<void>;
  setStoreMode(mode: BillingMode): Promise<void>;
  /** Leaves the app for a screen of the operating system. */
  showSystemScreen(screen: SystemScreen): Promise<void>;
  close(): Promise<void>;
}

/** Opens a phone with its own storage. Its clock is paused and its server is fake, unless `options` differs. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  options: Partial<PreviewOptions> = {},
  deviceScaleFactor = 1,
): Promise<PhoneDriver> {
  const allOptions = {...DEFAULT_OPTIONS, ...options};
  const page = await browser.newPage({
    viewport: SCREEN_SIZES[allOptions.size],
    deviceScaleFactor,
    timezoneId: 'Europe/London',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });

  await page.goto(`${previewUrl}phone.html${formatOptions(allOptions)}`);
  await page
    .waitForFunction(() => window.simulator !== undefined)
    .catch(cause => {
      throw new Error(`The preview did not start: ${errors.join('\n')}`, {
        cause,
      });
    });

  function getButton(name: string | RegExp): Locator {
    // Of several matches, the last is in the topmost screen or sheet.
    return page.getByRole('button', {name, exact: true}).last();
  }

  return {
    page,
    errors,
    getButton,
    getText: text =>
      page.getByText(text, {exact: true}).filter({visible: true}).last(),
    tap: name => getButton(name).click(),
    advanceSeconds: seconds =>
      page.evaluate(
        durationMs => window.simulator.time.advanceBy(durationMs),
        seconds * 1000,
      ),
    advanceToAlarm: () =>
      page.evaluate(() => window.simulator.time.advanceToAlarm()),
    setPosture: posture =>
      page.evaluate(value => {
        window.simulator.phone.camera.posture = value;
      }, posture),
    setStoreMode: mode =>
      page.evaluate(
        value => window.simulator.connectivity.setStoreMode(value),
        mode,
      ),
    showSystemScreen: screen =>
      page.evaluate(value => window.simulator.shell.showScreen(value), screen),
    close: () => page.close(),
  };
}
