import {screen} from '@testing-library/react-native';
import {
  getDeliveredRings,
  getPendingRings,
  getStoredNights,
} from '../createTestPhone';
import {renderApp} from '../renderApp';

async function ringTestAlarm(options = {}) {
  const app = await renderApp(options);
  await app.press(/test run/i);
  await app.advanceBy(5000);
  return app;
}

it('fires a real notification a few seconds ahead', async () => {
  const app = await ringTestAlarm();

  expect(getDeliveredRings(app.phone)).toEqual(['2027-01-11T18:00:05.000Z']);
});

it('goes through the night and ends by asking whether the alarm was heard', async () => {
  const app = await ringTestAlarm();

  await app.press('Get Into Bed');
  await app.passBedCheck();
  await app.advanceBy(60_000);

  expect(screen.getByText('Did you hear the alarm?')).toBeOnTheScreen();
});

it('records nothing, even when an early check-in is possible', async () => {
  const app = await ringTestAlarm({now: '2027-01-11T21:00'});

  await app.press('Get Into Bed');
  await app.passBedCheck();

  expect(getStoredNights(app.phone)).toEqual([]);
  expect(getPendingRings(app.phone)[0]).toBe('2027-01-11T22:30:00.000Z');
});

it.each([
  ['ios', 'Silent mode'],
  ['android', 'Alarm volume'],
])('gives the fix for %s when it was not heard', async (platform, fix) => {
  const app = await ringTestAlarm({platform});
  await app.press('Close');

  await app.press("No, I didn't");

  expect(screen.getByText(fix)).toBeOnTheScreen();
});

it('does not ring after it is cancelled', async () => {
  const app = await renderApp();
  await app.press('Start a test run');

  await app.press('Cancel');
  await app.advanceBy(10_000);

  expect(getDeliveredRings(app.phone)).toEqual([]);
});

it('gives way to the real alarm', async () => {
  const app = await ringTestAlarm({now: '2027-01-11T22:29'});

  await app.advanceTo('2027-01-11T22:30');

  expect(screen.getByText('First ring · again at 22:35')).toBeOnTheScreen();
});

it('closes its bed check on timing out, so that the real night stays open', async () => {
  const app = await ringTestAlarm({now: '2027-01-11T20:00'});
  await app.press('Get Into Bed');
  await app.moveToBackground();
  await app.advanceBy(11 * 60_000);

  await app.moveToForeground();
  await app.passBedCheck();

  expect(getStoredNights(app.phone)).toEqual([]);
});
