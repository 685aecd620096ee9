import { nativeNetwork } from '@/adapters/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.requireMock<{ addEventListener: jest.Mock }>(
  '@react-native-community/netinfo',
);

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('the state %j reports a connection: %s', (state, expected) => {
  const listener = jest.fn();
  netInfo.addEventListener.mockImplementation((handleState) => handleState(state));

  nativeNetwork.addConnectionListener(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
