import {screen} from '@testing-library/react-native';
import {buildHistory, buildPersistedState} from '../builders';
import {
  getPendingRings,
  getStoredNights,
  getStoredState,
} from '../createTestPhone';
import {renderApp} from '../renderApp';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const WEEKEND = ['Saturday', 'Sunday'];

async function openNewSchedule(options = {}) {
  const state = buildPersistedState({schedules: []});
  const app = await renderApp({state, ...options});
  await app.press('Set Bedtime');
  return app;
}

async function openSchedule(options = {}) {
  const app = await renderApp(options);
  await app.press('Tonight, 22:30');
  await app.press('Edit schedule');
  return app;
}

async function toggleDays(app, names) {
  for (const name of names) {
    await app.press(name, 'checkbox');
  }
}

async function pickTime(app, time) {
  await app.press(/^Bedtime, /);
  await app.run(() => app.phone.timePicker.confirmTime(time));
}

it('check 2: counts down to the next weekday after saving Monday to Friday', async () => {
  const app = await openNewSchedule({now: '2027-01-16T18:00'});

  await toggleDays(app, WEEKEND);
  await app.press('Save');

  expect(screen.getByRole('button', {name: 'Monday, 22:30'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Bedtime in 2 days 4 hours')).toBeOnTheScreen();
});

it('check 3: blocks a save without a night', async () => {
  const app = await openNewSchedule();

  await toggleDays(app, [...WEEKDAYS, ...WEEKEND]);
  await app.press('Save');

  expect(screen.getByText('Pick at least one night')).toBeOnTheScreen();
  expect(getStoredState(app.phone).schedules).toEqual([]);
});

it('creates no past night when it is saved after the time has passed', async () => {
  const app = await openNewSchedule({now: '2027-01-11T22:45'});

  await app.press('Save');

  expect(getStoredNights(app.phone)).toEqual([]);
  expect(getPendingRings(app.phone)[0]).toBe('2027-01-12T22:30:00.000Z');
});

it('says when the alarm would ring', async () => {
  await openNewSchedule({now: '2027-01-11T21:14'});

  expect(screen.getByText('Rings tonight, in 1 h 16 min')).toBeOnTheScreen();
});

it('explains a bedtime after midnight', async () => {
  const app = await openNewSchedule();

  await pickTime(app, '00:30');

  expect(
    screen.getByText(/Monday night rings on Tuesday at 00:30/),
  ).toBeOnTheScreen();
});

it('points out a daytime bedtime and allows it', async () => {
  const app = await openNewSchedule();

  await pickTime(app, '10:30');
  expect(screen.getByText(/That's during the day/)).toBeOnTheScreen();
  await app.press('Save');

  expect(getStoredState(app.phone).schedules).toMatchObject([{time: '10:30'}]);
});

it('replaces the pending rings when the time changes', async () => {
  const app = await openSchedule();

  await pickTime(app, '23:02');
  await app.press('Save');

  const rings = getPendingRings(app.phone);
  expect(rings[0]).toBe('2027-01-11T23:02:00.000Z');
  expect(rings).not.toContain('2027-01-12T22:30:00.000Z');
});

it('asks before discarding changes', async () => {
  const app = await openSchedule();
  await pickTime(app, '23:00');

  await app.press('Back');
  await app.press('Discard');

  expect(
    screen.getByRole('button', {name: 'Tonight, 22:30'}),
  ).toBeOnTheScreen();
});

it('keeps unsaved changes beneath an alarm', async () => {
  const app = await openSchedule({now: '2027-01-11T22:29'});
  await pickTime(app, '23:00');

  await app.advanceTo('2027-01-11T22:30');
  await app.press('Close');

  expect(
    screen.getByRole('button', {name: 'Bedtime, 23:00'}),
  ).toBeOnTheScreen();
});

it('applies an edit during a ringing night from the next night', async () => {
  const app = await openSchedule({now: '2027-01-11T22:29'});
  await app.advanceTo('2027-01-11T22:30');
  await app.press('Close');

  await pickTime(app, '23:42');
  await app.press('Save');

  const rings = getPendingRings(app.phone);
  expect(rings[0]).toBe('2027-01-11T22:35:00.000Z');
  expect(rings).not.toContain('2027-01-11T23:42:00.000Z');
  expect(rings).toContain('2027-01-12T23:42:00.000Z');
});

it('keeps the schedule when the deletion is cancelled', async () => {
  const app = await openSchedule();

  await app.press('Delete bedtime');
  await app.press('Cancel');

  expect(getStoredState(app.phone).schedules).toHaveLength(1);
});

it('stops a ringing alarm on deletion and keeps the history', async () => {
  const history = buildHistory(3, '2027-01-10');
  const app = await openSchedule({
    now: '2027-01-11T22:29',
    state: buildPersistedState({history}),
  });
  await app.advanceTo('2027-01-11T22:30');
  await app.press('Close');

  await app.press('Delete bedtime');
  await app.press('Delete');

  expect(screen.getByText('No bedtime set')).toBeOnTheScreen();
  expect(app.phone.notifier.getPending()).toEqual([]);
  expect(app.phone.notifier.getDisplayed()).toEqual([]);
  expect(getStoredNights(app.phone)).toEqual(history);
});

it("follows the phone's clock format and first weekday", async () => {
  const app = await openSchedule();
  await app.moveToBackground();

  app.phone.deviceSettings.setLocale({
    languageTag: 'en-US',
    uses24HourClock: false,
    firstWeekday: 0,
  });
  await app.moveToForeground();

  expect(
    screen.getByRole('button', {name: /^Bedtime, 10:30\sPM/}),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
  expect(app.phone.notifier.getPending()[0].title).toMatch(/10:30\sPM/);
});
