import ipaddr from 'ipaddr.js';

export const DEFAULT_PORT = 8470;

/** The drive advertises `_homestow._tcp` by mDNS. */
export const MDNS_SERVICE_TYPE = 'homestow';

// VPNs such as Tailscale assign addresses from the carrier-grade NAT range.
const PRIVATE_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

/** Returns false for anything but an IP literal. */
export function isPrivateAddress(address: string): boolean {
  return ipaddr.isValid(address) && PRIVATE_RANGES.includes(ipaddr.process(address).range());
}

/** Returns the canonical form of an IP literal; `::ffff:10.0.0.2` becomes `10.0.0.2`. */
export function normalizeAddress(address: string): string {
  return ipaddr.process(address).toString();
}

export function formatLocalUrl(address: string, port: number): string {
  return address.includes(':') ? `http://[${address}]:${port}` : `http://${address}:${port}`;
}

const LOCAL_URL_PATTERN =
  /^(?:http:\/\/)?(?:\[([\da-f:]+)\]|(\d+(?:\.\d+){3}))(?::(\d{1,5}))?\/?$/i;

/**
 * Parses a private IP literal with an optional scheme and port; returns null for anything else.
 * React Native's URL class misparses IPv6 hosts, hence the pattern.
 */
export function parseLocalUrl(text: string): { url: string; address: string } | null {
  const [, ipv6, ipv4, portText] = LOCAL_URL_PATTERN.exec(text.replace(/\s/g, '')) ?? [];
  // Routers display zero-padded decimal octets, which ipaddr.js would read as octal.
  const literal = ipv6 ?? ipv4?.split('.').map(Number).join('.');
  const port = Number(portText ?? DEFAULT_PORT);
  if (!literal || !isPrivateAddress(literal) || port < 1 || port > 65_535) {
    return null;
  }
  const address = normalizeAddress(literal);
  return { url: formatLocalUrl(address, port), address };
}
