import path from 'node:path';
import { DEFAULT_PORT } from '@homestow/contract';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const configurationSchema = z
  .object({
    HOMESTOW_HOST: z
      .union([z.ipv4(), z.ipv6(), z.literal('localhost')], 'must be an IP address or localhost')
      .transform(host => (host === 'localhost' ? '127.0.0.1' : host))
      .default('0.0.0.0'),
    HOMESTOW_PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
    HOMESTOW_DATA_DIRECTORY: z.string().default('data'),
    HOMESTOW_LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
      .default('info'),
  })
  .transform(variables => ({
    host: variables.HOMESTOW_HOST,
    port: variables.HOMESTOW_PORT,
    dataDirectory: path.resolve(variables.HOMESTOW_DATA_DIRECTORY),
    logLevel: variables.HOMESTOW_LOG_LEVEL,
  }));

export type Configuration = z.output<typeof configurationSchema>;

/** Values are trimmed, and an empty variable counts as unset. */
export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = configurationSchema.safeParse(variables);
  if (!result.success) {
    const lines = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new OperatorError(`Invalid configuration\n${lines.join('\n')}`);
  }
  return result.data;
}
