import {screen} from '@testing-library/react-native';
import {buildPersistedState, buildSchedule} from '../builders';
import {getDeliveredRings, getStoredNights} from '../createTestPhone';
import {renderApp} from '../renderApp';

const MANUAL_BUTTON = {name: "I'm in bed"};

async function renderAlarm(options = {}) {
  const app = await renderApp({now: '2027-01-11T22:29', ...options});
  await app.advanceTo('2027-01-11T22:30:40');
  return app;
}

async function openBedCheck(options = {}) {
  const app = await renderAlarm(options);
  await app.press('Get Into Bed');
  return app;
}

function openBedCheckWithFrequentRepeats() {
  const schedules = [buildSchedule({snoozeMinutes: 1})];
  return openBedCheck({state: buildPersistedState({schedules})});
}

it('passes when lying on one side', async () => {
  const app = await openBedCheck();

  app.phone.camera.posture = 'lyingOnSide';
  await app.advanceBy(3500);

  expect(getStoredNights(app.phone)).toMatchObject([{checkMethod: 'camera'}]);
});

it('does not pass when sitting upright with a clear face', async () => {
  const app = await openBedCheck();

  await app.advanceBy(10_000);

  expect(getStoredNights(app.phone)).toMatchObject([{state: 'ringing'}]);
});

it('does not pass before 3 seconds', async () => {
  const app = await openBedCheck();

  app.phone.camera.posture = 'lying';
  await app.advanceBy(2500);

  expect(screen.getByText('Hold still… 1')).toBeOnTheScreen();
});

it.each([
  ['noFace', 'Bring your face into the outline'],
  ['faceMisaligned', 'Line the phone up with your face'],
  ['upright', 'Lie all the way back'],
  ['facingDown', 'Roll onto your back or side'],
])('shows the hint for %s', async (posture, hint) => {
  const app = await openBedCheck();

  app.phone.camera.posture = posture;
  await app.advanceBy(1000);

  expect(screen.getByText(hint)).toBeOnTheScreen();
});

it('offers manual confirmation only after 60 seconds', async () => {
  const app = await openBedCheck();
  await app.advanceBy(59_000);
  expect(screen.queryByRole('button', MANUAL_BUTTON)).toBeNull();

  await app.advanceBy(1000);
  await app.press("I'm in bed");

  expect(getStoredNights(app.phone)).toMatchObject([{checkMethod: 'manual'}]);
});

it('restarts the 60 seconds on Try again', async () => {
  const app = await openBedCheck();
  await app.advanceBy(60_000);

  await app.press('Try again');

  expect(screen.queryByRole('button', MANUAL_BUTTON)).toBeNull();
});

it('check 6: goes straight to manual confirmation without the camera permission', async () => {
  const app = await openBedCheck({permissions: {camera: 'denied'}});

  await app.press("I'm in bed");

  expect(getStoredNights(app.phone)).toMatchObject([{checkMethod: 'manual'}]);
});

it.each([
  ['fails', {condition: 'failing'}],
  ['never calls back', {condition: 'stalled'}],
  ['has no gravity', {posture: 'gravityUnavailable'}],
])('offers manual confirmation when the camera %s', async (_name, camera) => {
  const app = await renderAlarm();
  Object.assign(app.phone.camera, camera);

  await app.press('Get Into Bed');
  await app.advanceBy(5000);

  expect(screen.getByRole('button', MANUAL_BUTTON)).toBeOnTheScreen();
});

it('stops the camera in the background', async () => {
  const app = await openBedCheck();

  await app.moveToBackground();

  expect(app.phone.camera.isActive).toBe(false);
});

it('keeps the screen awake from the check into the wind-down', async () => {
  const app = await openBedCheck();
  expect(app.phone.display.isKeptAwake).toBe(true);

  await app.passBedCheck();

  expect(app.phone.display.isKeptAwake).toBe(true);
});

it('is silent for as long as it is open', async () => {
  const app = await openBedCheckWithFrequentRepeats();

  await app.advanceTo('2027-01-11T22:34:30');

  expect(getDeliveredRings(app.phone)).toEqual(['2027-01-11T22:30:00.000Z']);
  expect(app.phone.notifier.getDisplayed()).toEqual([]);
});

it('rings again by 22:33 when the app is killed at 22:31:10', async () => {
  const app = await openBedCheckWithFrequentRepeats();
  await app.advanceTo('2027-01-11T22:31:10');

  app.kill();
  await app.advanceTo('2027-01-11T22:33');

  expect(getDeliveredRings(app.phone)).toEqual([
    '2027-01-11T22:30:00.000Z',
    '2027-01-11T22:33:00.000Z',
  ]);
});

it('rings at the next repeat when the check is abandoned', async () => {
  const app = await openBedCheckWithFrequentRepeats();

  await app.press('Back');
  await app.advanceTo('2027-01-11T22:31');

  expect(getDeliveredRings(app.phone)).toContain('2027-01-11T22:31:00.000Z');
});

describe('with a screen reader', () => {
  async function renderAlarmWithScreenReader() {
    const app = await renderAlarm();
    app.phone.screenReader.setEnabled(true);
    return app;
  }

  it('focuses Get Into Bed', async () => {
    const app = await renderAlarmWithScreenReader();

    const {props} = app.phone.screenReader.getFocusedView();

    expect(props.accessibilityLabel).toBe('Get Into Bed');
  });

  it('announces the hints', async () => {
    const app = await renderAlarmWithScreenReader();

    await app.press('Get Into Bed');
    await app.advanceBy(1000);

    expect(app.phone.screenReader.announcements).toContain(
      'Lie all the way back',
    );
  });

  it('offers manual confirmation without the wait', async () => {
    const app = await renderAlarmWithScreenReader();

    await app.press('Get Into Bed');

    expect(screen.getByRole('button', MANUAL_BUTTON)).toBeOnTheScreen();
  });
});
