import {buildNight} from '../../test/builders';
import {buildLockPlan} from './lockPlan';

const NOW = '2027-01-11T18:00:00.000Z';

function buildLockedNight(start, end) {
  return buildNight({
    lockStart: new Date(start).toISOString(),
    lockEnd: new Date(end).toISOString(),
  });
}

it('merges overlapping windows', () => {
  const nights = [
    buildLockedNight('2027-01-11T21:00', '2027-01-12T02:00'),
    buildLockedNight('2027-01-12T01:00', '2027-01-12T07:00'),
  ];

  expect(buildLockPlan(nights, NOW).windows).toEqual([
    {startAt: '2027-01-11T21:00:00.000Z', endAt: '2027-01-12T07:00:00.000Z'},
  ]);
});

it('registers one activity for nights with the same wall times', () => {
  const nights = [
    buildLockedNight('2027-01-11T22:30', '2027-01-12T06:30'),
    buildLockedNight('2027-01-12T22:30', '2027-01-13T06:30'),
  ];

  expect(buildLockPlan(nights, NOW).activities).toEqual([
    {
      name: 'lock-2230-0630',
      start: {hour: 22, minute: 30},
      end: {hour: 6, minute: 30},
    },
  ]);
});

it('ends the activity after the repeated hour when the lock ends in its second occurrence', () => {
  const nights = [buildLockedNight('2027-10-30T21:30Z', '2027-10-31T01:30Z')];

  expect(buildLockPlan(nights, NOW).activities).toMatchObject([
    {end: {hour: 2, minute: 0}},
  ]);
});

it('makes an activity at least 15 minutes long on the wall clock', () => {
  const nights = [buildLockedNight('2027-10-31T00:50Z', '2027-10-31T01:20Z')];

  expect(buildLockPlan(nights, NOW).activities).toMatchObject([
    {name: 'lock-0150-0205'},
  ]);
});
