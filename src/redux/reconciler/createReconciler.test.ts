import {buildHistory, buildPersistedState} from '../../../test/builders';
import {
  createTestPhone,
  getDeliveredRings,
  getStoredNights,
} from '../../../test/createTestPhone';
import {launchStore} from '../../../test/launchStore';
import {selectPendingNight} from '../selectors/nights';
import {checkIn} from '../thunks/alarm';
import {setNightSkipped} from '../thunks/tonight';

it('re-arms listed notifications on a cold start', async () => {
  const phone = createTestPhone({platform: 'android'});
  await launchStore(phone);
  phone.killApp();
  phone.notifier.disarmPending();

  await launchStore(phone);
  phone.killApp();
  await phone.clock.advanceTo('2027-01-11T22:30');

  expect(getDeliveredRings(phone)).toEqual(['2027-01-11T22:30:00.000Z']);
});

it('re-arms listed notifications when exact alarms are allowed', async () => {
  const phone = createTestPhone({
    platform: 'android',
    permissions: {exactAlarms: 'denied'},
  });
  await launchStore(phone);
  phone.notifier.disarmPending();

  phone.permissions.setStatus('exactAlarms', 'granted');
  phone.lifecycle.setForeground(false);
  await phone.clock.advanceTo('2027-01-11T22:30');

  expect(getDeliveredRings(phone)).toEqual(['2027-01-11T22:30:00.000Z']);
});

it('never schedules an id that it has cancelled', async () => {
  const phone = createTestPhone();
  const store = await launchStore(phone);
  const night = selectPendingNight(store.getState());
  store.dispatch(setNightSkipped(night, true));
  await phone.clock.advanceBy(0);
  const cancelledIds = phone.notifier.calls.flatMap(call => call.ids ?? []);

  store.dispatch(setNightSkipped(night, false));
  await phone.clock.advanceBy(0);

  const pendingIds = await phone.notifier.getPendingIds();
  expect(cancelledIds).not.toEqual([]);
  expect(pendingIds.filter(id => cancelledIds.includes(id))).toEqual([]);
});

it('records a ringing night in a headless process', async () => {
  const phone = createTestPhone({platform: 'android'});
  await launchStore(phone);
  phone.killApp();
  phone.onLaunchRequest(options => launchStore(phone, options));

  await phone.clock.advanceTo('2027-01-11T22:36');

  expect(getStoredNights(phone)).toMatchObject([
    {state: 'ringing', alarmRepeats: 1},
  ]);
});

it('writes under 250 KB for a whole night after ten years of nights', async () => {
  const state = buildPersistedState({
    history: buildHistory(3650, '2027-12-30'),
  });
  const phone = createTestPhone({state, now: '2027-12-31T22:00'});
  const store = await launchStore(phone);
  phone.storage.writes.length = 0;

  store.dispatch(checkIn('camera'));
  await phone.clock.advanceTo('2027-12-31T22:10');

  const {writes} = phone.storage;
  expect(getStoredNights(phone).at(-1).state).toBe('done');
  expect(writes.reduce((sum, {byteCount}) => sum + byteCount, 0)).toBeLessThan(
    250_000,
  );
});
