import NetInfo from '@react-native-community/netinfo';

import { createConnectivityService } from './connectivity.real';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('turns the reachability probe off', () => {
  createConnectivityService();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivityService().subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenLastCalledWith(expected);
});
