import {screen} from '@testing-library/react-native';
import {buildHistory, buildPersistedState, buildSchedule} from '../builders';
import {
  getDeliveredRings,
  getPendingRings,
  getStoredNights,
} from '../createTestPhone';
import {renderApp} from '../renderApp';
import {renderLockingApp} from '../renderLockingApp';

async function goToBedNow(app) {
  await app.press('Go to bed now');
  await app.passBedCheck();
}

async function moveTonight(app, stepCount) {
  await app.press('Tonight, 22:30');
  const name = `${stepCount > 0 ? 'Increase' : 'Decrease'} Move this night`;
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    await app.press(name);
  }
  await app.press(/^Move to/);
}

async function skipTonight(app) {
  await app.press('Tonight, 22:30');
  await app.press(/^Skip tonight/);
}

async function pauseThrough(app, date) {
  await app.press('Tonight, 22:30');
  await app.press(/^Pause for a while/);
  await app.run(() => app.phone.timePicker.confirmDate(date));
}

describe('going to bed early', () => {
  it('is offered from 3 hours before bedtime', async () => {
    const app = await renderLockingApp({now: '2027-01-11T19:29'});
    expect(screen.queryByRole('button', {name: 'Go to bed now'})).toBeNull();

    await app.advanceTo('2027-01-11T19:30');

    expect(
      screen.getByRole('button', {name: 'Go to bed now'}),
    ).toBeOnTheScreen();
  });

  it('delivers no notice and no ring afterwards', async () => {
    const app = await renderLockingApp();

    await goToBedNow(app);
    await app.stayClosedUntil('2027-01-12T08:00');

    expect(app.phone.notifier.deliveries).toEqual([]);
  });

  it('counts for the streak with no lateness', async () => {
    const app = await renderLockingApp();

    await goToBedNow(app);
    await app.launch();

    expect(getStoredNights(app.phone).at(-1).lateMinutes).toBe(0);
    expect(screen.getByLabelText('Streak: 3 nights')).toBeOnTheScreen();
  });

  it('still starts the lock at bedtime', async () => {
    const app = await renderLockingApp();
    await goToBedNow(app);

    await app.stayClosedUntil('2027-01-11T22:20');
    expect(app.phone.appLocker.getShieldTitle()).toBeNull();
    await app.advanceTo('2027-01-11T22:31');

    expect(app.phone.appLocker.getShieldTitle()).toMatch(/06:30/);
  });
});

describe('moving tonight', () => {
  it('moves the alarm for that night only', async () => {
    const app = await renderLockingApp();

    await moveTonight(app, 2);

    const rings = getPendingRings(app.phone);
    expect(rings[0]).toBe('2027-01-11T23:00:00.000Z');
    expect(rings).toContain('2027-01-12T22:30:00.000Z');
  });

  it('moves the lock', async () => {
    const app = await renderLockingApp();

    await moveTonight(app, -2);
    await app.stayClosedUntil('2027-01-11T22:01');

    expect(app.phone.appLocker.getShieldTitle()).toMatch(/06:00/);
  });

  it('measures lateness from the moved time', async () => {
    const app = await renderLockingApp({now: '2027-01-11T22:20'});
    await moveTonight(app, 4);

    await app.stayClosedUntil('2027-01-11T23:35');
    await app.launch();
    await app.press('Get Into Bed');
    await app.passBedCheck();
    await app.launch();

    expect(screen.getByLabelText('Streak: 3 nights')).toBeOnTheScreen();
  });

  it('is undone from Home', async () => {
    const app = await renderLockingApp();
    await moveTonight(app, 2);

    await app.press('Moved from 22:30 · Undo');

    expect(getPendingRings(app.phone)[0]).toBe('2027-01-11T22:30:00.000Z');
  });

  it('is refused into the past', async () => {
    const app = await renderLockingApp({now: '2027-01-11T22:20'});

    await moveTonight(app, -1);

    expect(screen.getByText('That time has already passed.')).toBeOnTheScreen();
    expect(getPendingRings(app.phone)[0]).toBe('2027-01-11T22:30:00.000Z');
  });

  it('is refused onto another bedtime', async () => {
    const schedules = [
      buildSchedule(),
      buildSchedule({id: 'b', time: '01:30'}),
    ];
    const app = await renderLockingApp({schedules});

    await moveTonight(app, 1);

    expect(
      screen.getByText(/within 3 hours of another bedtime/),
    ).toBeOnTheScreen();
  });
});

describe('skipping tonight', () => {
  it('neither rings nor locks', async () => {
    const app = await renderLockingApp();

    await skipTonight(app);
    await app.stayClosedUntil('2027-01-12T02:00');

    expect(app.phone.notifier.deliveries).toEqual([]);
    expect(app.phone.appLocker.getShieldTitle()).toBeNull();
  });

  it('covers both bedtimes of one night', async () => {
    const schedules = [
      buildSchedule(),
      buildSchedule({id: 'b', time: '02:00'}),
    ];
    const app = await renderLockingApp({schedules});

    await skipTonight(app);

    expect(getPendingRings(app.phone)[0]).toBe('2027-01-12T22:30:00.000Z');
  });

  it('is recorded and neutral for the streak', async () => {
    const app = await renderLockingApp();

    await skipTonight(app);
    await app.stayClosedUntil('2027-01-12T08:00');
    await app.launch();

    expect(getStoredNights(app.phone).at(-1).state).toBe('skipped');
    expect(screen.getByLabelText('Streak: 2 nights')).toBeOnTheScreen();
  });

  it('is undone from Home', async () => {
    const app = await renderLockingApp();
    await skipTonight(app);

    await app.press('Undo');

    expect(getPendingRings(app.phone)[0]).toBe('2027-01-11T22:30:00.000Z');
  });
});

describe('pausing', () => {
  it('is silent from 18 to 24 January, then extends a streak of 12', async () => {
    const app = await renderApp({
      now: '2027-01-18T12:00',
      state: buildPersistedState({history: buildHistory(12, '2027-01-17')}),
    });
    await pauseThrough(app, '2027-01-24');

    await app.stayClosedUntil('2027-01-25T21:59');
    await app.launch();
    expect(app.phone.notifier.deliveries).toEqual([]);
    expect(screen.getByLabelText('Streak: 12 nights')).toBeOnTheScreen();
    await goToBedNow(app);
    await app.launch();

    expect(screen.getByLabelText('Streak: 13 nights')).toBeOnTheScreen();
  });

  it('does not lock', async () => {
    const app = await renderLockingApp();

    await pauseThrough(app, '2027-01-13');
    await app.stayClosedUntil('2027-01-13T23:00');

    expect(app.phone.appLocker.getShieldTitle()).toBeNull();
  });

  it('rings and locks on the first night after 90 days with the app closed', async () => {
    const app = await renderLockingApp();

    await pauseThrough(app, '2027-04-10');
    await app.stayClosedUntil('2027-04-11T22:31');

    expect(getDeliveredRings(app.phone)).toEqual(['2027-04-11T21:30:00.000Z']);
    expect(app.phone.appLocker.getShieldTitle()).toMatch(/06:30/);
  });

  it('is ended from Home', async () => {
    const app = await renderLockingApp();
    await pauseThrough(app, '2027-01-24');

    await app.press('Resume now');

    expect(getPendingRings(app.phone)[0]).toBe('2027-01-11T22:30:00.000Z');
  });

  it.each([
    ['2027-01-10', 'That date has already passed.'],
    ['2027-04-11', 'A pause can last up to 90 days.'],
  ])('is refused through %s', async (date, reason) => {
    const app = await renderLockingApp();

    await pauseThrough(app, date);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(getPendingRings(app.phone)[0]).toBe('2027-01-11T22:30:00.000Z');
  });
});
