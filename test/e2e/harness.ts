import type {Browser, Locator} from 'playwright-core';
import {launchBrowser} from '../../dev/browser/launchBrowser';
import {openPhone, type PhoneDriver} from '../../dev/browser/openPhone';
import type {PreviewOptions} from '../../dev/preview/options';

let browser: Browser;
const openPhones: PhoneDriver[] = [];

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(async () => {
  const phones = openPhones.splice(0);
  await Promise.all(phones.map(phone => phone.close()));
  expect(phones.flatMap(phone => phone.errors)).toEqual([]);
});

afterAll(() => browser.close());

/** Opens a phone until the test ends. A console error or an uncaught exception fails the test. */
export async function launchPhone(options: Partial<PreviewOptions> = {}) {
  const phone = await openPhone(browser, process.env.PREVIEW_URL!, options);
  openPhones.push(phone);
  return phone;
}

/** Waits until `locator` is visible, and fails the test on timeout. */
export async function expectVisible(locator: Locator) {
  await expect(locator.waitFor()).resolves.toBeUndefined();
}

/** Opens the page with the framed phone and the panel, under the same rules as `launchPhone`. */
export async function launchPreviewPage(scenario: PreviewOptions['scenario']) {
  const {page} = await launchPhone({scenario});
  await page.setViewportSize({width: 1440, height: 920});
  await page.goto(page.url().replace('phone.html', ''));
  return {
    page,
    panel: page.getByRole('complementary', {name: 'Controls'}),
    screen: page.getByTitle('Phone').contentFrame(),
  };
}
