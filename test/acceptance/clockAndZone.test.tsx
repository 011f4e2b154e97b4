import {screen} from '@testing-library/react-native';
import {buildHistory, buildPersistedState, buildSchedule} from '../builders';
import {
  getDeliveredRings,
  getPendingRings,
  getStoredNights,
} from '../createTestPhone';
import {renderApp} from '../renderApp';
import {setTimeZone} from '../timeZone';

function renderWithSchedule(changes, now) {
  const state = buildPersistedState({schedules: [buildSchedule(changes)]});
  return renderApp({state, now});
}

async function resumeInZone(app, timeZone, now) {
  await app.moveToBackground();
  await app.advanceTo(now);
  setTimeZone(timeZone);
  await app.moveToForeground();
}

it('rings at 22:30 on both sides of the Berlin clock change with the app closed', async () => {
  setTimeZone('Europe/Berlin');
  const app = await renderApp({now: '2027-03-26T12:00'});

  app.kill();
  await app.advanceTo('2027-03-29T12:00');

  const firstRings = app.phone.notifier.deliveries
    .filter(({title}) => title === "It's time for bed")
    .map(({deliveredAt}) => deliveredAt.toISOString());
  expect(firstRings).toEqual([
    '2027-03-26T21:30:00.000Z',
    '2027-03-27T21:30:00.000Z',
    '2027-03-28T20:30:00.000Z',
  ]);
});

it('rings one chain for a time that occurs twice', async () => {
  setTimeZone('America/New_York');
  const app = await renderWithSchedule({time: '01:30'}, '2027-11-06T20:00');

  await app.moveToBackground();
  await app.advanceTo('2027-11-07T06:10Z');
  await app.launch();
  await app.moveToBackground();
  await app.advanceTo('2027-11-07T14:00Z');
  await app.launch();

  const rings = getDeliveredRings(app.phone);
  expect(rings[0]).toBe('2027-11-07T05:30:00.000Z');
  expect(rings).toHaveLength(31);
  expect(getStoredNights(app.phone)).toMatchObject([{date: '2027-11-06'}]);
});

it('reschedules when the app resumes in another zone', async () => {
  const app = await renderApp({now: '2027-02-10T09:00'});

  await resumeInZone(app, 'America/New_York', '2027-02-10T20:00Z');

  const rings = getPendingRings(app.phone);
  expect(rings[0]).toBe('2027-02-11T03:30:00.000Z');
  expect(rings.filter(ring => ring.includes('T22:30'))).toEqual([]);
});

it('keeps the local times of past nights in another zone', async () => {
  const state = buildPersistedState({history: buildHistory(1, '2027-02-09')});
  const app = await renderApp({state, now: '2027-02-10T09:00'});

  await resumeInZone(app, 'America/New_York', '2027-02-10T20:00Z');
  await app.press('History');

  expect(screen.getByText(/22:30 → 22:34/)).toBeOnTheScreen();
});

it('does not count a bedtime that a zone change jumped over as missed', async () => {
  setTimeZone('America/New_York');
  const app = await renderApp({now: '2027-02-10T17:00'});

  await resumeInZone(app, 'Europe/London', '2027-02-11T09:00Z');

  expect(getStoredNights(app.phone)).toEqual([]);
});

describe('after the local bedtime of a new zone', () => {
  /** Planned in London, then closed until 22:31 in Berlin. */
  async function travelWithAppClosed() {
    const app = await renderApp({now: '2027-02-10T09:00'});
    await app.stayClosedUntil('2027-02-10T21:31Z');
    setTimeZone('Europe/Berlin');
    return app;
  }

  it('shows the alarm when the notification that rang is pressed', async () => {
    const app = await travelWithAppClosed();
    // iOS moves the pending ring to the local time.
    const [ring] = app.phone.notifier.getPending();
    const triggerAt = new Date('2027-02-10T21:31:01Z');
    await app.phone.notifier.schedule({...ring, triggerAt});
    await app.advanceTo(triggerAt);

    await app.phone.notifier.press(ring.id);
    await app.launch();

    expect(screen.getByText('First ring · again at 22:35')).toBeOnTheScreen();
  });

  it('records no night when the app is opened without a notification', async () => {
    const app = await travelWithAppClosed();

    await app.launch();

    expect(getStoredNights(app.phone)).toEqual([]);
  });
});

describe('Friday with 00:30', () => {
  const schedule = {time: '00:30', days: [5]};

  it('calls the night tonight at 00:10', async () => {
    await renderWithSchedule(schedule, '2027-01-16T00:10');

    expect(
      screen.getByRole('button', {name: 'Tonight, 00:30'}),
    ).toBeOnTheScreen();
  });

  it('dates the night Friday', async () => {
    const app = await renderWithSchedule(schedule, '2027-01-16T00:10');

    await app.advanceTo('2027-01-16T00:40');
    await app.press('Get Into Bed');
    await app.passBedCheck();

    expect(getStoredNights(app.phone)).toMatchObject([
      {date: '2027-01-15', lateMinutes: 10},
    ]);
  });
});

it('rings on each of 14 nights with the app closed', async () => {
  const app = await renderApp();
  expect(app.phone.notifier.getPending()).toHaveLength(60);

  app.kill();
  await app.advanceTo('2027-01-25T12:00');

  const rings = getDeliveredRings(app.phone);
  expect(rings.filter(ring => ring.includes('T22:30'))).toHaveLength(14);
  expect(app.phone.notifier.deliveries.at(-1).body).toMatch(/Open Bedward/);
});

it('records only the 14 planned nights as missed after a month away', async () => {
  const app = await renderApp();
  app.kill();
  await app.advanceTo('2027-02-11T12:00');

  await app.launch();

  const states = getStoredNights(app.phone).map(night => night.state);
  expect(states).toEqual(Array(14).fill('missed'));
});

it('drops missed nights that lie in the future after the clock is corrected', async () => {
  const app = await renderApp();
  app.kill();
  await app.phone.clock.setTime('2028-01-11T18:00');
  await app.launch();
  app.kill();

  await app.phone.clock.setTime('2027-01-11T18:05');
  await app.launch();

  expect(getStoredNights(app.phone)).toEqual([]);
  expect(getPendingRings(app.phone)[0]).toBe('2027-01-11T22:30:00.000Z');
});

it('keeps a skip through a clock that was set a year ahead', async () => {
  const app = await renderApp();
  await app.press('Tonight, 22:30');
  await app.press(/^Skip tonight/);
  app.kill();
  await app.phone.clock.setTime('2028-01-11T18:00');
  await app.launch();
  app.kill();

  await app.phone.clock.setTime('2027-01-11T18:05');
  await app.launch();

  expect(getPendingRings(app.phone)[0]).toBe('2027-01-12T22:30:00.000Z');
});

it('finishes a night whose process died during the wind-down', async () => {
  const state = buildPersistedState({history: buildHistory(1, '2027-01-10')});
  const app = await renderApp({state, now: '2027-01-11T22:29'});
  await app.advanceTo('2027-01-11T22:30');
  await app.press('Get Into Bed');
  await app.passBedCheck();
  await app.advanceBy(120_000);

  app.kill();
  await app.advanceTo('2027-01-12T08:00');
  await app.launch();

  expect(getStoredNights(app.phone).at(-1)).toMatchObject({
    state: 'done',
    windDownCompleted: false,
  });
  expect(
    screen.getByRole('button', {name: 'Streak: 2 nights'}),
  ).toBeOnTheScreen();
});
