import path from 'node:path';
import { DEFAULT_PORT, GIGABYTE } from '@homestow/contract';
import {
  acmeDirectoryUrlSchema,
  listenHostSchema,
  logLevelSchema,
  parseEnvironment,
  portSchema,
  relayTokenSchema,
  relayUrlSchema,
} from '@homestow/runtime';
import { z } from 'zod';
import { isWithinDirectory } from './storage/directory-content';

const configurationSchema = z
  .object({
    HOMESTOW_HOST: listenHostSchema.default('0.0.0.0'),
    HOMESTOW_PORT: portSchema.default(DEFAULT_PORT),
    HOMESTOW_DATA_DIRECTORY: z.string().default('data'),
    HOMESTOW_REPLICA_DIRECTORY: z.string().optional(),
    HOMESTOW_CACHE_LIMIT_GB: z.coerce
      .number('must be a number of gigabytes, such as 20 or 0.5')
      .positive()
      .default(20),
    HOMESTOW_LOG_LEVEL: logLevelSchema,
    HOMESTOW_RELAY_URL: relayUrlSchema.optional(),
    HOMESTOW_RELAY_TOKEN: relayTokenSchema.optional(),
    HOMESTOW_ACME_DIRECTORY_URL: acmeDirectoryUrlSchema,
  })
  .refine(variables => !variables.HOMESTOW_RELAY_URL || variables.HOMESTOW_RELAY_TOKEN, {
    path: ['HOMESTOW_RELAY_TOKEN'],
    error: 'is required when HOMESTOW_RELAY_URL is set',
  })
  .refine(
    ({ HOMESTOW_DATA_DIRECTORY: data, HOMESTOW_REPLICA_DIRECTORY: replica }) =>
      !replica || !(isWithinDirectory(replica, data) || isWithinDirectory(data, replica)),
    {
      path: ['HOMESTOW_REPLICA_DIRECTORY'],
      error: 'must neither contain HOMESTOW_DATA_DIRECTORY nor be within it',
    },
  )
  .transform(variables => ({
    host: variables.HOMESTOW_HOST,
    port: variables.HOMESTOW_PORT,
    dataDirectory: path.resolve(variables.HOMESTOW_DATA_DIRECTORY),
    replicaDirectory: variables.HOMESTOW_REPLICA_DIRECTORY
      ? path.resolve(variables.HOMESTOW_REPLICA_DIRECTORY)
      : null,
    cacheLimitBytes: variables.HOMESTOW_CACHE_LIMIT_GB * GIGABYTE,
    logLevel: variables.HOMESTOW_LOG_LEVEL,
    relay:
      variables.HOMESTOW_RELAY_URL && variables.HOMESTOW_RELAY_TOKEN
        ? { host: variables.HOMESTOW_RELAY_URL, token: variables.HOMESTOW_RELAY_TOKEN }
        : null,
    acmeDirectoryUrl: variables.HOMESTOW_ACME_DIRECTORY_URL,
  }));

export type Configuration = z.output<typeof configurationSchema>;
export type RelaySettings = NonNullable<Configuration['relay']>;

export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  return parseEnvironment(configurationSchema, environment);
}
