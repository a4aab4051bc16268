import type { AddressInfo } from 'node:net';
import os from 'node:os';
import { formatLocalUrl, isPrivateAddress } from '@homestow/contract';
import ipaddr from 'ipaddr.js';

export function isLoopbackAddress(address: string): boolean {
  return ipaddr.process(address).range() === 'loopback';
}

/** Lists the URLs at which a phone on the LAN reaches a listener with the given bound address. */
export function listLocalUrls({ address, port }: Pick<AddressInfo, 'address' | 'port'>): string[] {
  if (ipaddr.process(address).range() !== 'unspecified') {
    return [formatLocalUrl(address, port)];
  }
  return Object.values(os.networkInterfaces())
    .flatMap(entries => entries ?? [])
    .filter(entry => entry.family === 'IPv4' && !entry.internal && isPrivateAddress(entry.address))
    .map(entry => formatLocalUrl(entry.address, port));
}
