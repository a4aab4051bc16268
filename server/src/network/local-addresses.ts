import type { AddressInfo } from 'node:net';
import os from 'node:os';
import { formatLocalUrl, isPrivateAddress } from '@homestow/contract';
import ipaddr from 'ipaddr.js';

export function isLoopbackAddress(address: string): boolean {
  return ipaddr.process(address).range() === 'loopback';
}

export function isWildcardAddress(address: string): boolean {
  return ipaddr.process(address).range() === 'unspecified';
}

/** Lists the addresses at which the LAN reaches a listener that is bound to `boundAddress`. */
export function listLocalAddresses(boundAddress: string): string[] {
  if (!isWildcardAddress(boundAddress)) {
    return [boundAddress];
  }
  return Object.values(os.networkInterfaces())
    .flatMap(entries => entries ?? [])
    .filter(entry => entry.family === 'IPv4' && !entry.internal && isPrivateAddress(entry.address))
    .map(entry => entry.address);
}

export function listLocalUrls({ address, port }: Pick<AddressInfo, 'address' | 'port'>): string[] {
  return listLocalAddresses(address).map(localAddress => formatLocalUrl(localAddress, port));
}
