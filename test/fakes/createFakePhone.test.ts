import {buildLockSelection} from '../builders';
import {createFakePhone} from './createFakePhone';
import {MAX_READABLE_ROW_BYTES} from './createFakeStorage';

const NOW = '2027-01-11T20:00:00.000Z';
const MINUTE_MS = 60_000;

function launchPhone(options = {}) {
  const phone = createFakePhone({now: NOW, platform: 'ios', ...options});
  return {phone, services: phone.createServices()};
}

function buildRequest(minutesAhead) {
  return {
    id: `ring-${minutesAhead}`,
    triggerAt: new Date(Date.parse(NOW) + minutesAhead * MINUTE_MS),
    title: 'Bedtime',
    body: 'Get into bed',
    alert: 'chimes',
  };
}

describe('process', () => {
  it('holds an overdue timer until the app returns to the foreground', async () => {
    const {phone, services} = launchPhone();
    const firedAt = [];
    services.clock.setTimer(() => firedAt.push(phone.clock.now()), MINUTE_MS);
    phone.lifecycle.setForeground(false);

    await phone.clock.advanceTo('2027-01-11T21:00Z');
    phone.lifecycle.setForeground(true);

    expect(firedAt).toEqual([new Date('2027-01-11T21:00Z')]);
  });

  it('drops the timers and listeners of a killed process', async () => {
    const {phone, services} = launchPhone();
    const callback = jest.fn();
    services.clock.setTimer(callback, MINUTE_MS);
    services.lifecycle.onChange(callback);

    phone.killApp();
    phone.createServices();
    await phone.clock.advanceBy(MINUTE_MS);

    expect(callback).not.toHaveBeenCalled();
  });

  it('ignores a write from a killed process', async () => {
    const {phone, services} = launchPhone();
    phone.killApp();

    void services.storage.multiSet([['key', 'value']]);
    await phone.clock.advanceBy(0);

    expect(phone.storage.rows.size).toBe(0);
  });
});

describe('storage', () => {
  it('writes a row over 2 MB and fails to read it', async () => {
    const {storage} = launchPhone().services;

    await storage.multiSet([['key', 'x'.repeat(MAX_READABLE_ROW_BYTES + 1)]]);

    await expect(storage.multiGet(['key'])).rejects.toThrow('too big');
  });
});

describe('notifier', () => {
  it('evicts the first added of 65 notifications', async () => {
    const {notifier} = launchPhone().services;

    for (let minutes = 1; minutes <= 65; minutes++) {
      await notifier.schedule(buildRequest(minutes));
    }

    const pendingIds = await notifier.getPendingIds();
    expect(pendingIds).toHaveLength(64);
    expect(pendingIds).not.toContain('ring-1');
  });

  it('rejects a timestamp that is not in the future', async () => {
    const {notifier} = launchPhone().services;

    await expect(notifier.schedule(buildRequest(0))).rejects.toThrow('future');
  });

  it('delivers while the app is dead', async () => {
    const {phone, services} = launchPhone();
    await services.notifier.schedule(buildRequest(1));

    phone.killApp();
    await phone.clock.advanceBy(MINUTE_MS);

    expect(phone.notifier.deliveries).toMatchObject([{id: 'ring-1'}]);
  });

  it('delivers nothing without permission', async () => {
    const {phone, services} = launchPhone({
      permissions: {notifications: 'denied'},
    });
    await services.notifier.schedule(buildRequest(1));

    await phone.clock.advanceBy(MINUTE_MS);

    expect(phone.notifier.deliveries).toEqual([]);
  });

  it.each([
    ['ios', 0],
    ['android', 1],
  ])(
    'on %s reports a background delivery %i times',
    async (platform, eventCount) => {
      const {phone, services} = launchPhone({platform});
      const listener = jest.fn(async () => {});
      services.notifier.onEvent(listener);
      await services.notifier.schedule(buildRequest(1));

      phone.lifecycle.setForeground(false);
      await phone.clock.advanceBy(MINUTE_MS);

      expect(listener).toHaveBeenCalledTimes(eventCount);
    },
  );

  it('reports a press to the process that starts after it', async () => {
    const {phone, services} = launchPhone();
    const listener = jest.fn(async () => {});
    await services.notifier.schedule(buildRequest(1));
    phone.killApp();
    await phone.clock.advanceBy(MINUTE_MS);

    await phone.notifier.press('ring-1');
    phone.createServices().notifier.onEvent(listener);

    expect(listener).toHaveBeenCalledWith({type: 'pressed', id: 'ring-1'});
  });
});

describe('app locker', () => {
  const ACTIVITY = {
    name: 'lock-2330-0130',
    start: {hour: 23, minute: 30},
    end: {hour: 1, minute: 30},
  };

  async function launchWithLock(appCount = 3) {
    const {phone, services} = launchPhone();
    phone.appLocker.setSelection(buildLockSelection({appCount}));
    services.appLocker.storeWindows([
      {
        startAt: '2027-01-11T23:30:00.000Z',
        endAt: '2027-01-12T01:30:00.000Z',
        shieldTitle: 'Locked',
      },
    ]);
    await services.appLocker.startActivity(ACTIVITY);
    return phone;
  }

  it.each([
    ['2027-01-11T23:29Z', null],
    ['2027-01-12T00:01Z', 'Locked'],
    ['2027-01-12T01:31Z', null],
    ['2027-01-13T00:01Z', null],
  ])('with the app dead, the shield at %s is %s', async (instant, expected) => {
    const phone = await launchWithLock();

    phone.killApp();
    await phone.clock.advanceTo(instant);

    expect(phone.appLocker.getShieldTitle()).toBe(expected);
  });

  it('shields nothing when more than 50 apps are selected', async () => {
    const phone = await launchWithLock(51);

    await phone.clock.advanceTo('2027-01-12T00:01Z');

    expect(phone.appLocker.getShieldTitle()).toBeNull();
  });

  it('runs the monitor when a running activity is stopped', async () => {
    const phone = await launchWithLock();
    await phone.clock.advanceTo('2027-01-12T00:01Z');
    phone.appLocker.storeWindows([]);

    phone.appLocker.stopActivity(ACTIVITY.name);

    expect(phone.appLocker.getShieldTitle()).toBeNull();
  });

  it.each([
    [{name: 'short', end: {hour: 23, minute: 44}}, 'under 15 minutes'],
    [{name: 'night_lock'}, 'underscore'],
    [{name: 'lock-2330'}, 'prefix'],
  ])('rejects the activity %j', async (changes, message) => {
    const {appLocker} = await launchWithLock();

    await expect(
      appLocker.startActivity({...ACTIVITY, ...changes}),
    ).rejects.toThrow(message);
  });

  it('rejects a 21st activity', async () => {
    const {appLocker} = launchPhone().services;
    for (let index = 10; index < 30; index++) {
      await appLocker.startActivity({...ACTIVITY, name: `lock-${index}`});
    }

    await expect(
      appLocker.startActivity({...ACTIVITY, name: 'lock-30'}),
    ).rejects.toThrow('exceeds 20');
  });
});
