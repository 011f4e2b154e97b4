import {createFakeClock} from './createFakeClock';

const NOW = '2027-01-11T20:00:00.000Z';

it('fires timers in time order, each at its own time', async () => {
  const clock = createFakeClock(NOW);
  const firedAt = [];
  clock.setTimer(() => firedAt.push(clock.now().toISOString()), 2000);
  clock.setTimer(() => firedAt.push(clock.now().toISOString()), 1000);

  await clock.advanceBy(5000);

  expect(firedAt).toEqual([
    '2027-01-11T20:00:01.000Z',
    '2027-01-11T20:00:02.000Z',
  ]);
});

it('fires a timer that a promise chain sets during the advance', async () => {
  const clock = createFakeClock(NOW);
  const callback = jest.fn();
  clock.setTimer(async () => {
    for (let index = 0; index < 1000; index++) {
      await Promise.resolve();
    }
    clock.setTimer(callback, 1000);
  }, 1000);

  await clock.advanceBy(2000);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('fires only wall timers when the user sets the clock forward', async () => {
  const clock = createFakeClock(NOW);
  const fired = [];
  clock.setTimer(() => fired.push('delay'), 60_000);
  clock.setWallTimer(() => fired.push('wall'), new Date('2027-01-11T20:01Z'));

  await clock.setTime('2027-01-11T21:00Z');

  expect(fired).toEqual(['wall']);
});
