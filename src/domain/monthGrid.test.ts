import {addMonths, buildMonthGrid} from './monthGrid';

describe('buildMonthGrid', () => {
  it.each([
    ['Sunday', 0, 5],
    ['Monday', 1, 4],
    ['Saturday', 6, 6],
  ])(
    'aligns Friday 1 January in a week that starts on %s',
    (_name, firstWeekday, expectedIndex) => {
      const [firstWeek] = buildMonthGrid('2027-01-01', firstWeekday);

      expect(firstWeek.indexOf('2027-01-01')).toBe(expectedIndex);
    },
  );

  it.each([
    ['2027-02-01', 1, 4],
    ['2027-01-01', 1, 5],
    ['2027-01-01', 0, 6],
  ])(
    'lays out %s from weekday %i in %i weeks',
    (monthStart, firstWeekday, expected) => {
      expect(buildMonthGrid(monthStart, firstWeekday)).toHaveLength(expected);
    },
  );

  it('ends February of a leap year on the 29th', () => {
    const dates = buildMonthGrid('2028-02-01', 1).flat().filter(Boolean);

    expect(dates.at(-1)).toBe('2028-02-29');
  });
});

describe('addMonths', () => {
  it('crosses a year boundary', () => {
    expect(addMonths('2027-01-01', -1)).toBe('2026-12-01');
  });
});
