import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '@/services/ports/network';

/** The server may be on a home network, so the internet itself need not be in reach. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const systemNetwork: Network = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  onChange: (listener) => void addNetworkStateListener((state) => listener(isOnline(state))),
};
