import tls from 'node:tls';

const trustedCertificates = [];

function lookUpLoopback(_hostname, { all }, callback) {
  const address = '127.0.0.1';
  process.nextTick(callback, null, all ? [{ address, family: 4 }] : address, 4);
}

/**
 * Stands in for public DNS and the system's trust store. Afterwards every TLS client of this process
 * (fetch, https, ws) resolves each hostname to loopback and verifies its certificate against the
 * roots that were passed here.
 */
export function trustRootCertificate(rootCertificate) {
  if (trustedCertificates.length === 0) {
    const { connect } = tls;
    tls.connect = (options, ...rest) =>
      connect({ ca: trustedCertificates, ...options, lookup: lookUpLoopback }, ...rest);
  }
  trustedCertificates.push(rootCertificate);
}
