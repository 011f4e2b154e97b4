import {createClock} from './createClock';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-15T22:30:00Z')}));
afterEach(() => jest.useRealTimers());

it('returns the system time', () => {
  expect(createClock().now().toISOString()).toBe('2027-01-15T22:30:00.000Z');
});

it('calls a timer once, after its delay', () => {
  const callTimes = [];
  createClock().setTimer(() => callTimes.push(new Date().toISOString()), 1000);

  jest.advanceTimersByTime(5000);

  expect(callTimes).toEqual(['2027-01-15T22:30:01.000Z']);
});

it('does not call a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = createClock().setTimer(callback, 1000);

  cancelTimer();
  jest.advanceTimersByTime(5000);

  expect(callback).not.toHaveBeenCalled();
});
