import NetInfo from '@react-native-community/netinfo';

import type { NetworkState } from '@/domain/services/device.typings';

// Its reachability test would call a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkState = {
  watch: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
