import {screen} from '@testing-library/react-native';
import {
  buildEntitlement,
  buildPersistedState,
  buildSchedule,
} from '../builders';
import {getStoredState} from '../createTestPhone';
import {renderApp} from '../renderApp';
import {renderLockingApp} from '../renderLockingApp';
import {setTimeZone} from '../timeZone';

const SHIELD_TITLE = 'Bedtime — locked until 06:30';

async function openLockedApps(app) {
  await app.press('Settings');
  await app.press(/^Locked apps/);
}

async function chooseApps(app, appCount) {
  await openLockedApps(app);
  await app.press(/^(Choose|Change) apps/);
  await app.run(() => app.phone.appPicker.select(appCount));
}

async function openEditor(app) {
  await app.press('Settings');
  await app.press(/^Bedtimes/);
  await app.press(/^Edit 22:30/);
}

/** Returns the app on Home at 00:10, in bed since 22:00 and locked since 22:30. */
async function renderRunningLock() {
  const app = await renderLockingApp({now: '2027-01-11T22:00', history: []});
  await app.press('Go to bed now');
  await app.passBedCheck();
  await app.stayClosedUntil('2027-01-12T00:10');
  await app.launch();
  return app;
}

async function getShieldTitleAt(app, date) {
  await app.stayClosedUntil(date);
  return app.phone.appLocker.getShieldTitle();
}

it('check 8: shields a chosen app at bedtime + 10 minutes, and not at + 61', async () => {
  const app = await renderLockingApp({
    schedules: [buildSchedule({lockMinutes: 60})],
    lockSelection: null,
  });

  await chooseApps(app, 1);

  expect(await getShieldTitleAt(app, '2027-01-11T22:40')).toBe(
    'Bedtime — locked until 23:30',
  );
  expect(await getShieldTitleAt(app, '2027-01-11T23:31')).toBeNull();
});

it('locks across midnight with the app closed', async () => {
  const schedules = [buildSchedule({time: '23:30', lockMinutes: 120})];
  const app = await renderLockingApp({schedules});

  for (const date of ['01-11T23:59', '01-12T00:01', '01-12T01:29']) {
    expect(await getShieldTitleAt(app, `2027-${date}`)).toMatch(/01:30/);
  }
  expect(await getShieldTitleAt(app, '2027-01-12T01:31')).toBeNull();
});

it('does not lock on a night without a bedtime', async () => {
  const app = await renderLockingApp({schedules: [buildSchedule({days: [1]})]});

  expect(await getShieldTitleAt(app, '2027-01-12T23:00')).toBeNull();
});

it("keeps tonight's end when the lock is shortened at 00:10", async () => {
  const app = await renderRunningLock();
  await openEditor(app);

  for (let minutes = 480; minutes > 30; minutes -= 30) {
    await app.press('Decrease Lock apps for');
  }
  await app.press('Save');

  expect(await getShieldTitleAt(app, '2027-01-12T06:28')).toBe(SHIELD_TITLE);
  expect(await getShieldTitleAt(app, '2027-01-12T06:31')).toBeNull();
  expect(await getShieldTitleAt(app, '2027-01-12T22:31')).toMatch(/23:00/);
});

it('shows a running lock on Home', async () => {
  await renderRunningLock();

  expect(screen.getByText('Apps locked until 06:30')).toBeOnTheScreen();
});

it('does not re-register an activity on launch', async () => {
  const app = await renderRunningLock();

  expect(app.phone.appLocker.calls).toEqual([
    {method: 'startActivity', name: 'lock-2230-0630'},
  ]);
});

it('keeps the lock when the authorization reads undetermined at launch', async () => {
  const app = await renderRunningLock();

  app.phone.permissions.setStatus('screenTime', 'undetermined');
  await app.launch();
  app.phone.permissions.setStatus('screenTime', 'granted');

  expect(app.phone.appLocker.getShieldTitle()).toBe(SHIELD_TITLE);
});

it('asks for access again when a backup restored the selection without it', async () => {
  const app = await renderLockingApp();

  app.phone.permissions.setStatus('screenTime', 'undetermined');
  await app.launch();

  expect(screen.getByText('Screen Time access is off.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Apps will lock/)).toBeNull();
});

it('ends the lock at once when the schedule is deleted', async () => {
  const app = await renderRunningLock();
  await openEditor(app);

  await app.press('Delete bedtime');
  await app.press('Delete');

  expect(app.phone.appLocker.getShieldTitle()).toBeNull();
});

it('clears the shield and the selection on Delete all data', async () => {
  const app = await renderRunningLock();
  await app.press('Settings');

  await app.press('Delete all data');
  await app.press('Delete everything');

  const {appLocker} = app.phone;
  expect(appLocker.getShieldTitle()).toBeNull();
  expect(appLocker.getActivityNames()).toEqual([]);
  expect(appLocker.getSelection()).toBeNull();
});

it('does not offer the picker during a lock', async () => {
  const app = await renderRunningLock();

  await openLockedApps(app);

  expect(screen.queryByRole('button', {name: 'Change apps'})).toBeNull();
  expect(screen.getByText('Locked until 06:30')).toBeOnTheScreen();
});

it('warns about 51 apps and claims no lock on Home', async () => {
  const app = await renderLockingApp();

  await chooseApps(app, 51);
  expect(screen.getByText(/at most 50 apps.*categories/)).toBeOnTheScreen();
  await app.launch();

  expect(screen.queryByText(/^Apps (will lock|locked)/)).toBeNull();
  expect(screen.getByText("Apps won't lock")).toBeOnTheScreen();
});

it('stops locking after a lapse with the app closed', async () => {
  const entitlement = buildEntitlement({expiresAt: '2027-01-06T00:00:00.000Z'});
  const app = await renderLockingApp({entitlement});

  expect(await getShieldTitleAt(app, '2027-01-13T01:00')).toBe(SHIELD_TITLE);
  expect(await getShieldTitleAt(app, '2027-01-13T23:00')).toBeNull();
});

it('leaves no shield up by day after travelling east with the app closed', async () => {
  const app = await renderLockingApp();

  app.kill();
  setTimeZone('Europe/Berlin');

  expect(await getShieldTitleAt(app, '2027-01-12T12:00')).toBeNull();
});

it('replaces the lock settings with a banner when access is denied', async () => {
  const app = await renderApp({
    state: buildPersistedState({entitlement: buildEntitlement()}),
    permissions: {screenTime: 'denied'},
  });

  await openEditor(app);

  expect(screen.getByText('Screen Time access is off.')).toBeOnTheScreen();
  expect(screen.queryByText('Lock apps for')).toBeNull();
});

it('offers no locking on Android', async () => {
  const app = await renderApp({platform: 'android'});

  await app.press('Settings');
  expect(screen.queryByText(/\block/i)).toBeNull();
  await app.press(/^Bedtimes/);
  await app.press(/^Edit 22:30/);

  expect(screen.queryByText(/\block/i)).toBeNull();
});

describe('the emergency unlock', () => {
  async function startWait() {
    const app = await renderRunningLock();
    await app.press('Apps locked until 06:30');
    await app.press('Start the 60-second wait');
    return app;
  }

  it('ends the lock after 60 seconds', async () => {
    const app = await startWait();

    await app.advanceBy(59_000);
    expect(app.phone.appLocker.getShieldTitle()).toBe(SHIELD_TITLE);
    await app.advanceBy(1000);

    expect(app.phone.appLocker.getShieldTitle()).toBeNull();
  });

  it('stops waiting when the user leaves the app', async () => {
    const app = await startWait();

    await app.moveToBackground();
    await app.advanceBy(60_000);
    await app.moveToForeground();

    expect(app.phone.appLocker.getShieldTitle()).toBe(SHIELD_TITLE);
  });

  it('completes beneath an alarm that repeats every minute', async () => {
    const schedules = [buildSchedule({snoozeMinutes: 1})];
    const app = await renderLockingApp({schedules, now: '2027-01-11T22:29'});
    await app.advanceTo('2027-01-11T22:30:30');
    await app.press('Close');
    await app.press('Apps locked until 06:30');

    await app.press('Start the 60-second wait');
    await app.advanceBy(60_000);

    expect(app.phone.appLocker.getShieldTitle()).toBeNull();
  });

  it('is noted in History and keeps the streak', async () => {
    const app = await startWait();
    await app.advanceBy(60_000);

    await app.press('Done');
    await app.press('Streak: 1 night');

    expect(screen.getByText('Emergency unlock at 00:11')).toBeOnTheScreen();
  });

  it('leaves the next night locked and ringing', async () => {
    const app = await startWait();

    await app.advanceBy(60_000);

    expect(getStoredState(app.phone).nights.upcoming[0].state).toBe('pending');
    expect(await getShieldTitleAt(app, '2027-01-12T22:31')).toBe(SHIELD_TITLE);
  });
});
