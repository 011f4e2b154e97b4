import {
  buildHistory,
  buildNight,
  buildPersistedState,
} from '../../../test/builders';
import {getInitialState, rootReducer} from '../rootReducer';
import {nightsChanged} from '../slices/nights';
import {selectCurrentStreak, selectUncelebratedMilestone} from './progress';

function buildState(options) {
  return {...getInitialState(), ...buildPersistedState(options)};
}

describe('selectCurrentStreak', () => {
  it('continues across the turn of a year', () => {
    const state = buildState({history: buildHistory(12, '2027-01-04')});

    expect(selectCurrentStreak(state)).toBe(12);
  });

  it('reads no earlier year again when a night is added', () => {
    const get = jest.fn(Reflect.get);
    const earlierNight = new Proxy(buildNight({date: '2026-12-31'}), {get});
    const state = buildState({history: [earlierNight]});
    selectCurrentStreak(state);
    const nextState = rootReducer(
      state,
      nightsChanged({saved: [buildNight({date: '2027-01-01'})]}),
    );
    get.mockClear();

    const streak = selectCurrentStreak(nextState);

    expect(streak).toBe(2);
    expect(get).not.toHaveBeenCalled();
  });
});

describe('selectUncelebratedMilestone', () => {
  it('is the latest of several', () => {
    const milestones = [
      {kind: 'streak3', celebrated: false},
      {kind: 'streak7', celebrated: false},
    ];

    expect(selectUncelebratedMilestone(buildState({milestones}))).toBe(
      'streak7',
    );
  });
});
