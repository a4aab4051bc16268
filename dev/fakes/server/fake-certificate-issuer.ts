import { KeyObject, randomUUID, webcrypto } from 'node:crypto';
import type { CertificateBundle, CertificateIssuer } from '@homestow/runtime';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

/** OpenSSL reads the real clock, so this period also holds in a test that moves `Date`. */
const DEFAULT_VALIDITY = { notBefore: new Date('2020-01-01'), notAfter: new Date('2120-01-01') };

interface Authority {
  name: string;
  privateKey: webcrypto.CryptoKey;
  certificate: string;
}

function generateKeys(): Promise<webcrypto.CryptoKeyPair> {
  return webcrypto.subtle.generateKey(KEY_ALGORITHM, true, ['sign', 'verify']);
}

async function createAuthority(): Promise<Authority> {
  const x509 = await import('@peculiar/x509');
  const name = `CN=Homestow test authority ${randomUUID()}`;
  const keys = await generateKeys();
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    ...DEFAULT_VALIDITY,
    name,
    keys,
    signingAlgorithm: KEY_ALGORITHM,
    extensions: [new x509.BasicConstraintsExtension(true, 0, true)],
  });
  return { name, privateKey: keys.privateKey, certificate: certificate.toString('pem') };
}

/** A private certificate authority that signs without validation and uses no network. */
export class FakeCertificateIssuer implements CertificateIssuer {
  orderCount = 0;
  isValidationFailing = false;
  validity = DEFAULT_VALIDITY;
  private authority?: Promise<Authority>;

  async getRootCertificate(): Promise<string> {
    return (await this.getAuthority()).certificate;
  }

  async issueCertificate({ hostname }: { hostname: string }): Promise<CertificateBundle> {
    this.orderCount++;
    if (this.isValidationFailing) {
      throw new Error(`validation of ${hostname} failed: connection refused`);
    }
    const x509 = await import('@peculiar/x509');
    const authority = await this.getAuthority();
    const keys = await generateKeys();
    const certificate = await x509.X509CertificateGenerator.create({
      ...this.validity,
      subject: `CN=${hostname}`,
      issuer: authority.name,
      publicKey: keys.publicKey,
      signingKey: authority.privateKey,
      signingAlgorithm: KEY_ALGORITHM,
      extensions: [new x509.SubjectAlternativeNameExtension([{ type: 'dns', value: hostname }])],
    });
    const privateKey = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
    return `${privateKey}${certificate.toString('pem')}`;
  }

  private getAuthority(): Promise<Authority> {
    this.authority ??= createAuthority();
    return this.authority;
  }
}
