import { AppState } from 'react-native';

import { appStateLifecycle } from './lifecycle.real';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the %s state as isForeground %s', (state, expected) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  appStateLifecycle.subscribe(listener);
  addEventListener.mock.lastCall[1](state);
  expect(listener).toHaveBeenLastCalledWith(expected);
});
