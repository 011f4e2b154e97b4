import {buildSchedule} from '../../test/builders';
import {findScheduleConflict, validateSchedule} from './scheduleForm';

it.each([
  [{time: '24:00'}, {time: 'invalidTime'}],
  [{days: []}, {days: 'noDays'}],
  [{snoozeMinutes: 0}, {snoozeMinutes: 'snoozeOutOfRange'}],
  [{snoozeMinutes: 11}, {snoozeMinutes: 'snoozeOutOfRange'}],
  [{lockMinutes: 29}, {lockMinutes: 'lockOutOfRange'}],
  [{lockMinutes: 601}, {lockMinutes: 'lockOutOfRange'}],
  [{snoozeMinutes: 10, lockMinutes: 600}, {}],
])('validates %j as %j', (changes, expected) => {
  expect(validateSchedule(buildSchedule(changes), [])).toEqual(expected);
});

it('accepts the same time on different nights', () => {
  const other = buildSchedule({days: [0, 6]});

  expect(validateSchedule(buildSchedule({days: [1]}), [other])).toEqual({});
});

it('finds a conflict across the 06:00 boundary between two nights', () => {
  const earlier = buildSchedule({id: 'a', time: '05:00', days: [0]});
  const later = buildSchedule({id: 'b', time: '07:00', days: [1]});

  const conflict = findScheduleConflict(
    later,
    [earlier],
    new Date(2027, 0, 12),
  );

  expect(conflict).toEqual({earlier, later});
});
