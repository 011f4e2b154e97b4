import {AppState} from 'react-native';
import {createLifecycle} from './createLifecycle';

const STATES = [
  ['active', true],
  ['inactive', false],
  ['background', false],
];

it.each(STATES)('reads %s as isForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(createLifecycle().isForeground()).toBe(expected);
});

it.each(STATES)('reports a change to %s as %s', (state, expected) => {
  const listener = jest.fn();
  createLifecycle().onChange(listener);
  const [eventName, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect([eventName, listener.mock.calls]).toEqual(['change', [[expected]]]);
});

it('removes its subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});
  const unsubscribe = createLifecycle().onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
