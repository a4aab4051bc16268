import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor, NetworkType } from '../../domain/adapters/network-monitor';

function convertState(state: NetInfoState): NetworkType {
  // isInternetReachable is irrelevant: the drive works on a LAN without internet access.
  if (state.isConnected === false) {
    return 'none';
  }
  const isLan = state.type === 'wifi' || state.type === 'ethernet';
  // Android reports another phone's hotspot as expensive Wi-Fi.
  return isLan && !state.details.isConnectionExpensive ? 'wifi' : 'cellular';
}

/** Identifies a network without its signal strength and link speed, which change constantly. */
function getNetworkKey(state: NetInfoState): string {
  const wifi = state.type === 'wifi' ? state.details : undefined;
  return [state.type, convertState(state), wifi?.ipAddress, wifi?.ssid].join();
}

export class NetInfoNetworkMonitor implements NetworkMonitor {
  constructor() {
    // By default the library polls a Google URL.
    NetInfo.configure({ reachabilityShouldRun: () => false });
  }

  async getNetworkType(): Promise<NetworkType> {
    // fetch() returns the cached state, which is stale after iOS suspended the app.
    return convertState(await NetInfo.refresh());
  }

  subscribe(listener: (networkType: NetworkType) => void): () => void {
    let previousKey: string | undefined;
    // The library's first call reports the current state, which is not a change.
    return NetInfo.addEventListener(state => {
      const isChange = previousKey !== undefined && previousKey !== getNetworkKey(state);
      previousKey = getNetworkKey(state);
      if (isChange) {
        listener(convertState(state));
      }
    });
  }
}
