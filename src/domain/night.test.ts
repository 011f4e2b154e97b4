import {buildNight} from '../../test/builders';
import {checkInNight, getMaxRepeatCount, getNightOutcome} from './night';

it.each([
  [1, 30],
  [5, 30],
  [6, 29],
  [10, 17],
])('at a %i-minute interval repeats %i times', (snoozeMinutes, expected) => {
  expect(getMaxRepeatCount(buildNight({snoozeMinutes}))).toBe(expected);
});

it('rounds lateness down', () => {
  const night = buildNight({state: 'ringing'});

  const checkedIn = checkInNight(night, 'camera', '2027-01-10T23:00:59.000Z');

  expect(checkedIn.lateMinutes).toBe(30);
});

it.each([
  [30, 'onTime'],
  [31, 'late'],
])('rates a night that is %i minutes late as %s', (lateMinutes, expected) => {
  expect(getNightOutcome(buildNight({lateMinutes}))).toBe(expected);
});
