import {screen} from '@testing-library/react-native';
import {
  buildEntitlement,
  buildPersistedState,
  buildSchedule,
} from '../builders';
import {
  getPendingRings,
  getStoredNights,
  getStoredState,
} from '../createTestPhone';
import {renderApp} from '../renderApp';

const schedules = [
  buildSchedule({days: [1], defaultWindDown: 'bodyScan'}),
  buildSchedule({id: 'second', time: '23:00', days: [2]}),
];
const SECOND_RING = '2027-01-12T23:00:00.000Z';

/** It is 11 January 18:00. Without `expiresAt`, premium does not expire. */
function renderSubscriber(changes = {}, options = {}) {
  const entitlement = buildEntitlement(changes);
  const state = buildPersistedState({schedules, entitlement});
  return renderApp({state, ...options});
}

function renderLapsedSubscriber() {
  return renderSubscriber({expiresAt: '2027-01-03T18:00:00.000Z'});
}

async function openSchedules(app) {
  await app.press('Settings');
  await app.press(/^Bedtimes/);
}

async function addSchedule(app, time) {
  await openSchedules(app);
  await app.press('Add a bedtime');
  await app.press(/^Bedtime, /);
  await app.run(() => app.phone.timePicker.confirmTime(time));
}

function expectPaywall() {
  expect(screen.getByRole('button', {name: 'Restore'})).toBeOnTheScreen();
}

it('check 12: offers only breathing 8 days after the entitlement expired offline', async () => {
  const app = await renderLapsedSubscriber();

  await app.press(/^Tonight's wind-down: Guided breathing/);

  expect(screen.getAllByRole('radio', {name: /Premium/})).toHaveLength(3);
  expect(screen.getByRole('radio', {name: /^Guided breathing/})).toBeChecked();
});

it('keeps premium 6 days after the entitlement expired offline', async () => {
  await renderSubscriber({expiresAt: '2027-01-05T18:00:00.000Z'});

  expect(screen.getByText(/^Body scan/)).toBeOnTheScreen();
});

it('lapses while the app is open', async () => {
  const app = await renderSubscriber({expiresAt: '2027-01-04T18:01:00.000Z'});
  await app.press('Settings');
  expect(screen.getByText('Active')).toBeOnTheScreen();

  await app.advanceBy(60_000);

  expect(screen.queryByText('Active')).toBeNull();
});

it('finishes a ringing night with the wind-down that it began with', async () => {
  const app = await renderSubscriber(
    {expiresAt: '2027-01-04T22:31:00.000Z'},
    {now: '2027-01-11T22:29'},
  );

  await app.advanceTo('2027-01-11T22:32');
  await app.press('Get Into Bed');
  await app.passBedCheck();

  expect(getStoredNights(app.phone)).toMatchObject([{windDown: 'bodyScan'}]);
});

it('rings only the oldest schedule after a lapse, and changes no stored choice', async () => {
  const app = await renderLapsedSubscriber();

  expect(getPendingRings(app.phone)).not.toContain(SECOND_RING);
  expect(getStoredState(app.phone).schedules).toEqual(schedules);
});

it('lets a lapsed user choose another schedule', async () => {
  const app = await renderLapsedSubscriber();
  await openSchedules(app);

  await app.press('Ring at 23:00', 'switch');

  expect(getPendingRings(app.phone)[0]).toBe(SECOND_RING);
  expect(screen.getByRole('switch', {name: 'Ring at 22:30'})).not.toBeChecked();
});

it('stops a schedule that is turned off', async () => {
  const app = await renderSubscriber();
  await openSchedules(app);

  await app.press('Ring at 22:30', 'switch');

  expect(getPendingRings(app.phone)[0]).toBe(SECOND_RING);
});

it('says on Home that the only bedtime is off', async () => {
  const app = await renderApp();
  await openSchedules(app);

  await app.press('Ring at 22:30', 'switch');
  await app.launch();

  expect(screen.getByText('Bedtime is off')).toBeOnTheScreen();
});

it('rejects the same time on a shared night', async () => {
  const app = await renderSubscriber();

  await addSchedule(app, '23:00');
  await app.press('Save');

  expect(screen.getByText('Overlaps another bedtime')).toBeOnTheScreen();
  expect(getStoredState(app.phone).schedules).toHaveLength(2);
});

it('says that a bedtime less than 3 hours after another does not ring', async () => {
  const app = await renderSubscriber();

  await addSchedule(app, '23:45');

  expect(
    screen.getByText(/23:45 is less than 3 hours after 22:30/),
  ).toBeOnTheScreen();
});

it('allows no eighth schedule', async () => {
  const state = buildPersistedState({
    entitlement: buildEntitlement(),
    schedules: [0, 1, 2, 3, 4, 5, 6].map(day =>
      buildSchedule({id: `day${day}`, days: [day]}),
    ),
  });
  const app = await renderApp({state});

  await openSchedules(app);

  expect(screen.getByRole('button', {name: 'Add a bedtime'})).toBeDisabled();
});

describe('a free user reaches the paywall', () => {
  it('from a second schedule', async () => {
    const app = await renderApp();
    await openSchedules(app);

    await app.press('Add more with Premium');

    expectPaywall();
  });

  it('from a locked wind-down', async () => {
    const app = await renderApp();
    await app.press(/^Tonight's wind-down/);

    await app.press(/^Body scan/, 'radio');

    expectPaywall();
  });

  it('from app locking', async () => {
    const app = await renderApp();
    await app.press('Settings');

    await app.press(/^Locked apps/);

    expectPaywall();
  });
});

it('says on Home that a lapse silenced a schedule, until the user has looked', async () => {
  const app = await renderLapsedSubscriber();
  expect(
    screen.getByText('Only one of your bedtimes rings.'),
  ).toBeOnTheScreen();

  await app.press('Choose');
  await app.press('Back');

  expect(screen.queryByText('Only one of your bedtimes rings.')).toBeNull();
});

it('rings another schedule after a lapse when the earlier free choice was turned off', async () => {
  const state = buildPersistedState({
    schedules,
    entitlement: buildEntitlement({expiresAt: '2027-01-04T19:00:00.000Z'}),
    settings: {freeScheduleId: schedules[0].id},
  });
  const app = await renderApp({state});
  await openSchedules(app);

  await app.press('Ring at 22:30', 'switch');

  expect(getPendingRings(app.phone)[0]).toBe(SECOND_RING);
});
