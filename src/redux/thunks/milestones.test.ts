import {configureStore} from '@reduxjs/toolkit';
import {
  buildEntitlement,
  buildHistory,
  buildPersistedState,
} from '../../../test/builders';
import {rootReducer} from '../rootReducer';
import {selectUncelebratedMilestone} from '../selectors/progress';
import {milestonesCelebrated} from '../slices/milestones';
import {awardMilestones} from './milestones';

const NOW = '2027-01-11T08:00:00.000Z';

function createStoreWithStreak(streak, entitlement = buildEntitlement()) {
  const clock = {now: () => new Date(NOW)};
  return configureStore({
    reducer: rootReducer,
    preloadedState: buildPersistedState({
      history: buildHistory(streak, '2027-01-10'),
      entitlement,
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {clock}},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

describe('awardMilestones', () => {
  it('records a reached milestone with the current time', () => {
    const store = createStoreWithStreak(3);

    store.dispatch(awardMilestones());

    expect(store.getState().milestones).toEqual([
      {id: 'streak3', kind: 'streak3', earnedAt: NOW, celebrated: false},
    ]);
  });

  it('leaves nothing to celebrate for a free user', () => {
    const store = createStoreWithStreak(3, null);

    store.dispatch(awardMilestones());

    expect(selectUncelebratedMilestone(store.getState())).toBeNull();
  });

  it('dispatches nothing when every reached milestone is recorded', () => {
    const store = createStoreWithStreak(3);
    store.dispatch(awardMilestones());
    const listener = jest.fn();
    store.subscribe(listener);

    store.dispatch(awardMilestones());

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('milestonesCelebrated', () => {
  it('ends the celebration of all milestones that were earned together', () => {
    const store = createStoreWithStreak(10);
    store.dispatch(awardMilestones());

    store.dispatch(milestonesCelebrated());

    expect(selectUncelebratedMilestone(store.getState())).toBeNull();
  });
});
