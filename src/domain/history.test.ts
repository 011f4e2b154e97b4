import {buildHistory, buildNight} from '../../test/builders';
import {getDateOutcome, getTrend, getVisibleHistory} from './history';

describe('getVisibleHistory', () => {
  const nights = buildHistory(10, '2027-01-10').reverse();

  it('keeps the newest 7 nights for a free user', () => {
    expect(getVisibleHistory(nights, false)).toEqual({
      nights: nights.slice(0, 7),
      hiddenCount: 3,
    });
  });

  it('keeps every night for a premium user', () => {
    expect(getVisibleHistory(nights, true)).toEqual({nights, hiddenCount: 0});
  });
});

describe('getTrend', () => {
  it('covers the newest 30 nights', () => {
    const nights = buildHistory(40, '2027-01-10', index => ({
      state: index <= 10 ? 'missed' : 'done',
    })).reverse();

    expect(getTrend(nights).onTimeCount).toBe(29);
    expect(getTrend(nights).nights).toHaveLength(30);
  });

  it('leaves out skipped and paused nights', () => {
    const nights = ['skipped', 'done', 'paused'].map(state =>
      buildNight({state}),
    );

    expect(getTrend(nights).nights).toEqual([nights[1]]);
  });

  it.each([
    [[9], 9],
    [[170, 2, 10], 10],
    [[4, 100, 0, 9], 7],
  ])('takes the median of lateness %j as %i', (values, expected) => {
    const nights = values.map(lateMinutes => buildNight({lateMinutes}));

    expect(getTrend(nights).medianLateMinutes).toBe(expected);
  });

  it('has no median when every night was missed', () => {
    expect(
      getTrend([buildNight({state: 'missed'})]).medianLateMinutes,
    ).toBeNull();
  });
});

describe('getDateOutcome', () => {
  it('is null for a date without a night', () => {
    expect(
      getDateOutcome([buildNight({date: '2027-01-10'})], '2027-01-11'),
    ).toBeNull();
  });

  it('prefers the night that ended the streak when a date has two', () => {
    const date = '2027-01-10';
    const nights = [buildNight({date}), buildNight({date, state: 'missed'})];

    expect(getDateOutcome(nights, date)).toBe('missed');
  });
});

it("does not count paused nights towards a free user's 7", () => {
  const nights = buildHistory(17, '2027-01-17', index =>
    index >= 10 ? {state: 'paused'} : {},
  ).reverse();

  expect(getVisibleHistory(nights, false).hiddenCount).toBe(3);
});
