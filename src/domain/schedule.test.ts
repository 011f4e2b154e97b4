import {buildSchedule} from '../../test/builders';
import cases from '../../test/fixtures/next-bedtime.json';
import {setTimeZone} from '../../test/timeZone';
import {getNextBedtime} from './schedule';

const MORE_ZONE_CASES = [
  // Clocks go forward by 30 minutes at 02:00.
  [
    'Australia/Lord_Howe',
    '02:15',
    '2027-10-02T08:00Z',
    '2027-10-02',
    '2027-10-02T15:45',
  ],
  // Midnight does not exist on 5 September.
  [
    'America/Santiago',
    '00:30',
    '2027-09-04T20:00Z',
    '2027-09-04',
    '2027-09-05T04:30',
  ],
  // 23:30 occurs twice on 3 April.
  [
    'America/Santiago',
    '23:30',
    '2027-04-03T20:00Z',
    '2027-04-03',
    '2027-04-04T02:30',
  ],
  [
    'Asia/Kathmandu',
    '22:30',
    '2027-01-11T10:00Z',
    '2027-01-11',
    '2027-01-11T16:45',
  ],
  [
    'Pacific/Kiritimati',
    '05:59',
    '2027-12-31T12:00Z',
    '2027-12-31',
    '2027-12-31T15:59',
  ],
  [
    'Pacific/Pago_Pago',
    '06:00',
    '2028-01-01T12:00Z',
    '2028-01-01',
    '2028-01-01T17:00',
  ],
];

it.each(cases)(
  'finds $time after $now in $timeZone',
  ({timeZone, time, days, now, expected}) => {
    setTimeZone(timeZone);

    const bedtime = getNextBedtime(
      [buildSchedule({time, days})],
      new Date(now),
    );

    expect(bedtime).toEqual(expected);
  },
);

it.each(MORE_ZONE_CASES)(
  'finds the bedtime in %s at %s',
  (timeZone, time, now, date, utcTime) => {
    setTimeZone(timeZone);

    const bedtime = getNextBedtime([buildSchedule({time})], new Date(now));

    expect(bedtime).toEqual({date, scheduledAt: `${utcTime}:00.000Z`});
  },
);

it('does not return the second occurrence of a repeated time', () => {
  setTimeZone('America/New_York');
  const schedules = [buildSchedule({time: '01:30'})];

  const bedtime = getNextBedtime(schedules, new Date('2027-11-07T06:00Z'));

  expect(bedtime?.date).toBe('2027-11-07');
});

it('returns null without an active schedule', () => {
  const schedules = [buildSchedule({active: false})];

  expect(getNextBedtime(schedules, new Date('2027-01-11T18:00'))).toBeNull();
});

it('skips a bedtime less than 3 hours after another', () => {
  const schedules = [buildSchedule(), buildSchedule({id: 'b', time: '01:29'})];

  const bedtime = getNextBedtime(schedules, new Date('2027-01-11T23:00'));

  expect(bedtime?.scheduledAt).toBe('2027-01-12T22:30:00.000Z');
});

it('keeps a bedtime exactly 3 hours after another', () => {
  const schedules = [buildSchedule(), buildSchedule({id: 'b', time: '01:30'})];

  const bedtime = getNextBedtime(schedules, new Date('2027-01-11T23:00'));

  expect(bedtime?.scheduledAt).toBe('2027-01-12T01:30:00.000Z');
});
