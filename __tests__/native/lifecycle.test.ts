import {AppState} from 'react-native';
import {lifecycle} from '../../platform/native/lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('isForeground in the state %s is %s', (state, expected) => {
  AppState.currentState = state;

  expect(lifecycle.isForeground()).toBe(expected);
});

test('onForegroundChange reports only transitions to and from the background', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  const unsubscribe = lifecycle.onForegroundChange(listener);
  const {calls, results} = AppState.addEventListener.mock;

  ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'].forEach(calls[0][1]);
  expect(listener.mock.calls).toEqual([[false], [true]]);

  unsubscribe();
  expect(results[0].value.remove).toHaveBeenCalledTimes(1);
});
