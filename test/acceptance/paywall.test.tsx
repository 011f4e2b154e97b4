import {screen} from '@testing-library/react-native';
import {buildEntitlement} from '../builders';
import {createTestPhone} from '../createTestPhone';
import {createSignedInPhone, openPaywall, START_TRIAL} from './openPaywall';

describe('the paywall', () => {
  it('shows the price and trial of both plans', async () => {
    await openPaywall(createTestPhone());

    expect(
      screen.getByRole('radio', {name: 'Yearly, $29.99 a year, 7 days free'}),
    ).toBeChecked();
    expect(
      screen.getByRole('radio', {name: 'Monthly, $4.99 a month, 3 days free'}),
    ).not.toBeChecked();
  });

  it('states the terms of the selected plan', async () => {
    const app = await openPaywall(createTestPhone());

    await app.press(/^Monthly/, 'radio');

    expect(
      screen.getByText('Then $4.99 a month. Renews until you cancel.'),
    ).toBeOnTheScreen();
  });

  it('promises no trial when the store offers none', async () => {
    const phone = createTestPhone();
    await phone.billing.purchase('monthly');

    await openPaywall(phone);

    expect(screen.getByRole('button', {name: 'Subscribe'})).toBeOnTheScreen();
    expect(screen.queryByText(/days free/)).toBeNull();
  });

  it.each([
    ['ios', 1],
    ['android', 0],
  ])('on %s lists app locking %i time(s)', async (platform, expectedCount) => {
    await openPaywall(createTestPhone({platform}));

    expect(screen.queryAllByText(/^Lock distracting/)).toHaveLength(
      expectedCount,
    );
  });

  it('shows progress while the plans load', async () => {
    const phone = createTestPhone();
    phone.billing.setMode('loading');

    await openPaywall(phone);

    expect(
      screen.getByRole('progressbar', {name: 'Loading plans'}),
    ).toBeOnTheScreen();
  });

  it('loads the plans on a retry after the store did not answer', async () => {
    const phone = createTestPhone();
    phone.billing.setMode('loading');
    const app = await openPaywall(phone);
    await app.advanceBy(15_000);
    phone.billing.setMode('succeed');

    await app.press('Try again');

    expect(screen.getByRole('button', {name: START_TRIAL})).toBeOnTheScreen();
  });

  it('says so when purchases are unavailable', async () => {
    const phone = createTestPhone();
    phone.billing.setMode('unavailable');

    await openPaywall(phone);

    expect(screen.getByText("Purchases aren't available")).toBeOnTheScreen();
  });

  it('sells nothing to a premium user', async () => {
    await openPaywall(createSignedInPhone(buildEntitlement()));

    expect(
      screen.getByRole('heading', {name: 'You have Premium'}),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: START_TRIAL})).toBeNull();
  });

  it.each([
    ['Terms', /not a medical device/],
    ['Privacy', /ML Kit, which sends Google usage/],
  ])('links to %s', async (linkName, expectedText) => {
    const app = await openPaywall(createTestPhone());

    await app.press(linkName, 'link');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
