import {screen} from '@testing-library/react-native';
import {
  createTestPhone,
  getPendingRings,
  getStoredState,
} from '../createTestPhone';
import {installApp, renderApp} from '../renderApp';

async function openReadiness(options = {}) {
  const app = await renderApp(options);
  await app.press('Settings');
  await app.press(/^Alarm readiness/);
  return app;
}

async function renderWithSchedulingFailure() {
  const app = installApp(createTestPhone());
  app.phone.notifier.failsScheduling = true;
  await app.launch();
  return app;
}

it('keeps the schedule and warns without the notification permission', async () => {
  const app = await renderApp({permissions: {notifications: 'denied'}});

  expect(screen.getByText("Your alarm can't ring")).toBeOnTheScreen();
  expect(getStoredState(app.phone).schedules).toHaveLength(1);
});

it('names and opens the exact alarm setting on Android', async () => {
  const app = await renderApp({
    platform: 'android',
    permissions: {exactAlarms: 'denied'},
  });
  expect(screen.getByText(/Alarms & reminders/)).toBeOnTheScreen();

  await app.press('Turn on');

  expect(app.phone.permissions.openedSettings).toEqual(['exactAlarms']);
});

it('removes the banner when the user returns with the permission', async () => {
  const app = await renderApp({permissions: {notifications: 'denied'}});
  await app.moveToBackground();

  app.phone.permissions.setStatus('notifications', 'granted');
  await app.moveToForeground();

  expect(screen.queryByText("Your alarm can't ring")).toBeNull();
});

it('shows a failed scheduling call on Home', async () => {
  await renderWithSchedulingFailure();

  expect(screen.getByText("Bedtime isn't fully set")).toBeOnTheScreen();
});

it('retries a failed scheduling call by itself', async () => {
  const app = await renderWithSchedulingFailure();

  app.phone.notifier.failsScheduling = false;
  await app.advanceBy(30_000);

  expect(getPendingRings(app.phone)[0]).toBe('2027-01-11T22:30:00.000Z');
  expect(screen.queryByText("Bedtime isn't fully set")).toBeNull();
});

it('shows the date through which alarms are set', async () => {
  await openReadiness();

  expect(screen.getByText(/set through Sunday,? 24 Jan/)).toBeOnTheScreen();
});

it('opens a system setting that would stop the alarm', async () => {
  const app = await openReadiness({
    platform: 'android',
    permissions: {alarmChannel: 'denied'},
  });
  expect(screen.getByText("Your alarm isn't ready")).toBeOnTheScreen();

  await app.press('Turn on');

  expect(app.phone.permissions.openedSettings).toEqual(['alarmChannel']);
});
