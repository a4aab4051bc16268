import { parseRelayHost } from '@homestow/contract';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const LETS_ENCRYPT_DIRECTORY_URL = 'https://acme-v02.api.letsencrypt.org/directory';

export const listenHostSchema = z
  .union([z.ipv4(), z.ipv6(), z.literal('localhost')], 'must be an IP address or localhost')
  .transform(host => (host === 'localhost' ? '127.0.0.1' : host));

export const portSchema = z.coerce.number().int().min(0).max(65_535);

export const logLevelSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
  .default('info');

/** Yields the host of the relay's URL. Only HTTPS is accepted, because the token is sent there. */
export const relayUrlSchema = z
  .string('is required')
  .transform(parseRelayHost)
  .pipe(z.string('must be a domain name without a path, such as https://relay.example.com'));

export const relayTokenSchema = z
  .string('is required')
  .regex(/^[!-~]{16,512}$/, 'must have 16 to 512 printable ASCII characters and no space');

export const acmeDirectoryUrlSchema = z
  .url({ protocol: /^https$/, error: 'must be an https URL' })
  .default(LETS_ENCRYPT_DIRECTORY_URL);

/** Values are trimmed, and an empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new OperatorError(`Invalid configuration\n${lines.join('\n')}`);
  }
  return result.data;
}
