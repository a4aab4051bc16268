/** `wifi` includes Ethernet. `cellular` is every connection that may cost money. */
export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface NetworkMonitor {
  getNetworkType(): Promise<NetworkType>;
  /** Also reports a move from one Wi-Fi network to another. Returns the unsubscribe function. */
  subscribe(listener: (networkType: NetworkType) => void): () => void;
}
