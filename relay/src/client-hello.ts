import type { Socket } from 'node:net';
import { ACME_ALPN_PROTOCOL } from '@homestow/runtime';
import { getExtensionData, readTlsClientHello } from 'read-tls-client-hello';

/** All that the relay learns from the content of a client's connection. */
export interface ClientHello {
  /** The SNI name in lowercase; empty if the client sent none. */
  hostname: string;
  isAcmeValidation: boolean;
}

/** Leaves the bytes unread in `socket`. Rejects for other protocols and after `timeoutMs`. */
export async function readClientHello(socket: Socket, timeoutMs: number): Promise<ClientHello> {
  const timer = setTimeout(() => socket.destroy(), timeoutMs);
  try {
    const message = await readTlsClientHello(socket);
    const protocols = getExtensionData(message, 'alpn')?.protocols ?? [];
    return {
      hostname: getExtensionData(message, 'sni')?.serverName?.toLowerCase() ?? '',
      isAcmeValidation: protocols.includes(ACME_ALPN_PROTOCOL),
    };
  } finally {
    clearTimeout(timer);
  }
}
