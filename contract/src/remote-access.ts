/** Whether the drive is reachable through its relay and, if it is not, the cause. */
export type RemoteAccessStatus =
  | 'disabled'
  | 'connecting'
  | 'relay_unreachable'
  | 'relay_untrusted'
  | 'token_rejected'
  | 'certificate_pending'
  | 'certificate_failed'
  | 'online';

// The last label starts with a letter, which excludes IP addresses: they have no subdomains.
const RELAY_URL_PATTERN =
  /^(?:https:\/\/)?((?:[a-z\d-]{1,63}\.)*[a-z][a-z\d-]{0,62})\.?(?::(\d{1,5}))?\/?$/;

export const HTTPS_PORT = 443;

/**
 * Parses a domain with an optional `https://` and port. Returns `domain` or `domain:port` in
 * lowercase, and null for anything else.
 */
export function parseRelayHost(text: string): string | null {
  const [, domain, portText] = RELAY_URL_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const port = Number(portText ?? HTTPS_PORT);
  if (!domain || port < 1 || port > 65_535) {
    return null;
  }
  return port === HTTPS_PORT ? domain : `${domain}:${port}`;
}

/** `relayHost` is the relay's domain, with or without a port. */
export function formatRemoteHost(deviceCode: string, relayHost: string): string {
  return `${deviceCode.toLowerCase()}.${relayHost}`;
}

export function formatRemoteUrl(deviceCode: string, relayHost: string): string {
  return `https://${formatRemoteHost(deviceCode, relayHost)}`;
}

/** Returns true if `remoteUrl` is the origin that some relay assigns to `deviceCode`. */
export function isRemoteUrlOfDevice(remoteUrl: string, deviceCode: string): boolean {
  const relayHost = parseRelayHost(remoteUrl.slice(remoteUrl.indexOf('.') + 1));
  return relayHost !== null && remoteUrl === formatRemoteUrl(deviceCode, relayHost);
}
