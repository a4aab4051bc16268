import { SECOND_MS } from '@homestow/contract';
import type { CertificateBundle, CertificateIssuer, CertificateOrder } from './certificate-issuer';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const MIN_POLL_INTERVAL_MS = SECOND_MS;

/** Orders by TLS-ALPN-01. The library waits out the `Retry-After` of a rate-limited request. */
export class AcmeCertificateIssuer implements CertificateIssuer {
  async issueCertificate(order: CertificateOrder): Promise<CertificateBundle> {
    const { hostname, directoryUrl, accountKey, onChallenge } = order;
    // The library is large and needed once in several weeks.
    const { default: acme } = await import('acme-client');
    acme.axios.defaults.timeout = REQUEST_TIMEOUT_MS;

    const client = new acme.Client({ directoryUrl, accountKey, backoffMin: MIN_POLL_INTERVAL_MS });
    // auto() would send a known account an empty update, which an authority may reject. If this
    // lookup fails, auto() registers the account and reports any other cause.
    await client.createAccount({ onlyReturnExisting: true }).catch(() => undefined);

    const privateKey = await acme.crypto.createPrivateEcdsaKey();
    // The request has no common name, which would limit the hostname to 64 characters.
    const [, csr] = await acme.crypto.createCsr({ altNames: [hostname] }, privateKey);
    const chain = await client.auto({
      csr,
      termsOfServiceAgreed: true,
      challengePriority: ['tls-alpn-01'],
      // The library's own check would connect to the public address, which many routers refuse.
      skipChallengeVerification: true,
      challengeCreateFn: async (authorization, _challenge, keyAuthorization) => {
        const pair = await acme.crypto.createAlpnCertificate(authorization, keyAuthorization);
        onChallenge(pair.join('\n'));
      },
      challengeRemoveFn: async () => undefined,
    });
    return `${privateKey}\n${chain}`;
  }
}
