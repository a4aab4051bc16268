/** The ALPN protocol with which a certificate authority validates a hostname (RFC 8737). */
export const ACME_ALPN_PROTOCOL = 'acme-tls/1';

/** A private key followed by its certificate chain, in PEM. */
export type CertificateBundle = string;

export interface CertificateOrder {
  hostname: string;
  directoryUrl: string;
  /** The private key of the ACME account, in PEM. */
  accountKey: string;
  /** Called with the certificate to present to connections that use `ACME_ALPN_PROTOCOL`. */
  onChallenge(challengeBundle: CertificateBundle): void;
}

export interface CertificateIssuer {
  issueCertificate(order: CertificateOrder): Promise<CertificateBundle>;
}
