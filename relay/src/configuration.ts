import path from 'node:path';
import { HTTPS_PORT } from '@homestow/contract';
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

const configurationSchema = z
  .object({
    HOMESTOW_RELAY_URL: relayUrlSchema,
    HOMESTOW_RELAY_TOKEN: relayTokenSchema,
    HOMESTOW_RELAY_LISTEN_HOST: listenHostSchema.optional(),
    HOMESTOW_RELAY_LISTEN_PORT: portSchema.optional(),
    HOMESTOW_RELAY_DATA_DIRECTORY: z.string().default('relay-data'),
    HOMESTOW_ACME_DIRECTORY_URL: acmeDirectoryUrlSchema,
    HOMESTOW_FCM_CREDENTIALS_FILE: z.string().optional(),
    HOMESTOW_FCM_URL: z.url().default('https://fcm.googleapis.com'),
    HOMESTOW_LOG_LEVEL: logLevelSchema,
  })
  .transform(variables => {
    const { hostname, port } = new URL(`https://${variables.HOMESTOW_RELAY_URL}`);
    return {
      /** The domain, with the public port unless that is 443. */
      publicHost: variables.HOMESTOW_RELAY_URL,
      domain: hostname,
      token: variables.HOMESTOW_RELAY_TOKEN,
      /** Undefined selects every IPv6 and IPv4 address. */
      listenHost: variables.HOMESTOW_RELAY_LISTEN_HOST,
      listenPort: variables.HOMESTOW_RELAY_LISTEN_PORT ?? Number(port || HTTPS_PORT),
      dataDirectory: path.resolve(variables.HOMESTOW_RELAY_DATA_DIRECTORY),
      acmeDirectoryUrl: variables.HOMESTOW_ACME_DIRECTORY_URL,
      fcmCredentialsFile: variables.HOMESTOW_FCM_CREDENTIALS_FILE,
      fcmUrl: variables.HOMESTOW_FCM_URL,
      logLevel: variables.HOMESTOW_LOG_LEVEL,
    };
  });

export type RelayConfiguration = z.output<typeof configurationSchema>;

export function parseRelayConfiguration(environment: NodeJS.ProcessEnv): RelayConfiguration {
  return parseEnvironment(configurationSchema, environment);
}
