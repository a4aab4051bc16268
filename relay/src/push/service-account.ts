import { createPrivateKey } from 'node:crypto';
import fs from 'node:fs/promises';
import { MINUTE_MS, SECOND_MS } from '@homestow/contract';
import { OperatorError } from '@homestow/runtime';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { postWithRetry } from './post-with-retry';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;

const credentialsSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform(pem => createPrivateKey(pem)),
  token_uri: z.url(),
});
type Credentials = z.output<typeof credentialsSchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** A Google service account, which exchanges a signed JWT for an OAuth access token. */
export class ServiceAccount {
  readonly projectId: string;
  private accessToken: Promise<string> | null = null;
  private refreshTime = 0;

  constructor(private readonly credentials: Credentials) {
    this.projectId = credentials.project_id;
  }

  /** Concurrent callers share one exchange, and its token is used until it nearly expires. */
  getAccessToken(): Promise<string> {
    if (!this.accessToken || Date.now() >= this.refreshTime) {
      this.refreshTime = Infinity;
      this.accessToken = this.fetchAccessToken();
      this.accessToken.catch(() => this.discardAccessToken());
    }
    return this.accessToken;
  }

  discardAccessToken(): void {
    this.accessToken = null;
  }

  private async fetchAccessToken(): Promise<string> {
    const { credentials } = this;
    const assertion = await new SignJWT({ scope: MESSAGING_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(credentials.client_email)
      .setAudience(credentials.token_uri)
      .setIssuedAt()
      .setExpirationTime('30m')
      .sign(credentials.private_key);
    const response = await postWithRetry(
      credentials.token_uri,
      new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    );
    if (response.status !== 200) {
      throw new Error(`token_uri answered with status ${response.status}`);
    }
    const token = tokenResponseSchema.parse(JSON.parse(response.bodyText));
    this.refreshTime = Date.now() + token.expires_in * SECOND_MS - EXPIRY_MARGIN_MS;
    return token.access_token;
  }
}

export async function loadServiceAccount(credentialsFile: string): Promise<ServiceAccount> {
  const setting = `HOMESTOW_FCM_CREDENTIALS_FILE ${credentialsFile}`;
  const content = await fs.readFile(credentialsFile).catch((error: unknown) => {
    throw new OperatorError(`Cannot read ${setting}: ${String(error)}`);
  });
  try {
    return new ServiceAccount(
      credentialsSchema.parse(JSON.parse(new TextDecoder().decode(content))),
    );
  } catch {
    // The parser's own message can quote the private key.
    throw new OperatorError(
      `${setting} must be a service account key: JSON with project_id, client_email, private_key and token_uri.`,
    );
  }
}
