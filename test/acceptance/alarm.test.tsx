import {screen} from '@testing-library/react-native';
import {buildPersistedState, buildSchedule} from '../builders';
import {getDeliveredRings, getStoredNights} from '../createTestPhone';
import {renderApp} from '../renderApp';

async function renderRingingApp(options = {}) {
  const app = await renderApp(options);
  await app.advanceTo('2027-01-11T22:30');
  return app;
}

it('shows the alarm at bedtime', async () => {
  await renderRingingApp();

  expect(
    screen.getByRole('heading', {name: "It's time for bed"}),
  ).toBeOnTheScreen();
  expect(screen.getByText('First ring · again at 22:35')).toBeOnTheScreen();
});

it('check 4: rings again after 5 minutes and counts the repeat', async () => {
  const app = await renderRingingApp();

  await app.advanceTo('2027-01-11T22:35');

  expect(getDeliveredRings(app.phone)).toEqual([
    '2027-01-11T22:30:00.000Z',
    '2027-01-11T22:35:00.000Z',
  ]);
  expect(getStoredNights(app.phone)).toMatchObject([{alarmRepeats: 1}]);
  expect(screen.getByText('Repeat 1 · again at 22:40')).toBeOnTheScreen();
});

it('check 5: is inBed after the camera check, until the player starts', async () => {
  const app = await renderRingingApp();
  app.phone.audioPlayer.play = () => new Promise(() => {});

  await app.press('Get Into Bed');
  await app.passBedCheck();

  expect(getStoredNights(app.phone)).toMatchObject([
    {state: 'inBed', checkMethod: 'camera'},
  ]);
});

it('check 5: cancels the remaining repeats at check-in', async () => {
  const app = await renderRingingApp();
  await app.press('Get Into Bed');
  await app.passBedCheck();

  app.kill();
  await app.advanceTo('2027-01-12T08:00');

  expect(getDeliveredRings(app.phone)).toEqual(['2027-01-11T22:30:00.000Z']);
});

it('reaches the wind-down in two taps from the notification', async () => {
  const app = await renderApp();
  app.kill();
  await app.advanceTo('2027-01-11T22:31');
  const ring = app.phone.notifier.getDisplayed().at(-1);

  await app.phone.notifier.press(ring.id);
  await app.launch();
  await app.press('Get Into Bed');
  await app.passBedCheck();

  expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
});

it('plays the tone on the open alarm after the notification is pressed', async () => {
  const app = await renderRingingApp();
  const ring = app.phone.notifier.getDisplayed().at(-1);

  await app.run(() => app.phone.notifier.press(ring.id));

  expect(app.phone.audioPlayer.getState()).toMatchObject({
    trackId: 'chimes',
    isPlaying: true,
  });
});

it('does not play the tone over a sounding notification', async () => {
  const app = await renderRingingApp();

  await app.advanceBy(20_000);

  expect(app.phone.audioPlayer.getState().isPlaying).toBe(false);
});

it('offers Get Into Bed on Home after the alarm is closed', async () => {
  const app = await renderRingingApp();

  await app.press('Close');

  expect(screen.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Get Into Bed'})).toBeOnTheScreen();
});

it('returns at the next repeat after it was closed', async () => {
  const app = await renderRingingApp();
  await app.press('Close');

  await app.advanceTo('2027-01-11T22:35');

  expect(
    screen.getByRole('heading', {name: "It's time for bed"}),
  ).toBeOnTheScreen();
});

it('returns when the app is opened again', async () => {
  const app = await renderRingingApp();
  await app.press('Close');
  await app.moveToBackground();

  await app.moveToForeground();

  expect(
    screen.getByRole('heading', {name: "It's time for bed"}),
  ).toBeOnTheScreen();
});

it('displays only the latest ring', async () => {
  const app = await renderRingingApp();

  await app.advanceTo('2027-01-11T22:46');

  expect(app.phone.notifier.getDisplayed()).toMatchObject([
    {deliveredAt: new Date('2027-01-11T22:45')},
  ]);
});

it('stops after 17 repeats at a 10-minute interval', async () => {
  const app = await renderApp({
    state: buildPersistedState({
      schedules: [buildSchedule({snoozeMinutes: 10})],
    }),
  });

  await app.advanceTo('2027-01-12T08:00');

  expect(getDeliveredRings(app.phone)).toHaveLength(18);
});

it('leaves the alarm and records a missed night after 3 hours', async () => {
  const app = await renderRingingApp();

  await app.advanceTo('2027-01-12T01:30');

  expect(getStoredNights(app.phone)).toMatchObject([
    {state: 'missed', alarmRepeats: 30},
  ]);
  expect(screen.queryByRole('button', {name: 'Get Into Bed'})).toBeNull();
});

it('shows over the Android lock screen only until the alarm is closed', async () => {
  const app = await renderRingingApp({platform: 'android'});
  expect(app.phone.display.isShownWhenLocked).toBe(true);

  await app.press('Close');

  expect(app.phone.display.isShownWhenLocked).toBe(false);
});

it('plays the tone at once when notifications are off', async () => {
  const app = await renderRingingApp({permissions: {notifications: 'denied'}});

  expect(app.phone.audioPlayer.getState().isPlaying).toBe(true);
});
