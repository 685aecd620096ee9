import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '@/adapters/network';

// The default reachability probe calls a Google host, which is blocked in China.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkAdapter = {
  addConnectionListener: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
