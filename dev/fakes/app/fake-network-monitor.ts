import type { NetworkMonitor, NetworkType } from '../../../app/src/domain/adapters/network-monitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  networkType: NetworkType = 'wifi';
  private readonly listeners = new Set<(networkType: NetworkType) => void>();

  setNetworkType(networkType: NetworkType): void {
    this.networkType = networkType;
    this.listeners.forEach(listener => listener(networkType));
  }

  async getNetworkType(): Promise<NetworkType> {
    return this.networkType;
  }

  subscribe(listener: (networkType: NetworkType) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
