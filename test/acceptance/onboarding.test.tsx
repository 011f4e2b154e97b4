import {screen} from '@testing-library/react-native';
import {getPendingRings, getStoredState} from '../createTestPhone';
import {FRESH_INSTALL_PERMISSIONS} from '../fakes/createFakePermissions';
import {renderApp} from '../renderApp';

function renderFreshInstall(platform = 'ios') {
  return renderApp({
    state: null,
    platform,
    permissions: FRESH_INSTALL_PERMISSIONS,
  });
}

async function skipOnboarding(app, stepCount = 4) {
  await app.press('Get started');
  for (let index = 0; index < stepCount; index += 1) {
    await app.press('Skip for now');
  }
}

it('opens with the wellness disclaimer', async () => {
  await renderFreshInstall();

  expect(screen.getByText(/It is not a medical device/)).toBeOnTheScreen();
});

it('saves a bedtime for every night in two taps, offline', async () => {
  const app = await renderFreshInstall();
  app.phone.account.setNetwork('offline');

  await app.press('Get started');
  await app.press('Set Bedtime');

  expect(getStoredState(app.phone).schedules).toMatchObject([
    {time: '22:30', days: [0, 1, 2, 3, 4, 5, 6]},
  ]);
});

it('updates the same schedule when the bedtime step is answered again', async () => {
  const app = await renderFreshInstall();
  await app.press('Get started');
  await app.press('Set Bedtime');
  await app.press('Back');

  await app.press('Bedtime, 22:30');
  await app.run(() => app.phone.timePicker.confirmTime('23:15'));
  await app.press('Set Bedtime');

  expect(getStoredState(app.phone).schedules).toMatchObject([{time: '23:15'}]);
});

it('requests the three permissions and leads to a set alarm', async () => {
  const app = await renderFreshInstall();

  await app.press('Get started');
  await app.press('Set Bedtime');
  await app.press('Allow notifications');
  await app.press('Allow camera');
  await app.press('Allow Screen Time');

  expect(app.phone.permissions.prompts).toEqual([
    'notifications',
    'camera',
    'screenTime',
  ]);
  expect(
    screen.getByRole('button', {name: 'Tonight, 22:30'}),
  ).toBeOnTheScreen();
  expect(getPendingRings(app.phone)[0]).toBe('2027-01-11T22:30:00.000Z');
});

it('has no Screen Time step on Android', async () => {
  const app = await renderFreshInstall('android');

  await skipOnboarding(app, 3);

  expect(screen.getByText('No bedtime set')).toBeOnTheScreen();
});

it('shows a banner for each skipped permission that a free user needs', async () => {
  const app = await renderFreshInstall();

  await skipOnboarding(app);

  expect(screen.getByText('Notifications are turned off.')).toBeOnTheScreen();
  expect(screen.getByText('Camera access is off.')).toBeOnTheScreen();
  expect(screen.queryByText('Screen Time access is off.')).toBeNull();
});

it('check 1: shows the empty states of Home and History', async () => {
  const app = await renderFreshInstall();
  await skipOnboarding(app);
  expect(screen.getByText('No bedtime set')).toBeOnTheScreen();

  await app.press('History');

  expect(
    screen.getByText('Your first night will appear here'),
  ).toBeOnTheScreen();
});

it('shows an alarm that rings before onboarding is finished', async () => {
  const app = await renderFreshInstall();
  await app.press('Get started');
  await app.press('Set Bedtime');
  await app.press('Allow notifications');
  await app.moveToBackground();
  await app.advanceTo('2027-01-11T22:31');

  await app.moveToForeground();

  expect(
    screen.getByRole('heading', {name: "It's time for bed"}),
  ).toBeOnTheScreen();
});
