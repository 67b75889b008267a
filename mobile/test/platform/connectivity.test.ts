import NetInfo from '@react-native-community/netinfo';
import { createNetInfoConnectivity } from '../../src/platform/native/createNetInfoConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it("probes the backend's /health instead of Google", async () => {
  createNetInfoConnectivity('http://localhost');
  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('http://localhost/health');
  expect(await reachabilityTest({ ok: true, status: 200 })).toBe(true);
});

it.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: true }, true],
])('reports %j as isConnected=%s', (state, expected) => {
  const listener = jest.fn();
  createNetInfoConnectivity('http://localhost').subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenCalledWith(expected);
});
