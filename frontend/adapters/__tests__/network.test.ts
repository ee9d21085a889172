import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { systemNetwork } from '../network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('network state %j gives isOnline=%s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await systemNetwork.isOnline()).toBe(expected);
});

test('a disconnection is forwarded to the listener', () => {
  const listener = jest.fn();
  systemNetwork.onChange(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
