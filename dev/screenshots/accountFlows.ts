import {CODE_LIFETIME_MINUTES} from '../../src/domain/signIn';
import {FAKE_SIGN_IN_CODE} from '../../test/fakes/createFakeAccount';
import type {Flow} from './flow';

const PREMIUM_ROW = /^Bedward Premium/;
const PURCHASE_BUTTON = /^Start \d+ days free/;

export const ACCOUNT_FLOWS: Flow[] = [
  {
    name: 'sign-in',
    scenario: 'free',
    async run({advanceSeconds, capture, page, tap}) {
      const emailField = page.getByRole('textbox', {name: 'E-mail address'});
      const codeField = page.getByRole('textbox', {name: 'Six-digit code'});
      await tap('Settings');
      await tap(/^Sign in/);
      await capture('email');
      await emailField.fill('sleeper');
      await tap('Send code');
      await capture('invalid-email');
      await emailField.fill('sleeper@example.com');
      await tap('Send code');
      await codeField.fill('123');
      await capture('code');
      await codeField.fill('123456');
      await capture('wrong-code');
      await page.evaluate(() => window.simulator.connectivity.setOffline(true));
      await codeField.fill(FAKE_SIGN_IN_CODE);
      await capture('unreachable');
      await page.evaluate(() =>
        window.simulator.connectivity.setOffline(false),
      );
      await advanceSeconds(CODE_LIFETIME_MINUTES * 60);
      await tap('Sign in');
      await capture('expired-code');
    },
  },
  {
    name: 'paywall',
    scenario: 'free',
    async run({capture, setStoreMode, tap}) {
      await tap('Settings');
      for (const mode of ['loading', 'offline', 'unavailable'] as const) {
        await setStoreMode(mode);
        await tap(PREMIUM_ROW);
        await capture(mode);
        await tap('Close');
      }
    },
  },
  {
    name: 'paywall',
    scenario: 'lapsed',
    async run({advanceSeconds, capture, page, setStoreMode, tap}) {
      await tap('Settings');
      await tap(PREMIUM_ROW);
      await capture('plans');
      await tap('Restore');
      await capture('nothing-to-restore');
      await tap('Back to plans');
      await setStoreMode('fail');
      await tap(PURCHASE_BUTTON);
      await capture('declined');
      await tap('Back to plans');
      await setStoreMode('hang');
      await tap(PURCHASE_BUTTON);
      await advanceSeconds(5);
      await capture('slow');
      await page.evaluate(() =>
        window.simulator.phone.account.setNetwork('offline'),
      );
      await setStoreMode('succeed');
      await capture('unverified');
      await page.evaluate(() =>
        window.simulator.phone.account.setNetwork('online'),
      );
      await tap('Try again');
      await capture('success');
    },
  },
  {
    name: 'account',
    scenario: 'premium',
    async run({capture, tap}) {
      await tap('Settings');
      await capture('settings');
      await tap(/^Sign out/);
      await capture('sign-out');
      await tap('Cancel');
      await tap('Delete account');
      await capture('delete');
      await tap('Cancel');
      await tap(PREMIUM_ROW);
      await capture('already-premium');
    },
  },
];
