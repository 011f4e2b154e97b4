import fc from 'fast-check';
import {buildNight} from '../../test/builders';
import {EMPTY_SUMMARY, extendSummary, getReachedMilestoneKinds} from './streak';
import {NIGHT_STATES} from './types';

const onTime = buildNight();

function summarizeNights(nights) {
  return extendSummary(EMPTY_SUMMARY, nights);
}

describe('extendSummary', () => {
  it.each([
    ['exactly 30 minutes late', {lateMinutes: 30}],
    ['confirmed manually', {checkMethod: 'manual'}],
    ['whose wind-down was ended early', {windDownCompleted: false}],
  ])('counts a night %s', (_name, changes) => {
    expect(summarizeNights([onTime, buildNight(changes)]).currentStreak).toBe(
      2,
    );
  });

  it.each([
    ['31 minutes late', {lateMinutes: 31}],
    ['missed', {state: 'missed'}],
  ])('resets the streak at a night that is %s', (_name, changes) => {
    expect(summarizeNights([onTime, buildNight(changes)]).currentStreak).toBe(
      0,
    );
  });

  it.each(['skipped', 'paused', 'ringing', 'inBed', 'windingDown'])(
    'ignores a night in state %s',
    state => {
      expect(summarizeNights([onTime, buildNight({state}), onTime])).toEqual(
        summarizeNights([onTime, onTime]),
      );
    },
  );

  it('keeps the best streak after a reset', () => {
    const nights = [onTime, onTime, buildNight({state: 'missed'}), onTime];

    expect(summarizeNights(nights).bestStreak).toBe(2);
  });

  it('counts a late night as done', () => {
    expect(summarizeNights([buildNight({lateMinutes: 90})]).doneCount).toBe(1);
  });
});

describe('extendSummary over random histories', () => {
  const nightArbitrary = fc
    .record({
      state: fc.oneof(
        {arbitrary: fc.constant('done'), weight: 4},
        {arbitrary: fc.constantFrom(...NIGHT_STATES), weight: 1},
      ),
      lateMinutes: fc.integer({min: 0, max: 35}),
    })
    .map(changes => ({...onTime, ...changes}));
  const historyArbitrary = fc.array(nightArbitrary, {
    maxLength: 200,
    size: 'max',
  });

  /** Writes the history as a string, in which the streaks are the runs of "1" between each "0". */
  function summarizeWithModel(nights) {
    const runLengths = nights
      .filter(({state}) => state === 'done' || state === 'missed')
      .map(night => (night.state === 'done' && night.lateMinutes <= 30 ? 1 : 0))
      .join('')
      .split('0')
      .map(run => run.length);
    return {
      currentStreak: runLengths.at(-1),
      bestStreak: Math.max(...runLengths),
      doneCount: nights.filter(({state}) => state === 'done').length,
    };
  }

  it('agrees with an independent model', () => {
    fc.assert(
      fc.property(historyArbitrary, nights => {
        expect(summarizeNights(nights)).toEqual(summarizeWithModel(nights));
      }),
      {seed: 2027, numRuns: 500},
    );
  });

  it('gives the same result in two parts as in one', () => {
    fc.assert(
      fc.property(historyArbitrary, historyArbitrary, (first, second) => {
        expect(extendSummary(summarizeNights(first), second)).toEqual(
          summarizeNights([...first, ...second]),
        );
      }),
      {seed: 2027},
    );
  });
});

describe('getReachedMilestoneKinds', () => {
  it.each([
    ['streak3', 'bestStreak', 3],
    ['streak7', 'bestStreak', 7],
    ['streak30', 'bestStreak', 30],
    ['nights10', 'doneCount', 10],
    ['nights50', 'doneCount', 50],
  ])('first includes %s when %s is %i', (kind, measure, target) => {
    const below = {...EMPTY_SUMMARY, [measure]: target - 1};
    const reached = {...EMPTY_SUMMARY, [measure]: target};

    expect(getReachedMilestoneKinds(below)).not.toContain(kind);
    expect(getReachedMilestoneKinds(reached)).toContain(kind);
  });
});
